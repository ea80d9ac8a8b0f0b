import fc from "fast-check";
import { expect, test } from "vitest";
import { cleanHtml, cleanLine, MAX_BODY_BYTES } from "./clean-html";
import { extractTextBlocks } from "./plain-text";
import { summariseHtml } from "./summarise";

const BASE_URL = "https://news.example.test/2027/acme";

test.each([
  ["Acme&#8217;s &quot;fix&quot; &amp;amp; more", 'Acme’s "fix" & more'],
  ["I&&#x23&#x3b;x26&#x3b;&#x23&#x3b;39&#x3b;ve seen 8&#xc2;&#xa0;of them", "I've seen 8 of them"],
  ["<b>AT&T</b> <em>hit</em><script>alert(1)</script>", "AT&T hit"],
  ["XSS through <svg> in versions < 2.0", "XSS through <svg> in versions < 2.0"],
  ["A &lt;b&gt;bold&lt;/b&gt; claim", "A <b>bold</b> claim"],
  ["&lt;p&gt;Escaped twice&lt;/p&gt;", "Escaped twice"],
  ["?a=1&copy=2", "?a=1&copy=2"],
  [" Socie\u0301te\u0301\u00a0\n\u202ehit\u0000\ud83d ", "Société hit"],
  ["XSS via <script>x()</script> in Acme", "XSS via <script>x()</script> in Acme"],
  ["SociÃ©tÃ©â€™s â€œfixâ€\u009d in SÃO PAULO", "Société’s “fix” in SÃO PAULO"],
])("cleanLine converts %j", (rawText, expected) => {
  expect(cleanLine(rawText)).toBe(expected);
});

test.each([
  ["Acme was hit. [...]", "Acme was hit."],
  ["Acme was hit. [...]...", "Acme was hit."],
  ["Acme was hit.…", "Acme was hit."],
  ["Acme was hit, and [&#8230;]", "Acme was hit, and…"],
  ["Acme was hit by... Source", "Acme was hit by…"],
  ['<p>Acme was hit by &#8230; <a href="/a">More <span>&#8594;</span></a></p>', "Acme was hit by…"],
  [
    '<p>Acme was hit.</p>\n<p>The post <a href="/a">Acme hit</a> appeared first on <a href="/">Wire</a>.</p>',
    "Acme was hit.",
  ],
  [
    "The post office was hit. Read more. The post Mail stops appeared first on Wire .",
    "The post office was hit.",
  ],
  ['<p><a href="/a.json"><strong>View CSAF</strong></a></p><p>Patch it.</p>', "Patch it."],
  ["Admins should read more", "Admins should read more"],
  ["Acme was hit.\u00a0 [...]", "Acme was hit."],
  ["Acme lost R&amp; [...]", "Acme lost R&…"],
  ["Acme was hit. The post Acme confirms a…", "Acme was hit."],
  ["Key Takeaways Introduction Acme was hit.", "Acme was hit."],
  ["By: First Author & Second Author Acme was hit.", "Acme was hit."],
  ["<h4>Ouch</h4><p><strong>Exclusive</strong> Acme was hit.…</p>", "Ouch Acme was hit."],
  ["Summary of the Acme attack", "Summary of the Acme attack"],
  ["<h2>Summary</h2><p>Acme was hit.</p>", "Summary Acme was hit."],
])("cleanHtml removes only the boilerplate of %j", (rawText, expected) => {
  expect(extractTextBlocks(cleanHtml(rawText, BASE_URL)).join(" ")).toBe(expected);
});

test.each([
  ["<p>Acme&amp;#8217;s R&amp;amp;D</p>", "<p>Acme’s R&amp;D</p>"],
  ["<p>I&&#x23&#x3b;x26&#x3b;&#x23&#x3b;39&#x3b;ve</p>", "<p>I've</p>"],
  ["<p>&amp;lt;script&amp;gt;</p>", "<p>&lt;script&gt;</p>"],
])("cleanHtml decodes the nested entities of %j", (rawText, expected) => {
  expect(cleanHtml(rawText, BASE_URL)).toBe(expected);
});

test("cleanHtml keeps only allow-listed tags and http(s) links", () => {
  const rawText = `<h1 style="background:url(//t.example.test)">Fix</h1><img src="//t.example.test/p.gif"><iframe src="/x">No frames</iframe><p onclick="x()"><a href="../patch?a=1&amp;b=2" ping="/t">Patch</a> <a href="java&#9;script:x()">now</a></p><pre>&amp;lt;</pre>`;
  expect(cleanHtml(rawText, BASE_URL)).toBe(
    '<h2>Fix</h2><p><a href="https://news.example.test/patch?a=1&amp;b=2">Patch</a> now</p><pre>&amp;lt;</pre>',
  );
});

test.each([
  ["paragraphs", "<p>Ünïcödé & more text.</p>".repeat(50_000)],
  ["relative links", '<a href="x">y</a>'.repeat(20_000)],
  ["ampersands", "&".repeat(500_000)],
])("a huge body of %s is truncated to the limit, with a notice", (_, rawText) => {
  const body = cleanHtml(rawText, BASE_URL);
  expect(Buffer.byteLength(body)).toBeLessThanOrEqual(MAX_BODY_BYTES);
  expect(body.length).toBeGreaterThan(MAX_BODY_BYTES / 3);
  expect(body.slice(-60)).toContain("Continued at the original source");
});

// prettier-ignore
const tagName = fc.constantFrom(
  "a", "A", "p", "td", "pre", "code", "script", "style", "img", "svg", "math", "iframe", "object",
  "embed", "form", "input", "meta", "link", "base", "xmp", "noscript", "textarea", "title", "video",
);
// prettier-ignore
const attribute = fc.tuple(
  fc.constantFrom("href", "src", "srcset", "style", "onerror", "ping", "colspan", "xlink:href"),
  fc.constantFrom('"', "'", ""),
  fc.constantFrom(
    "javascript:x()", " JaVa\tScript:x()", "&#106;avascript:x()", "data:text/html,x", "intent://x",
    "//t.example.test", "https://t.example.test/\"onclick=x()", "&quot;&gt;&lt;script&gt;", "1… x",
    "The post x appeared first on y", "View CSAF",
  ),
).map(([name, quote, value]) => ` ${name}=${quote}${value}${quote}`);
// prettier-ignore
const fragment = fc.oneof(
  fc.tuple(tagName, fc.array(attribute, { maxLength: 2 })).map(([tag, attributes]) => `<${tag}${attributes.join("")}>`),
  tagName.map((tag) => `</${tag}>`),
  fc.constantFrom(
    "<", ">", '"', "<!--", "-->", "<![CDATA[", "]]>", "&lt;script&gt;", "&amp;lt;img src=x&amp;gt;",
    "<\u0000script>", "<\u200bimg src=x>", "The post ", " appeared first on ", "[…]", "text",
    "(c) SANS Internet Storm Center.", "&#x3b;", "&amp;#60;", "&amp;#62", "Â", "â€", "\u0338", "&nbsp;",
    "Summary A", "Read more", "Blog moderation policy.", "\n\n", "Acme was hit. ".repeat(25),
  ),
);
const INERT_TAG = /<\/?(?:a|p|td|pre|code)>|<a href="https?:\/\/[^"<>]*">|<td(?: colspan="\d+")>/g;

test("for any input, every angle bracket in a body or summary belongs to an inert tag", () => {
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 25, size: "max" }), (fragments) => {
      const bodyHtml = cleanHtml(fragments.join(""), BASE_URL);
      for (const html of [bodyHtml, summariseHtml(bodyHtml).html])
        expect(html.replace(INERT_TAG, "")).not.toMatch(/[<>]/);
    }),
    { numRuns: 3000 },
  );
});
