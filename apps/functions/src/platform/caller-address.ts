import { isIPv6 } from "node:net";

/** What rate limits know a caller by. */
export function callerAddress(forwardedFor: string | undefined, socketAddress = "unknown"): string {
  // Google's front end adds the last entry; a caller can write any before it.
  const address = forwardedFor?.split(",").at(-1)?.trim() ?? socketAddress;
  return isIPv6(address) && !address.includes(".") ? networkOf(address) : address;
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  const [head = [], tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill("0"), ...tail];
  return `${groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(":")}::/64`;
}
