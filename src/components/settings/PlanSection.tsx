import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListItem } from "@/components/ui/ListItem";
import { describeQuota } from "@/components/upgrade/describeQuota";
import { UpgradeSheet } from "@/components/upgrade/UpgradeSheet";
import { useAccount } from "@/hooks/useAccount";

import { SettingsSection } from "./SettingsSection";

export function PlanSection(): ReactElement | null {
  const account = useAccount();
  const [isUpgrading, setIsUpgrading] = useState(false);
  if (!account) return null;
  const isPremium = account.user.entitlement === "premium";
  return (
    <>
      <SettingsSection title="Plan">
        <ListItem
          title={isPremium ? "Premium" : "Free"}
          subtitle={describeQuota(account) ?? "Unlimited lessons. Manage it in your app store."}
          accessory={
            !isPremium && <Button label="Upgrade" isCompact onPress={() => setIsUpgrading(true)} />
          }
        />
      </SettingsSection>
      <UpgradeSheet isOpen={isUpgrading} onClose={() => setIsUpgrading(false)} />
    </>
  );
}
