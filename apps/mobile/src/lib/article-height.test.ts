import { estimateArticleHeight } from "./article-height";

test("each term and value of a definition list takes a line of its own", () => {
  const listHeight = estimateArticleHeight("<dl><dt>Patched</dt><dd>2.0</dd></dl>", 358, 17);

  expect(listHeight).toBe(estimateArticleHeight("<p>Patched</p><p>2.0</p>", 358, 17));
});

test("text that is too large for the width still has a positive height", () => {
  expect(estimateArticleHeight("<p>A critical flaw</p>", 100, 60)).toBeGreaterThan(0);
});
