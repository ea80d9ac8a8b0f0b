import { expect, test } from "vitest";
import { groupIncidents } from "./incidents";

test("a victim counts once, and as ransomware if any story says so", () => {
  const { ransomware, breaches } = groupIncidents([
    { id: "outage", category: "breach", companies: ["Halden"] },
    { id: "claim", category: "ransomware", companies: ["Halden"] },
    { id: "leak", category: "ransomware", companies: ["Halden", "Ostra"] },
    { id: "a clinic", category: "breach", companies: [] },
    { id: "a school", category: "breach", companies: [] },
    { id: "flood", category: "threat", companies: ["Tessel"] },
  ]);
  expect(ransomware.map(({ id }) => id)).toEqual(["claim"]);
  expect(breaches.map(({ id }) => id)).toEqual(["a clinic", "a school"]);
});
