import { sumBy } from "es-toolkit";

/** Fills pages in order. An item taller than `maxHeight` gets a page of its own. */
export function paginate<Item>(
  items: Item[],
  getHeight: (item: Item) => number,
  maxHeight: number,
): Item[][] {
  const pages: Item[][] = [];
  for (const item of items) {
    const lastPage = pages.at(-1);
    if (lastPage && sumBy([...lastPage, item], getHeight) <= maxHeight) lastPage.push(item);
    else pages.push([item]);
  }
  return pages;
}
