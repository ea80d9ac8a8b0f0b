import type { Context } from "../platform/context";
import { readSettings } from "../platform/settings";
import { editions, type Edition } from "./edition";
import { getEditionDate } from "./edition-day";

export async function readEditionDate(ctx: Context): Promise<string> {
  return getEditionDate(ctx.contentNow(), await readSettings(ctx));
}

/** The edition of `date`, or null while it is not published. */
export async function readPublishedEdition(ctx: Context, date: string): Promise<Edition | null> {
  const edition = (await editions(ctx).doc(date).get()).data();
  return edition?.status === "published" ? edition : null;
}
