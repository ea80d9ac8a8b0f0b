import { screen } from "expo-router/testing-library";
import { createProductionServices } from "@/lib/production-services";
import { refreshInBackground } from "@/store/actions/refresh";
import { selectPlan } from "@/store/slices/session";
import { CallableError, startFakeServer } from "./support/fake-server";
import { createAccount } from "./support/fixtures";
import { launchSignedInStore } from "./support/launch-store";
import { pressButton, renderSignedInApp } from "./support/render-app";

const ENTITLEMENT = { productId: "premium_monthly", receipt: "receipt-1" };

let server;
let billing;
let services;

beforeEach(() => {
  server = startFakeServer({ account: createAccount({ plan: "free" }) });
  server.handlers.syncPurchase = () => (server.account = createAccount({ plan: "premium" }));
  billing = {
    getOffers: async () => [{ productId: "premium_monthly", price: "7,49 €" }],
    getEntitlement: jest.fn(async () => null),
    restore: jest.fn(async () => null),
    async purchase() {
      billing.getEntitlement.mockResolvedValue(ENTITLEMENT);
      return "purchased";
    },
  };
  services = { ...createProductionServices(), billing };
});

test("the Paywall shows the store's price in the renewal terms", async () => {
  await renderSignedInApp("/paywall", services);

  expect(screen.getByText(/^Renews automatically at 7,49 € a month/)).toBeOnTheScreen();
});

test("a receipt that the server rejects shows the server's message", async () => {
  server.handlers.syncPurchase = () => {
    throw new CallableError("ALREADY_EXISTS", { message: "It belongs to another account" });
  };
  await renderSignedInApp("/paywall", services);

  await pressButton("Subscribe");

  expect(screen.getByText("It belongs to another account")).toBeOnTheScreen();
});

test("Restore purchases activates the restored plan", async () => {
  billing.restore.mockResolvedValue(ENTITLEMENT);
  await renderSignedInApp("/paywall", services);

  await pressButton("Restore purchases");

  expect(await screen.findByText("You now have Premium.")).toBeOnTheScreen();
});

test("signing in links the device's subscription to the account", async () => {
  billing.getEntitlement.mockResolvedValue(ENTITLEMENT);

  const store = await launchSignedInStore(services);

  expect(selectPlan(store.getState())).toBe("premium");
});

test("a purchase that never reached the server is claimed on the next refresh", async () => {
  const store = await launchSignedInStore(services);
  await billing.purchase();

  await store.dispatch(refreshInBackground());

  expect(server.getCalls("syncPurchase")).toMatchObject([{ input: { receipt: "receipt-1" } }]);
});

test("without a Billing service, the Paywall says that purchases are unavailable", async () => {
  await renderSignedInApp("/paywall");

  expect(screen.getByText(/cannot be bought in this version/)).toBeOnTheScreen();
});
