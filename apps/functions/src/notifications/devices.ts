import { orderBy } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import { createUserDocumentsLoader } from "../alerts/batched-reads";
import type { CallHandler } from "../platform/calls";
import { collection, readAll } from "../platform/collections";
import type { Context } from "../platform/context";
import { stableId } from "../platform/hashes";

interface DeviceToken {
  userId: string;
  token: string;
  platform: string;
  updatedAt: string;
}

/** Keyed by the token's hash, so that a token belongs to one account at a time. */
const deviceTokens = collection<DeviceToken>("deviceTokens");

const MAX_DEVICES_PER_USER = 10;

export const loadDevices = createUserDocumentsLoader(deviceTokens);

export function queryDevices(ctx: Context, userId: string): Query<DeviceToken> {
  return deviceTokens(ctx).where("userId", "==", userId);
}

export async function deleteDevice(ctx: Context, token: string): Promise<void> {
  await deviceTokens(ctx).doc(stableId(token)).delete();
}

export const registerDevice: CallHandler<"registerDevice"> = async (ctx, device, { user }) => {
  await deviceTokens(ctx)
    .doc(stableId(device.token))
    .set({ ...device, userId: user.id, updatedAt: ctx.realNow().toISOString() });
  const devices = await readAll(queryDevices(ctx, user.id));
  const others = devices.filter(({ token }) => token !== device.token);
  const evicted = orderBy(others, ["updatedAt"], ["desc"]).slice(MAX_DEVICES_PER_USER - 1);
  await Promise.all(evicted.map(({ token }) => deleteDevice(ctx, token)));
  return {};
};

export const unregisterDevice: CallHandler<"unregisterDevice"> = async (ctx, { token }) => {
  await deleteDevice(ctx, token);
  return {};
};
