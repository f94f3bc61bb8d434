import type { ReactElement } from "react";
import { View } from "react-native";

import { ListItem } from "@/components/ui/ListItem";
import { Sheet } from "@/components/ui/Sheet";
import { useAccount } from "@/hooks/useAccount";

import { describeQuota } from "./describeQuota";
import { OfferForm } from "./OfferForm";

interface UpgradeSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function UpgradeSheet({ isOpen, onClose }: UpgradeSheetProps): ReactElement {
  return (
    <Sheet title="Earword Premium" isOpen={isOpen} onClose={onClose}>
      <PlanComparison />
      <OfferForm onPremium={onClose} />
    </Sheet>
  );
}

/** Mounts when the sheet opens, which refreshes the quota. */
function PlanComparison(): ReactElement {
  const quotaText = describeQuota(useAccount());
  return (
    <View>
      <ListItem
        icon="infinity"
        title="Unlimited lessons"
        subtitle="Create one whenever you have new words."
      />
      {quotaText && (
        <ListItem icon="calendar-clock" title="Or stay free" subtitle={`${quotaText}.`} />
      )}
    </View>
  );
}
