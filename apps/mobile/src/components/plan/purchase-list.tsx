import type { Purchase } from "@dawnwatch/shared/models/account";
import { PLAN_LABELS, PRODUCTS } from "@dawnwatch/shared/plans";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Group } from "@/components/ui/section";
import { joinMetadata, formatLocalDate } from "@/lib/format";
import { PERIOD_LABELS } from "./offer-card";

const STATUS_LABELS = { active: "Active", expired: "Ended", refunded: "Refunded" };

export function PurchaseList({ purchases }: { purchases: Purchase[] }): ReactNode {
  if (purchases.length === 0) {
    return (
      <Notice
        icon="report"
        title="No purchases"
        text="Subscriptions bought in the app are listed here. One from another device can be restored."
      >
        <Button label="See plans" look="secondary" onPress={() => router.push("/paywall")} />
      </Notice>
    );
  }
  return (
    <Group note="Receipts, refunds and cancellation are in your App Store or Google Play account.">
      {purchases.map(({ id, productId, status, purchasedAt, expiresAt, autoRenews }) => (
        <ListRow
          key={id}
          title={joinMetadata(
            PLAN_LABELS[PRODUCTS[productId].plan],
            PERIOD_LABELS[PRODUCTS[productId].period],
          )}
          detail={joinMetadata(
            `Bought ${formatLocalDate(purchasedAt)}`,
            status === "active" &&
              `${autoRenews ? "renews" : "ends"} ${formatLocalDate(expiresAt)}`,
          )}
          trailing={
            <Badge label={STATUS_LABELS[status]} color={status === "active" ? "accent" : "muted"} />
          }
        />
      ))}
    </Group>
  );
}
