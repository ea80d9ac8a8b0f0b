import { expect, test } from "vitest";
import { formatProductName } from "./product-name";

test.each([
  ["Gateway", "Norvane Gateway"],
  ["Norvane Gateway", "Norvane Gateway"],
  ["Secure Gateway (NSG)", "Norvane Secure Gateway"],
  ["Adaptive Edge Appliance (AEA) and Managed Threat Sensor (MTS)", "Norvane AEA and MTS"],
  ["Multiple Products", "Norvane products"],
  [null, "Norvane"],
])("product %s is formatted as %s", (product, expected) => {
  expect(formatProductName({ vendor: "Norvane", product })).toBe(expected);
});
