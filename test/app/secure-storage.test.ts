import fc from "fast-check";
import { secureStorage } from "@/lib/backend/secure-storage";
import { keychain } from "./support/secure-store";

const FIREBASE_KEY = "firebase:authUser:api-key:[DEFAULT]";

test("getItem returns the last value written, of any length and script", () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: "binary", minLength: 1, maxLength: 2000, size: "max" }),
      async (value) => {
        await secureStorage.setItem(FIREBASE_KEY, value);

        expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value);
      },
    ),
    { numRuns: 30 },
  ));

test("removeItem leaves no chunk in the keychain", async () => {
  await secureStorage.setItem(FIREBASE_KEY, "a".repeat(3000));
  await secureStorage.setItem(FIREBASE_KEY, "b".repeat(600));

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(keychain.size).toBe(0);
});

test("a write that fails after its first chunk keeps the previous value", async () => {
  await secureStorage.setItem(FIREBASE_KEY, "a".repeat(1200));
  jest
    .spyOn(keychain, "set")
    .mockImplementationOnce(Map.prototype.set)
    .mockImplementationOnce(() => {
      throw new Error("keychain is locked");
    });

  await secureStorage.setItem(FIREBASE_KEY, "b".repeat(1200)).catch(() => {});

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe("a".repeat(1200));
});
