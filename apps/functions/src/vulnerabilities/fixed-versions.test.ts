import { expect, test } from "vitest";
import { findFixedVersions } from "./fixed-versions";

function parseName(text) {
  const [vendor, product] = text.split("/");
  return { vendor, product };
}

test.each([
  [
    "Acme/Connect Secure (ACS)",
    { "Acme/Policy Secure": "1", "Acme/Acme Connect Secure": "2" },
    ["2"],
  ],
  ["Globex/Aria", { "Acme/Cloud": "1", "Acme/Aria Operations": "2" }, ["2"]],
  [
    "Acme/Desk",
    { "Acme/Desk 10": "10.4", "Acme/Desk 11": "11.2", "Globex/Desk Kit": "3" },
    ["11.2", "10.4"],
  ],
  ["Globex/Acme Mail Suite", { "Acme/Mail": "1" }, ["1"]],
  ["Acme/Script Engine", { "Acme/Browser": "1", "Globex/Kiosk": "2" }, ["1"]],
  ["Acme/Multiple Products", { "Acme/Router": "1", "Acme/Switch": "1" }, ["1"]],
  ["Acme/Multiple Products", { "Acme/Router": "1", "Acme/Switch": "2" }, []],
  ["Acme/Codec", { "Globex/Browser": "1" }, []],
])("%s among the fixes %j is fixed in %j", (name, fixByProduct, expected) => {
  const affected = Object.entries(fixByProduct).map(([product, version]) => ({
    ...parseName(product),
    fixedIn: [version],
  }));
  expect(findFixedVersions(parseName(name), { affected, description: "" })).toEqual(expected);
});

test.each([
  ["This issue is fixed in version 4.5.1.", ["4.5.1"]],
  ["This vulnerability has been patched in 4.14.6 and 5.0.0-beta2.", ["5.0.0-beta2", "4.14.6"]],
  [
    "Please upgrade to version 9.0.7, 11.0.2, or 10.1.5, which fix it.",
    ["11.0.2", "10.1.5", "9.0.7"],
  ],
  ["This issue is fixed in 2.1 for Linux only.", []],
  ["It resembles a flaw that was fixed in 2.1.", []],
])("the description %j gives the fixes %j", (description, expected) => {
  expect(findFixedVersions(parseName("Acme/Router"), { affected: [], description })).toEqual(
    expected,
  );
});
