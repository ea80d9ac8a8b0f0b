import { openBrowserAsync } from "expo-web-browser";

/** Opens a web page in the in-app browser. Links of any other kind do nothing. */
export function openWebPage(url: string): void {
  if (/^https?:\/\//i.test(url)) void openBrowserAsync(url);
}

/** Whether text from outside, such as a push's, names a screen of this app. */
export function isAppPath(url: string): boolean {
  return /^\/(?:[\w-]+(?:\/[\w%-]+)?)?$/.test(url);
}
