import { job, type Subject } from "../platform/subject";

export const accounts = {
  calls: {
    requestPasscode: async () => (await import("./passcode-sign-in")).requestPasscode,
    verifyPasscode: async () => (await import("./passcode-sign-in")).verifyPasscode,
    beginPasskeySignIn: async () => (await import("./passkey-sign-in")).beginPasskeySignIn,
    finishPasskeySignIn: async () => (await import("./passkey-sign-in")).finishPasskeySignIn,
    beginPasskeyRegistration: async () =>
      (await import("./manage-passkeys")).beginPasskeyRegistration,
    finishPasskeyRegistration: async () =>
      (await import("./manage-passkeys")).finishPasskeyRegistration,
    deletePasskey: async () => (await import("./manage-passkeys")).deletePasskey,
    getAccount: async () => (await import("./account-calls")).getAccount,
    syncPurchase: async () => (await import("./account-calls")).syncPurchase,
    deleteAccount: async () => (await import("./delete-account")).deleteAccount,
  },
  jobs: [
    job(
      { name: "deletions", everyMinutes: 5, timeoutSeconds: 240 },
      async () => (await import("./delete-account")).finishDeletions,
    ),
  ],
} satisfies Subject;
