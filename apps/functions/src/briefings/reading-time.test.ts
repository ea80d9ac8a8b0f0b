import { expect, test } from "vitest";
import { estimateReadMinutes } from "./reading-time";

test("reading time counts the title and every text of each item, rounded up", () => {
  const item = {
    headline: "word ".repeat(10),
    text: "word ".repeat(70),
    takeaway: "word ".repeat(20),
  };
  expect(estimateReadMinutes("Title", Array(8).fill(item))).toBe(5);
});
