import { ensureUser } from "@dawnwatch/functions/accounts/ensure-user";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { describe, expect, test, vi } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { createStore, PERIOD_END } from "../support/store";

const RECEIPT = "order/1";
const NEXT_PERIOD_END = "2027-03-07T12:00:00.000Z";

async function setUpBilling() {
  const store = createStore();
  const backend = startBackend({ purchaseCheck: store });
  const user = await backend.addUser("free");
  const getAccount = () => backend.call("getAccount", {}, user);
  const claimReceipt = (caller = user) =>
    backend.call("syncPurchase", { receipt: RECEIPT }, caller);
  return {
    store,
    backend,
    getAccount,
    claimReceipt,
    grantPlan: (plan, planExpiresAt) =>
      ensureUser(backend.ctx, user.email, { plan, planExpiresAt }),
    /** Returns the store's record of the purchase, which a test may change. */
    async buyPremium() {
      const purchase = store.sell(RECEIPT);
      await claimReceipt();
      return purchase;
    },
    /** Runs the `plans` job at `time` plus `offsetMs`, and returns the account. */
    async runJobAt(time, offsetMs = 0) {
      backend.setTime(addMs(time, offsetMs));
      await backend.runJob("plans");
      return getAccount();
    },
  };
}

describe("syncPurchase", () => {
  test("sets the plan and its expiry", async () => {
    const { store, claimReceipt } = await setUpBilling();
    store.sell(RECEIPT);
    expect(await claimReceipt()).toMatchObject({ plan: "premium", planExpiresAt: PERIOD_END });
  });

  test("adds a restored purchase to the history only once", async () => {
    const { buyPremium, claimReceipt } = await setUpBilling();
    const purchase = await buyPremium();
    expect((await claimReceipt()).purchases).toEqual([purchase]);
  });

  test("rejects a receipt that the store does not know", async () => {
    const { claimReceipt, getAccount } = await setUpBilling();
    await expect(claimReceipt()).rejects.toMatchObject({ code: "invalid-argument" });
    expect((await getAccount()).plan).toBe("free");
  });

  test("rejects any receipt while the store is unreachable", async () => {
    const { store, claimReceipt, getAccount } = await setUpBilling();
    store.sell(RECEIPT);
    store.reachable = false;
    await expect(claimReceipt()).rejects.toMatchObject({ code: "unavailable" });
    expect((await getAccount()).plan).toBe("free");
  });

  test.each(["refunded", "expired"])("gives no plan for a purchase that is %s", async (status) => {
    const { store, claimReceipt } = await setUpBilling();
    store.sell(RECEIPT, { status });
    expect(await claimReceipt()).toMatchObject({ plan: "free", planExpiresAt: null });
  });

  test("succeeds for only one of two accounts that claim a receipt concurrently", async () => {
    const { store, backend, claimReceipt } = await setUpBilling();
    const callers = [await backend.addUser("free"), await backend.addUser("free")];
    store.sell(RECEIPT);
    const results = await Promise.allSettled(callers.map((caller) => claimReceipt(caller)));
    const outcomes = results.map(({ value, reason }) => value?.plan ?? reason.code);
    expect(outcomes.sort()).toEqual(["already-exists", "premium"]);
  });
});

describe("with the app closed, a subscription", () => {
  test("renews without a gap in the plan", async () => {
    const { backend, buyPremium, getAccount, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    await runJobAt(PERIOD_END, -2 * HOUR_MS);
    await runJobAt(PERIOD_END, -HOUR_MS);
    backend.setTime(PERIOD_END);
    expect((await getAccount()).plan).toBe("premium");

    purchase.expiresAt = NEXT_PERIOD_END;
    expect(await runJobAt(PERIOD_END, MINUTE_MS)).toMatchObject({
      plan: "premium",
      planExpiresAt: NEXT_PERIOD_END,
      purchases: [purchase],
    });
  });

  test("lapses at the end of its period once cancelled", async () => {
    const { backend, buyPremium, getAccount, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    purchase.autoRenews = false;
    expect((await runJobAt(PERIOD_END, -MINUTE_MS)).plan).toBe("premium");
    backend.setTime(PERIOD_END);
    expect((await getAccount()).plan).toBe("free");
  });

  test("is inactive from a failed payment until the store's retry succeeds", async () => {
    const { buyPremium, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    await runJobAt(PERIOD_END, -HOUR_MS);
    purchase.status = "expired";
    expect(await runJobAt(PERIOD_END)).toMatchObject({ plan: "free", purchases: [purchase] });

    Object.assign(purchase, { status: "active", expiresAt: NEXT_PERIOD_END });
    expect((await runJobAt(PERIOD_END, 5 * DAY_MS)).plan).toBe("premium");
  });

  test("ends within a day of a refund", async () => {
    const { buyPremium, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    purchase.status = "refunded";
    expect(await runJobAt(NOW, DAY_MS)).toMatchObject({ plan: "free", purchases: [purchase] });
  });

  test("lasts 72 hours past its period while the store is unreachable", async () => {
    const { store, buyPremium, runJobAt } = await setUpBilling();
    await buyPremium();
    store.reachable = false;
    for (const offsetMs of [-10 * DAY_MS, 0, DAY_MS, 72 * HOUR_MS - 1])
      expect((await runJobAt(PERIOD_END, offsetMs)).plan).toBe("premium");
    for (const offsetMs of [72 * HOUR_MS, 80 * HOUR_MS])
      expect((await runJobAt(PERIOD_END, offsetMs)).plan).toBe("free");
  });

  test("resumes when the store is reachable again after those 72 hours", async () => {
    const { store, buyPremium, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    store.reachable = false;
    await runJobAt(PERIOD_END, 80 * HOUR_MS);

    store.reachable = true;
    purchase.expiresAt = NEXT_PERIOD_END;
    expect((await runJobAt(PERIOD_END, 81 * HOUR_MS)).plan).toBe("premium");
  });
});

describe("the plans job", () => {
  test("skips a receipt that is not due", async () => {
    const { backend, buyPremium } = await setUpBilling();
    await buyPremium();
    expect(await backend.runJob("plans")).toMatchObject({ counts: { purchasesChecked: 0 } });
  });

  test("fails if the store is unreachable", async () => {
    const { store, backend, buyPremium } = await setUpBilling();
    await buyPremium();
    store.reachable = false;
    backend.advance(DAY_MS);
    expect(await backend.runJob("plans")).toMatchObject({ status: "failed" });
  });

  test("does not overwrite a renewal that the app claims during its check", async () => {
    const { store, buyPremium, claimReceipt, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    vi.spyOn(store, "verify").mockImplementationOnce(async () => {
      const staleResponse = { ...purchase, status: "expired" };
      purchase.expiresAt = NEXT_PERIOD_END;
      await claimReceipt();
      return staleResponse;
    });
    expect(await runJobAt(PERIOD_END)).toMatchObject({
      plan: "premium",
      planExpiresAt: NEXT_PERIOD_END,
    });
  });
});

describe("an operator's grant", () => {
  const PURCHASED_PLAN = { plan: "premium", planExpiresAt: PERIOD_END };
  const GRANT_END = addMs(NOW, HOUR_MS).toISOString();

  test("is not lowered by a purchase", async () => {
    const { buyPremium, grantPlan, getAccount } = await setUpBilling();
    await grantPlan("professional", null);
    await buyPremium();
    expect((await getAccount()).plan).toBe("professional");
  });

  test("is not lowered by a refund", async () => {
    const { buyPremium, grantPlan, runJobAt } = await setUpBilling();
    const purchase = await buyPremium();
    await grantPlan("professional", null);
    purchase.status = "refunded";
    expect((await runJobAt(NOW, DAY_MS)).plan).toBe("professional");
  });

  test("is replaced by the purchased plan when it is revoked", async () => {
    const { buyPremium, grantPlan } = await setUpBilling();
    await buyPremium();
    await grantPlan("professional", null);
    expect(await grantPlan("free", null)).toMatchObject(PURCHASED_PLAN);
  });

  test("is replaced by the purchased plan when it expires", async () => {
    const { buyPremium, grantPlan, runJobAt } = await setUpBilling();
    await buyPremium();
    await grantPlan("professional", GRANT_END);
    expect((await runJobAt(GRANT_END, -1)).plan).toBe("professional");
    expect(await runJobAt(GRANT_END)).toMatchObject(PURCHASED_PLAN);
  });

  test("does not leave a subscriber on the free plan between its expiry and the job", async () => {
    const { backend, buyPremium, grantPlan, getAccount } = await setUpBilling();
    await buyPremium();
    await grantPlan("professional", GRANT_END);
    backend.setTime(addMs(GRANT_END, MINUTE_MS));
    expect((await getAccount()).plan).toBe("professional");
  });
});
