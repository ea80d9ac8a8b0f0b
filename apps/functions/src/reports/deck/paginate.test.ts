import { sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { paginate } from "./paginate";

const itemHeights = fc.array(fc.integer({ min: 1, max: 150 }));
const paginateHeights = (heights) => paginate(heights, (height) => height, 100);

test("keeps every item, in order", () => {
  fc.assert(
    fc.property(itemHeights, (heights) => {
      expect(paginateHeights(heights).flat()).toEqual(heights);
    }),
  );
});

test("exceeds maxHeight only for a page with a single item", () => {
  fc.assert(
    fc.property(itemHeights, (heights) => {
      const sharedPages = paginateHeights(heights).filter((page) => page.length > 1);

      expect(sharedPages.filter((page) => sum(page) > 100)).toEqual([]);
    }),
  );
});
