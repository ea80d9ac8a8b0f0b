import { getSendAllowances, MAILS_PER_IP } from "@dawnwatch/functions/accounts/sign-in-limits";
import { getUsageRef } from "@dawnwatch/functions/platform/rate-limits";
import { HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { getAccountByCustomToken, requestCode, signIn } from "../support/sign-in";
import { documentsHolding } from "../support/stored-text";

const EMAIL = "ana@example.com";
const IP_ADDRESS = "192.0.2.1";
const INVALID_CODE = { code: "invalid-argument", details: { message: "Invalid code" } };
const RATE_LIMITED = { code: "resource-exhausted" };
const FAILING_MAIL = { send: () => Promise.reject(new Error("Connection refused")) };

function verifyCode(backend, input, ipAddress) {
  return backend.call("verifyPasscode", input, undefined, ipAddress);
}

function makeWrongInput({ challengeId, code }, offset = 1) {
  return { challengeId, code: String((Number(code) + offset) % 1e6).padStart(6, "0") };
}

async function submitWrongCodes(backend, input, count, ipAddress) {
  for (const offset of range(1, count + 1)) {
    const attempt = verifyCode(backend, makeWrongInput(input, offset), ipAddress);
    await expect(attempt).rejects.toMatchObject(INVALID_CODE);
  }
}

/** Records all but one of the uses that `limit` allows `key`. */
function leaveOneUse({ ctx }, limit, key) {
  return getUsageRef(ctx, limit, key).set({ usedAt: Array(limit.uses - 1).fill(Date.parse(NOW)) });
}

describe("an account", () => {
  test("starts on the free plan, in the phone's time zone, with only alert pushes on", async () => {
    expect(await signIn(startBackend(), EMAIL, { timezone: "Europe/Paris" })).toMatchObject({
      email: EMAIL,
      createdAt: NOW,
      plan: "free",
      role: "reader",
      timezone: "Europe/Paris",
      briefingHour: 7,
      newsletterOptIn: false,
      briefingPush: false,
      criticalCvePush: false,
      alertPush: true,
    });
  });

  test("keeps its time zone on a later sign-in", async () => {
    const backend = startBackend();
    const account = await signIn(backend, EMAIL, { timezone: "Europe/Paris" });
    expect(await signIn(backend, EMAIL, { timezone: "Asia/Tokyo" })).toEqual(account);
  });

  test("is the same whatever the case and padding of its address", async () => {
    const backend = startBackend();
    const { id } = await signIn(backend, " Ana@Example.com ");
    expect(await signIn(backend, EMAIL)).toMatchObject({ id, email: EMAIL });
  });

  test("is created once by concurrent first sign-ins", async () => {
    const backend = startBackend();
    const inputs = [];
    while (inputs.length < 4) inputs.push(await requestCode(backend, EMAIL));
    const accounts = await Promise.all(
      inputs.map(async (input) =>
        getAccountByCustomToken(backend, await verifyCode(backend, input)),
      ),
    );
    expect(new Set(accounts.map(({ id }) => id)).size).toBe(1);
  });

  test("is not shared with an unverified Auth user of the same address", async () => {
    const backend = startBackend();
    const unverified = await backend.ctx.auth.createUser({ email: EMAIL, password: "password" });
    expect((await signIn(backend, EMAIL)).id).not.toBe(unverified.uid);
  });

  test("is not created by requesting a code", async () => {
    const backend = startBackend();
    await requestCode(backend, EMAIL);
    expect((await backend.ctx.auth.listUsers()).users).toEqual([]);
  });

  test("is not revealed by the mail or the error for a wrong code", async () => {
    const backend = startBackend();
    await backend.addUser("premium", { email: EMAIL });
    async function getResponses(email) {
      const input = await requestCode(backend, email);
      const { to, ...mail } = backend.mails.at(-1);
      return {
        mail: JSON.stringify(mail).replaceAll(input.code, ""),
        error: await verifyCode(backend, makeWrongInput(input)).catch((error) => error.toJSON()),
      };
    }
    expect(await getResponses(EMAIL)).toEqual(await getResponses("nobody@example.com"));
  });
});

describe("a code", () => {
  test("is not stored in plain text", async () => {
    const backend = startBackend();
    const { code } = await requestCode(backend, EMAIL);
    expect(await documentsHolding(backend, `"${code}"`)).toEqual([]);
  });

  test("is accepted with pasted whitespace", async () => {
    const backend = startBackend();
    const { challengeId, code } = await requestCode(backend, EMAIL);
    const pasted = ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`;
    expect(await verifyCode(backend, { challengeId, code: pasted })).toHaveProperty("token");
  });

  test("expires after 10 minutes", async () => {
    const backend = startBackend();
    const [first, second] = [await requestCode(backend, EMAIL), await requestCode(backend, EMAIL)];
    backend.advance(10 * MINUTE_MS - 1);
    expect(await verifyCode(backend, first)).toHaveProperty("token");
    backend.advance(1);
    await expect(verifyCode(backend, second)).rejects.toMatchObject(INVALID_CODE);
  });

  test("cannot be reused", async () => {
    const backend = startBackend();
    const input = await requestCode(backend, EMAIL);
    await verifyCode(backend, input);
    await expect(verifyCode(backend, input)).rejects.toMatchObject(INVALID_CODE);
  });

  test("is redeemed by only one of 4 concurrent calls", async () => {
    const backend = startBackend();
    const input = await requestCode(backend, EMAIL);
    const results = await Promise.allSettled(range(4).map(() => verifyCode(backend, input)));
    const errors = results.flatMap(({ reason }) => reason ?? []);
    expect(errors).toMatchObject(Array(3).fill(INVALID_CODE));
  });

  test("is rejected for another address's challenge", async () => {
    const backend = startBackend();
    const { challengeId } = await requestCode(backend, EMAIL);
    const { code } = await requestCode(backend, "other@example.com");
    await expect(verifyCode(backend, { challengeId, code })).rejects.toMatchObject(INVALID_CODE);
  });

  test("is accepted after 4 wrong attempts", async () => {
    const backend = startBackend();
    const input = await requestCode(backend, EMAIL);
    await submitWrongCodes(backend, input, 4);
    expect(await verifyCode(backend, input)).toHaveProperty("token");
  });

  test("is rejected after 5 wrong attempts", async () => {
    const backend = startBackend();
    const input = await requestCode(backend, EMAIL);
    await submitWrongCodes(backend, input, 5);
    await expect(verifyCode(backend, input)).rejects.toMatchObject(INVALID_CODE);
  });

  test("is compared with only 5 of 20 concurrent guesses", async () => {
    const backend = startBackend();
    const input = await requestCode(backend, EMAIL);
    const errors = await Promise.all(
      range(1, 21).map((offset) =>
        verifyCode(backend, makeWrongInput(input, offset)).catch((error) => error),
      ),
    );
    expect(errors).toMatchObject(Array(20).fill(INVALID_CODE));
    await expect(verifyCode(backend, input)).rejects.toMatchObject(INVALID_CODE);

    // Each comparison counts towards the address's 10 an hour, so exactly 5 remain.
    await submitWrongCodes(backend, await requestCode(backend, EMAIL), 5);
    await expect(signIn(backend, EMAIL)).rejects.toMatchObject(RATE_LIMITED);
  });
});

describe("rate limits", () => {
  test("an address allows 30 wrong codes a day, across challenges and IP addresses", async () => {
    const backend = startBackend();
    for (const hour of range(6)) {
      await submitWrongCodes(backend, await requestCode(backend, EMAIL), 5, `192.0.2.${hour}`);
      backend.advance(HOUR_MS);
    }
    await expect(signIn(backend, EMAIL)).rejects.toThrow("Try again in 18 hours");
    backend.advance(18 * HOUR_MS);
    expect(await signIn(backend, EMAIL)).toMatchObject({ email: EMAIL });
  });

  test("an address gets 10 unused codes an hour, across IP addresses", async () => {
    const backend = startBackend();
    for (const index of range(10)) await requestCode(backend, EMAIL, `192.0.2.${index}`);
    await expect(requestCode(backend, "ANA@example.com")).rejects.toMatchObject(RATE_LIMITED);
    expect(backend.mails).toHaveLength(10);
  });

  test("the limit on unused codes applies to each IP address separately", async () => {
    const backend = startBackend();
    const [ipAllowance] = getSendAllowances(EMAIL, IP_ADDRESS);
    await leaveOneUse(backend, ...ipAllowance);
    await requestCode(backend, "other@example.com", IP_ADDRESS);
    await expect(requestCode(backend, EMAIL, IP_ADDRESS)).rejects.toMatchObject(RATE_LIMITED);
    expect(await requestCode(backend, EMAIL, "192.0.2.9")).toHaveProperty("code");
  });

  test("a successful sign-in refunds its send allowances", async () => {
    const backend = startBackend();
    for (const allowance of getSendAllowances(EMAIL, IP_ADDRESS))
      await leaveOneUse(backend, ...allowance);
    await signIn(backend, EMAIL);
    expect(await signIn(backend, EMAIL)).toMatchObject({ email: EMAIL });
  });

  test("a successful sign-in still counts towards the mails per IP address", async () => {
    const backend = startBackend();
    await leaveOneUse(backend, MAILS_PER_IP, IP_ADDRESS);
    await signIn(backend, EMAIL);
    await expect(requestCode(backend, EMAIL, IP_ADDRESS)).rejects.toMatchObject(RATE_LIMITED);
  });
});

describe("a failed mail delivery", () => {
  test("is reported to the caller", async () => {
    const backend = startBackend({ mail: FAILING_MAIL });
    await expect(requestCode(backend, EMAIL)).rejects.toMatchObject({ code: "unavailable" });
  });

  test("refunds its send allowances", async () => {
    const backend = startBackend();
    for (const allowance of getSendAllowances(EMAIL, IP_ADDRESS))
      await leaveOneUse(backend, ...allowance);
    const workingMail = backend.ctx.mail;
    backend.ctx.mail = FAILING_MAIL;
    await expect(requestCode(backend, EMAIL)).rejects.toThrow();
    backend.ctx.mail = workingMail;
    expect(await signIn(backend, EMAIL)).toMatchObject({ email: EMAIL });
  });
});
