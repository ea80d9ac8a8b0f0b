import { LOOPBACK } from "../addresses";

/** The computer that runs the emulators, as this device reaches it. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK;
