import type { SharedLink } from "./share-link";

/** Most desktop browsers have no share sheet. */
export async function shareLink(link: SharedLink): Promise<"shared" | "copied"> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(link.url);
    return "copied";
  }
  await navigator.share(link).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}
