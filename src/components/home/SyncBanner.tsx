import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useConnectivity, useIsOnline, useServices } from "@/hooks/useServices";
import { useSignIn } from "@/hooks/useSignIn";

import { WordLimitBanner } from "./WordLimitBanner";

export function SyncBanner(): ReactElement | null {
  const { synchronizer } = useServices();
  const pullFraction = useStore(synchronizer.store, (state) => state.pullFraction);
  const isOnline = useIsOnline();
  const isSessionExpired = useConnectivity((state) => state.isSessionExpired);
  const { status, signIn } = useSignIn();

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message="You're offline. You can still add words, review and play downloads."
      />
    );
  }
  if (isSessionExpired) {
    const message =
      status === "failed"
        ? "We couldn't reach Earword. Please try again."
        : "Sign in again to get meanings and lessons. Your words are safe on this phone.";
    return (
      <Banner icon="account-clock-outline" tone="warning" message={message}>
        <Button label="Sign in" isCompact isBusy={status === "pending"} onPress={signIn} />
      </Banner>
    );
  }
  if (pullFraction === null) return <WordLimitBanner />;
  return (
    <Card>
      <Text variant="captionStrong">Getting your words… {Math.round(pullFraction * 100)}%</Text>
      <ProgressBar label="Getting your words" fraction={pullFraction} />
    </Card>
  );
}
