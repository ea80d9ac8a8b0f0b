import { ensureUser } from "@dawnwatch/functions/accounts/ensure-user";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { describe, expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { createStore, PERIOD_END } from "../support/store";

const NEXT_PERIOD_END = "2027-03-07T12:00:00.000Z";

async function startShop() {
  const store = createStore();
  const backend = startBackend({ purchaseCheck: store });
  const user = await backend.addUser("free");
  const account = () => backend.call("getAccount", {}, user);
  const claim = (receipt, claimant = user) => backend.call("syncPurchase", { receipt }, claimant);
  return {
    store,
    backend,
    account,
    claim,
    grant: (plan, planExpiresAt) => ensureUser(backend.ctx, user.email, { plan, planExpiresAt }),
    async buy(fields) {
      const purchase = store.sell("order/1", fields);
      await claim(purchase.id);
      return purchase;
    },
    /** The account at `moment`, once the job has run with the app closed. */
    async reviewAt(moment, offsetMs = 0) {
      backend.setTime(addMs(moment, offsetMs));
      await backend.runJob("plans");
      return account();
    },
  };
}

describe("a claim", () => {
  test("sets the plan, and enters the history once however often it is restored", async () => {
    const { store, claim } = await startShop();
    const purchase = store.sell("order/1");
    await claim("order/1");
    const account = await claim("order/1");
    expect(account).toMatchObject({ plan: "premium", planExpiresAt: PERIOD_END });
    expect(account.purchases).toEqual([purchase]);
  });

  test("gives nothing unless the store vouches for a running subscription", async () => {
    const { store, claim, account } = await startShop();
    await expect(claim("forged")).rejects.toMatchObject({ code: "invalid-argument" });
    await claim(store.sell("refunded", { status: "refunded" }).id);
    await claim(store.sell("over", { status: "expired", expiresAt: NOW }).id);
    store.reachable = false;
    await expect(claim(store.sell("unchecked").id)).rejects.toMatchObject({ code: "unavailable" });
    expect(await account()).toMatchObject({ plan: "free", planExpiresAt: null });
  });

  test("succeeds for one account only, even if two make it at once", async () => {
    const { store, backend, claim } = await startShop();
    const rivals = [await backend.addUser("free"), await backend.addUser("free")];
    store.sell("order/1");
    const outcomes = await Promise.all(
      rivals.map((rival) =>
        claim("order/1", rival).then(
          ({ plan }) => plan,
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(["already-exists", "premium"]);
  });
});

describe("with the app closed, a subscription", () => {
  test("renews, with no moment without the plan", async () => {
    const { backend, buy, account, reviewAt } = await startShop();
    const purchase = await buy();
    await reviewAt(PERIOD_END, -2 * HOUR_MS);
    await reviewAt(PERIOD_END, -HOUR_MS);
    backend.setTime(PERIOD_END);
    expect((await account()).plan).toBe("premium");
    purchase.expiresAt = NEXT_PERIOD_END;
    expect(await reviewAt(PERIOD_END, MINUTE_MS)).toMatchObject({
      plan: "premium",
      planExpiresAt: NEXT_PERIOD_END,
      purchases: [purchase],
    });
  });

  test("lapses at the end of its period once cancelled", async () => {
    const { backend, buy, account, reviewAt } = await startShop();
    (await buy()).autoRenews = false;
    expect((await reviewAt(PERIOD_END, -MINUTE_MS)).plan).toBe("premium");
    backend.setTime(PERIOD_END);
    expect((await account()).plan).toBe("free");
  });

  test("lapses when the payment fails, and returns when the store collects it", async () => {
    const { buy, reviewAt } = await startShop();
    const purchase = await buy();
    await reviewAt(PERIOD_END, -HOUR_MS);
    purchase.status = "expired";
    expect(await reviewAt(PERIOD_END)).toMatchObject({ plan: "free", purchases: [purchase] });
    Object.assign(purchase, { status: "active", expiresAt: NEXT_PERIOD_END });
    expect((await reviewAt(PERIOD_END, 5 * DAY_MS)).plan).toBe("premium");
  });

  test("ends within a day of a refund", async () => {
    const { buy, reviewAt } = await startShop();
    (await buy()).status = "refunded";
    expect(await reviewAt(NOW, DAY_MS)).toMatchObject({
      plan: "free",
      purchases: [{ status: "refunded" }],
    });
  });

  test("rides out an unreachable store for 72 hours, and returns with it", async () => {
    const { store, buy, reviewAt } = await startShop();
    const purchase = await buy();
    store.reachable = false;
    for (const offsetMs of [-10 * DAY_MS, 0, DAY_MS, 72 * HOUR_MS - 1])
      expect((await reviewAt(PERIOD_END, offsetMs)).plan).toBe("premium");
    for (const offsetMs of [72 * HOUR_MS, 80 * HOUR_MS])
      expect((await reviewAt(PERIOD_END, offsetMs)).plan).toBe("free");
    store.reachable = true;
    purchase.expiresAt = NEXT_PERIOD_END;
    expect((await reviewAt(PERIOD_END, 81 * HOUR_MS)).plan).toBe("premium");
  });

  test("is asked about only when due, and an unreachable store shows as a failed job", async () => {
    const { store, backend, buy } = await startShop();
    await buy();
    store.reachable = false;
    expect(await backend.runJob("plans")).toMatchObject({ counts: { purchasesChecked: 0 } });
    backend.advance(DAY_MS);
    expect(await backend.runJob("plans")).toMatchObject({ status: "failed" });
  });
});

describe("an operator's grant", () => {
  test("is lowered by neither a purchase nor its refund", async () => {
    const { buy, grant, account, reviewAt } = await startShop();
    await grant("professional", null);
    const purchase = await buy();
    expect((await account()).plan).toBe("professional");
    purchase.status = "refunded";
    expect(await reviewAt(NOW, DAY_MS)).toMatchObject({
      plan: "professional",
      planExpiresAt: null,
    });
  });

  test("gives way to what was bought when it expires or is ended", async () => {
    const { buy, grant, reviewAt } = await startShop();
    const bought = { plan: "premium", planExpiresAt: PERIOD_END };
    await buy();
    await grant("professional", addMs(NOW, HOUR_MS).toISOString());
    expect((await reviewAt(NOW, HOUR_MS - 1)).plan).toBe("professional");
    expect(await reviewAt(NOW, HOUR_MS)).toMatchObject(bought);
    await grant("professional", null);
    expect(await grant("free", null)).toMatchObject(bought);
  });
});
