import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ChoiceCard } from "@/components/ui/ChoiceCard";
import { LoadingState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsOnline, useServices } from "@/hooks/useServices";
import type { BillingOutcome } from "@/services/billingService";

import { LegalLinks } from "./LegalLinks";

const OUTCOME_MESSAGES: Record<BillingOutcome, string> = {
  purchased: "Welcome to Premium!",
  restored: "Your purchase is restored.",
  pending: "The store is checking your payment. Premium starts when it's approved.",
  cancelled: "You cancelled the purchase. You paid nothing.",
  failed: "The purchase didn't work. Please try again.",
  nothingToRestore: "We found no active subscription for this store account.",
  ownedByAnotherAccount: "This subscription belongs to another Earword account.",
};
const UNCONFIRMED_MESSAGE = "We couldn't confirm this yet. If you paid, Premium will start soon.";

export function OfferForm({ onPremium }: { onPremium(): void }): ReactElement {
  const { adapters, billing, toasts } = useServices();
  const isOnline = useIsOnline();
  const [chosenOfferId, setChosenOfferId] = useState<string>();
  const offers = useQuery({
    queryKey: ["offers"],
    queryFn: () => adapters.billing.getOffers(),
    enabled: isOnline,
    staleTime: 0,
  });
  const [message, setMessage] = useState<string | null>(null);
  const transaction = useMutation({
    mutationFn: (start: () => Promise<BillingOutcome>) => start(),
    onMutate: () => setMessage(null),
    onError: () => setMessage(UNCONFIRMED_MESSAGE),
    onSuccess(outcome) {
      if (outcome !== "purchased" && outcome !== "restored") {
        return setMessage(OUTCOME_MESSAGES[outcome]);
      }
      toasts.show(OUTCOME_MESSAGES[outcome]);
      onPremium();
    },
  });

  if (!isOnline) return <Banner icon="cloud-off-outline" message="Go online to see the prices." />;
  if (offers.isPending) return <LoadingState />;
  const offerId = chosenOfferId ?? offers.data?.[0]?.id;
  if (!offerId) {
    return <Banner icon="store-off-outline" message="Purchases are not available right now." />;
  }
  return (
    <>
      <Row role="radiogroup" aria-label="Plan">
        {offers.data?.map((offer) => (
          <ChoiceCard
            key={offer.id}
            title={offer.price}
            caption={`per ${offer.period}`}
            isSelected={offer.id === offerId}
            onPress={() => setChosenOfferId(offer.id)}
          />
        ))}
      </Row>
      {message && <Banner icon="information-outline" tone="warning" message={message} />}
      <Button
        label="Subscribe"
        isBusy={transaction.isPending}
        onPress={() => transaction.mutate(() => billing.purchaseOffer(offerId))}
      />
      <Text variant="small" color="textMuted" isCentered>
        Renews automatically. Cancel at any time in your app store.
      </Text>
      <Button
        label="Restore purchase"
        variant="link"
        disabled={transaction.isPending}
        onPress={() => transaction.mutate(() => billing.restorePurchase())}
      />
      <LegalLinks />
    </>
  );
}
