import { getTheme } from "@/constants/theme";
import { buildArticleHtml } from "./article-html";

const OPTIONS = { theme: getTheme("light"), appUrl: "https://app.example.test", fontSize: 17 };

function buildBody(bodyHtml) {
  return buildArticleHtml(bodyHtml, OPTIONS).match(/<body>(.*)<\/body>/s)[1];
}

test("a CVE id in text becomes a link, with its spelling unchanged", () => {
  expect(buildBody("<p>See cve‑2027‑90001.</p>")).toBe(
    '<p>See <a href="https://app.example.test/cve/CVE-2027-90001">cve‑2027‑90001</a>.</p>',
  );
});

test("a CVE id inside an existing link is not linked again", () => {
  const bodyHtml = '<a href="https://vendor.example.test/CVE-2027-90001"><b>CVE-2027-90001</b></a>';

  expect(buildBody(bodyHtml)).toBe(bodyHtml);
});

test("escaped markup stays escaped", () => {
  const bodyHtml = "<p>&lt;script&gt;alert(1)&lt;/script&gt; costs $1 &amp; $&amp;</p>";

  expect(buildBody(bodyHtml)).toBe(bodyHtml);
});
