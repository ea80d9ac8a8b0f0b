import { decodeHTML } from "entities";
import fc from "fast-check";
import { expect, test } from "vitest";
import { composeIssue } from "./issue";
import { buildDailyMail } from "./mails";

const config = {
  appUrl: "https://app.example.test",
  functionsUrl: "https://functions.example.test",
  signingKey: "test-key",
};

/** Builds a mail in which every provider-supplied text is `text`. */
function buildMail(text, itemFields) {
  const item = {
    order: 1,
    category: "threat",
    sourceCount: 3,
    articleId: "a1",
    sourceUrl: "https://wire.example.test/a1",
    publishedAt: "2027-01-06T12:00:00.000Z",
    headline: text,
    text,
    takeaway: text,
    sourceName: text,
    ...itemFields,
  };
  const edition = {
    date: "2027-01-07",
    title: text,
    readMinutes: 3,
    lockedCount: 4,
    items: [item],
  };
  const posts = [{ id: "p1", title: text, sourceName: text }];
  const issue = composeIssue(edition, posts, config.appUrl);
  return buildDailyMail({ config }, "reader@example.test", issue);
}

/** The tags and attribute names, without attribute values or text. */
const extractTags = (html) => html.replace(/"[^"]*"/g, "").match(/<[^>]*>/g);

const MARKUP = ["<script>", "</title>", "<!--", '" onload="', "'", "<", ">", "&amp;", "$&", "Łódź"];
const markupText = fc.string({ unit: fc.constantFrom(...MARKUP), minLength: 1 });

test("markup in provider text or in a source URL adds no tag or attribute", async () => {
  const expectedTags = extractTags((await buildMail("Plain")).html);
  await fc.assert(
    fc.asyncProperty(markupText, async (text) => {
      const { html } = await buildMail(text, { sourceUrl: `https://wire.example.test/${text}` });
      expect(extractTags(html)).toEqual(expectedTags);
    }),
  );
});

test("markup in provider text is displayed literally in both parts", async () => {
  const plain = await buildMail("Plain");
  await fc.assert(
    fc.asyncProperty(markupText, async (text) => {
      const mail = await buildMail(text);
      expect(decodeHTML(mail.html)).toBe(decodeHTML(plain.html).replaceAll("Plain", () => text));
      expect(mail.text).toBe(plain.text.replaceAll("Plain", () => text));
    }),
  );
});

test.each(["\r\n", "\u2028", "\u0085", "\u0000", " \u202e"])(
  "%j in provider text gives the same subject and parts as a space",
  async (separator) => {
    expect(await buildMail(`Acme${separator}Bcc: x`)).toEqual(await buildMail("Acme Bcc: x"));
  },
);

test("a source URL that is not http or https is omitted", async () => {
  const { html, text } = await buildMail("Plain", { sourceUrl: "javascript:alert(1)" });
  expect(html + text).not.toContain("javascript:");
});

test("a blog post that is already a briefing item is not listed again", async () => {
  const { text } = await buildMail("Plain", { articleId: "p1" });
  expect(text).not.toContain("From the blogs");
});
