import { expect, test } from "vitest";
import { decodeReceipt, periodEnd } from "./local-receipt";

test.each([
  ["premium_monthly", "2027-01-31T10:00:00Z", "2027-02-28T10:00:00Z"],
  ["premium_monthly", "2027-02-28T10:00:00Z", "2027-03-31T10:00:00Z"],
  ["premium_yearly", "2028-06-01T00:00:00Z", "2029-01-31T10:00:00Z"],
])("%s, bought on 31 January, runs at %s until %s", (productId, now, end) => {
  const receipt = { purchaseId: "1", productId, purchasedAt: "2027-01-31T10:00:00Z" };
  expect(periodEnd(receipt, new Date(now))).toEqual(new Date(end));
});

test.each(["premium", "null", '{"purchaseId":"1","productId":"gold"}'])(
  "%s is no receipt",
  (text) => {
    expect(decodeReceipt(text)).toBeNull();
  },
);
