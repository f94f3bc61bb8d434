import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { formatWordList } from "@/domain/formatting";
import { useStoredValue } from "@/hooks/useLocalQuery";
import { useConnectivity, useIsOnline, useServices } from "@/hooks/useServices";
import { useSignIn } from "@/hooks/useSignIn";
import { REFUSED_WORDS } from "@/storage/storedValues";

const MAX_NAMED_WORD_COUNT = 5;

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

function WordLimitBanner(): ReactElement | null {
  const { refusedWords } = useServices();
  const words = useStoredValue(REFUSED_WORDS) ?? [];
  const retryWords = useMutation({ mutationFn: () => refusedWords.retryWords() });
  const discardWords = useMutation({ mutationFn: () => refusedWords.discardWords() });
  if (words.length === 0) return null;

  const texts = words.slice(0, MAX_NAMED_WORD_COUNT).map((word) => word.text);
  return (
    <Banner
      icon="alert-circle-outline"
      tone="warning"
      message={`Your word list is full. Not saved: ${formatWordList(texts, words.length)}. Delete words that you don't need, then try again.`}
    >
      <Button label="Don't save" variant="soft" isCompact onPress={() => discardWords.mutate()} />
      <Button label="Try again" isCompact onPress={() => retryWords.mutate()} />
    </Banner>
  );
}
