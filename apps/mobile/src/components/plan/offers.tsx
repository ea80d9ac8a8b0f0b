import { PRODUCTS, type Plan, type ProductId } from "@dawnwatch/shared/plans";
import { useState, type ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { api } from "@/store/api";
import { OfferCard } from "./offer-card";

interface OffersProps {
  plan: Plan;
  busy: boolean;
  onSubscribe(productId: ProductId): void;
}

export function Offers({ plan, busy, onSubscribe }: OffersProps): ReactNode {
  const { data, isFetching, refetch } = api.useOffersQuery();
  const [picked, pick] = useState<ProductId>();
  const offers = data?.filter((offer) => PRODUCTS[offer.productId].plan === plan) ?? [];
  const chosen = offers.find((offer) => offer.productId === picked) ?? offers[0];
  if (!chosen)
    return isFetching ? (
      <Skeleton cards={1} />
    ) : (
      <Banner
        icon="warning"
        text="The store’s prices didn’t load."
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  return (
    <>
      <Column role="radiogroup" aria-label="Billing period" gap="md">
        {offers.map((offer) => (
          <OfferCard
            key={offer.productId}
            offer={offer}
            chosen={offer === chosen}
            onChoose={() => pick(offer.productId)}
          />
        ))}
      </Column>
      <Button label="Subscribe" busy={busy} onPress={() => onSubscribe(chosen.productId)} />
      <Text variant="caption" color="muted" centered>
        Renews automatically at {chosen.price} a {PRODUCTS[chosen.productId].period} until you
        cancel in your store account, at least 24 hours before the period ends.
      </Text>
    </>
  );
}
