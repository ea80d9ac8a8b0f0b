import { orderBy } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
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

/** Named after the token, which so belongs to one account at a time. */
const deviceTokens = collection<DeviceToken>("deviceTokens");

const DEVICES_PER_USER = 10;

export function devicesOf(ctx: Context, userId: string): Query<DeviceToken> {
  return deviceTokens(ctx).where("userId", "==", userId);
}

export async function dropDevice(ctx: Context, token: string): Promise<void> {
  await deviceTokens(ctx).doc(stableId(token)).delete();
}

export const registerDevice: CallHandler<"registerDevice"> = async (ctx, device, { user }) => {
  await deviceTokens(ctx)
    .doc(stableId(device.token))
    .set({ ...device, userId: user.id, updatedAt: ctx.realNow().toISOString() });
  const all = await readAll(devicesOf(ctx, user.id));
  const others = all.filter(({ token }) => token !== device.token);
  const longestUnseen = orderBy(others, ["updatedAt"], ["desc"]).slice(DEVICES_PER_USER - 1);
  await Promise.all(longestUnseen.map(({ token }) => dropDevice(ctx, token)));
  return {};
};

export const unregisterDevice: CallHandler<"unregisterDevice"> = async (ctx, { token }) => {
  await dropDevice(ctx, token);
  return {};
};
