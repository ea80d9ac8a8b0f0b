import { estimateArticleHeight } from "./article-height";

test("each term and value of a definition list takes a line of its own", () => {
  const listHeight = estimateArticleHeight("<dl><dt>Patched</dt><dd>2.0</dd></dl>", 358, 17);

  expect(listHeight).toBe(estimateArticleHeight("<p>Patched</p><p>2.0</p>", 358, 17));
});

test("each line of a code block counts", () => {
  const codeHeight = estimateArticleHeight("<pre>cd /opt\nls</pre>", 358, 17);

  expect(codeHeight).toBe(estimateArticleHeight("<p>cd /opt</p><p>ls</p>", 358, 17));
});

test("indentation in the markup adds no height", () => {
  const indentedHeight = estimateArticleHeight(`<p>A\n${" ".repeat(80)}flaw</p>`, 358, 17);

  expect(indentedHeight).toBe(estimateArticleHeight("<p>A flaw</p>", 358, 17));
});

test("text that is too large for the width still has a positive height", () => {
  expect(estimateArticleHeight("<p>A critical flaw</p>", 100, 60)).toBeGreaterThan(0);
});
