import { HOUR_MS, MINUTE_MS } from "@dawnwatch/shared/time";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { NOW, startBackend } from "../support/backend";
import { accountBehind, askForCode, signIn } from "../support/sign-in";
import { documentsHolding } from "../support/stored-text";

const ANA = "ana@example.com";
const INVALID = { code: "invalid-argument", details: { message: "Invalid code" } };
const LIMITED = { code: "resource-exhausted" };

const verify = (backend, answer, address) =>
  backend.call("verifyPasscode", answer, undefined, address);
const wrong = ({ challengeId, code }, by = 1) => ({
  challengeId,
  code: String((Number(code) + by) % 1e6).padStart(6, "0"),
});

async function guessWrong(backend, answer, times, address) {
  for (const by of range(1, times + 1))
    await expect(verify(backend, wrong(answer, by), address)).rejects.toMatchObject(INVALID);
}

describe("an account", () => {
  test("starts free and quiet, in the phone's time zone, which later sign-ins leave alone", async () => {
    const backend = startBackend();
    const account = await signIn(backend, ANA, { timezone: "Europe/Paris" });
    expect(account).toMatchObject({
      email: ANA,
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
    expect(await signIn(backend, ANA, { timezone: "Asia/Tokyo" })).toEqual(account);
  });

  test("is the same however its address is typed", async () => {
    const backend = startBackend();
    const { id } = await signIn(backend, " Ana@Example.com ");
    expect(await signIn(backend, ANA)).toMatchObject({ id, email: ANA });
  });

  test("is made once by several first sign-ins at once", async () => {
    const backend = startBackend();
    const answers = [];
    while (answers.length < 4) answers.push(await askForCode(backend, ANA));
    const accounts = await Promise.all(
      answers.map(async (answer) => accountBehind(backend, await verify(backend, answer))),
    );
    expect(new Set(accounts.map(({ id }) => id)).size).toBe(1);
  });

  test("is not shared with someone who took its address in Firebase Auth first", async () => {
    const backend = startBackend();
    const squatter = await backend.ctx.auth.createUser({ email: ANA, password: "not-ana's" });
    expect((await signIn(backend, ANA)).id).not.toBe(squatter.uid);
  });

  test("is neither revealed nor made by asking for a code", async () => {
    const backend = startBackend();
    await backend.addUser("premium", { email: ANA });
    const seen = [];
    for (const email of [ANA, "nobody@example.com"]) {
      const answer = await askForCode(backend, email);
      const { to, ...mail } = backend.mails.at(-1);
      seen.push({
        mail: JSON.stringify(mail).replaceAll(answer.code, ""),
        refusal: await verify(backend, wrong(answer)).catch((error) => error.toJSON()),
      });
    }
    expect(seen[0]).toEqual(seen[1]);
    expect((await backend.ctx.auth.listUsers()).users).toHaveLength(1);
  });
});

describe("a code", () => {
  test("is taken as it is pasted, and is not stored", async () => {
    const backend = startBackend();
    const { challengeId, code } = await askForCode(backend, ANA);
    expect(await documentsHolding(backend, `"${code}"`)).toEqual([]);
    const pasted = ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`;
    await expect(verify(backend, { challengeId, code: pasted })).resolves.toHaveProperty("token");
  });

  test("expires after ten minutes", async () => {
    const backend = startBackend();
    const [early, late] = [await askForCode(backend, ANA), await askForCode(backend, ANA)];
    backend.advance(10 * MINUTE_MS - 1);
    await expect(verify(backend, early)).resolves.toHaveProperty("token");
    backend.advance(1);
    await expect(verify(backend, late)).rejects.toMatchObject(INVALID);
  });

  test("works once, even for callers who race", async () => {
    const backend = startBackend();
    const answer = await askForCode(backend, ANA);
    const results = await Promise.allSettled(range(4).map(() => verify(backend, answer)));
    expect(results.flatMap(({ reason }) => reason ?? [])).toMatchObject(Array(3).fill(INVALID));
    await expect(verify(backend, answer)).rejects.toMatchObject(INVALID);
  });

  test("does not answer another address's challenge", async () => {
    const backend = startBackend();
    const { challengeId } = await askForCode(backend, ANA);
    const { code } = await askForCode(backend, "other@example.com");
    await expect(verify(backend, { challengeId, code })).rejects.toMatchObject(INVALID);
  });

  test("has five tries", async () => {
    const backend = startBackend();
    const [first, second] = [await askForCode(backend, ANA), await askForCode(backend, ANA)];
    await guessWrong(backend, first, 4);
    await expect(verify(backend, first)).resolves.toHaveProperty("token");
    await guessWrong(backend, second, 5);
    await expect(verify(backend, second)).rejects.toMatchObject(INVALID);
  });

  test("has no more than five for twenty guesses at once", async () => {
    const backend = startBackend();
    const answer = await askForCode(backend, ANA);
    const refusals = await Promise.all(
      range(1, 21).map((by) => verify(backend, wrong(answer, by)).catch((error) => error)),
    );
    expect(refusals).toMatchObject(Array(20).fill(INVALID));
    await expect(verify(backend, answer)).rejects.toMatchObject(INVALID);

    // Five were looked at, so exactly five of the address's ten for the hour are left.
    await guessWrong(backend, await askForCode(backend, ANA), 5);
    await expect(verify(backend, await askForCode(backend, ANA))).rejects.toMatchObject(LIMITED);
  });
});

describe("limits", () => {
  test("wrong guesses at an address add up across codes and callers, to thirty a day", async () => {
    const backend = startBackend();
    for (const round of range(6)) {
      await guessWrong(backend, await askForCode(backend, ANA), 5, `192.0.2.${round}`);
      backend.advance(HOUR_MS);
    }
    await expect(signIn(backend, ANA)).rejects.toMatchObject(LIMITED);
    backend.advance(18 * HOUR_MS);
    await expect(signIn(backend, ANA)).resolves.toMatchObject({ email: ANA });
  });

  test("an address gets ten unused codes an hour, whoever asks", async () => {
    const backend = startBackend();
    for (const caller of range(10)) await askForCode(backend, ANA, `192.0.2.${caller}`);
    await expect(askForCode(backend, "ANA@example.com")).rejects.toMatchObject(LIMITED);
    expect(backend.mails).toHaveLength(10);
  });

  test("a caller gets a hundred, of which a refused request costs none", async () => {
    const backend = startBackend();
    for (const sent of range(110))
      await askForCode(backend, sent < 15 ? ANA : `reader${sent}@example.com`).catch(() => null);
    expect(backend.mails).toHaveLength(100);
    await expect(askForCode(backend, "late@example.com")).rejects.toMatchObject(LIMITED);
    await expect(askForCode(backend, "late@example.com", "192.0.2.9")).resolves.toBeDefined();
  });

  test("sign-ins that succeed use up nothing", async () => {
    const backend = startBackend();
    while (backend.mails.length < 11) await signIn(backend, ANA);
    await expect(signIn(backend, ANA)).resolves.toMatchObject({ email: ANA });
  });

  test("a mail outage is reported, and locks nobody out", async () => {
    const backend = startBackend();
    const { mail } = backend.ctx;
    backend.ctx.mail = { send: () => Promise.reject(new Error("Connection refused")) };
    for (let tries = 0; tries < 11; tries++)
      await expect(askForCode(backend, ANA)).rejects.toMatchObject({ code: "unavailable" });
    backend.ctx.mail = mail;
    await expect(signIn(backend, ANA)).resolves.toMatchObject({ email: ANA });
  });
});
