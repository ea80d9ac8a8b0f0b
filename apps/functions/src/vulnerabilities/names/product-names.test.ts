import { expect, test } from "vitest";
import { findProduct } from "./product-names";

const named = (text) => ({ vendor: text.split("/")[0], product: text.split("/")[1] });

test.each([
  ["Acme/Connect Secure (ACS)", ["Acme/Policy Secure", "Acme/Acme Connect Secure"], 1],
  ["Globex/Aria", ["Acme/Cloud", "Acme/Aria Operations"], 1],
  ["Acme/Script Engine", ["Acme/Browser", "Globex/Kiosk"], 0],
  ["Acme/Desk", ["Acme/Desk 10", "Acme/Desk 11"], -1],
  ["Acme/Multiple Products", ["Acme/Router", "Acme/Switch"], -1],
  ["Acme/Codec", ["Globex/Browser"], -1],
])("KEV's %s among %j is row %i", (name, written, index) => {
  const rows = written.map(named);
  expect(findProduct(rows, named(name))).toBe(rows[index]);
});
