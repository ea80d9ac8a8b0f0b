import { appPaths } from "@dawnwatch/shared/app-paths";
import { asCveId } from "@dawnwatch/shared/cve-ids";
import { router } from "expo-router";
import { useServices } from "@/contexts/services";
import { openWebPage } from "@/lib/links";

/** Follows a link in an article: a CVE opens in the app, a web page in the in-app browser. */
export function useBodyLinks(): (url: string) => void {
  const cveBase = useServices().appUrl + appPaths.cve("");
  return (url) => {
    const cveId = url.startsWith(cveBase) && asCveId(url.slice(cveBase.length));
    if (cveId) router.push(appPaths.cve(cveId));
    else openWebPage(url);
  };
}
