import { decodeHTML } from "entities";
import fc from "fast-check";
import { expect, test } from "vitest";
import { composeIssue } from "./issue";
import { dailyMail } from "./mails";

const config = {
  appUrl: "https://app.example.test",
  functionsUrl: "https://functions.example.test",
  signingKey: "a key",
};

/** A mail in which everything that comes from outside reads `text`. */
function mailSaying(text, sourceUrl = `https://wire.example.test/${text}`) {
  const item = { order: 1, category: "threat", sourceCount: 3, articleId: "a1", sourceUrl };
  const items = [{ ...item, headline: text, text, takeaway: text, sourceName: text }];
  const edition = { date: "2027-01-07", title: text, readMinutes: 3, lockedCount: 4, items };
  const posts = [{ id: "p1", title: text, sourceName: text }];
  const issue = composeIssue(edition, posts, config.appUrl);
  return dailyMail({ config }, "ana@example.test", edition.date, issue);
}

/** The tags and their attributes' names, without values or text. */
const markupOf = (html) => html.replace(/"[^"]*"/g, "").match(/<[^>]*>/g);

const PIECES = [
  "<script>",
  "</title>",
  "<!--",
  '" onload="',
  "'",
  "<",
  ">",
  "&amp;",
  "\r\nBcc: x",
  "$&",
  "Łódź",
];
const hostile = fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1 });

test("outside text stays text in the HTML, the text part and the subject", async () => {
  const plain = await mailSaying("Plain");
  await fc.assert(
    fc.asyncProperty(hostile, async (text) => {
      const mail = await mailSaying(text);
      expect(markupOf(mail.html)).toEqual(markupOf(plain.html));
      expect(decodeHTML(mail.html)).toBe(decodeHTML(plain.html).replaceAll("Plain", () => text));
      expect(mail.text).toBe(plain.text.replaceAll("Plain", () => text));
      expect(mail.subject).not.toMatch(/[\r\n]/);
    }),
  );
});

test("a source's link is kept only if it is a web address", async () => {
  const { html, text } = await mailSaying("Plain", "javascript:alert(1)");
  expect(html + text).not.toContain("javascript:");
});
