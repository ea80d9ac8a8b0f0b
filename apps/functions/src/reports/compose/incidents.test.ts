import { expect, test } from "vitest";
import { groupIncidents } from "./incidents";

test("two stories about one victim count once", () => {
  const { breaches } = groupIncidents([
    { id: "outage", category: "breach", companies: ["Halden"] },
    { id: "notice", category: "breach", companies: ["Halden", "Ostra"] },
  ]);

  expect(breaches).toHaveLength(1);
});

test("a victim with a breach story and a ransomware story counts as ransomware", () => {
  const incidents = groupIncidents([
    { id: "outage", category: "breach", companies: ["Halden"] },
    { id: "claim", category: "ransomware", companies: ["Halden"] },
  ]);

  expect(incidents).toMatchObject({ ransomware: [{ id: "claim" }], breaches: [] });
});

test("incidents without a named victim count separately", () => {
  const { breaches } = groupIncidents([
    { id: "clinic", category: "breach", companies: [] },
    { id: "school", category: "breach", companies: [] },
  ]);

  expect(breaches).toHaveLength(2);
});
