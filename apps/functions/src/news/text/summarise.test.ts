import { expect, test } from "vitest";
import { summariseHtml } from "./summarise";

const SENTENCES = "Attackers are scanning for the routers. ".repeat(8).trim();

test("a truncated last sentence stays in the text but is removed from the HTML", () => {
  expect(summariseHtml(`<p>${SENTENCES}</p><p>Acme said that…</p>`)).toMatchObject({
    text: `${SENTENCES} Acme said that…`,
    html: `<p>${SENTENCES}</p>`,
  });
});

test.each([
  ["Acme said that the rou", `${SENTENCES} Acme said that the…`],
  ["For", SENTENCES],
])("an unmarked truncation at %j drops the last word", (ending, expected) => {
  expect(summariseHtml(`<p>${SENTENCES} ${ending}</p>`).text).toBe(expected);
});

test.each([
  ["its only sentence is truncated", "<p>Attackers are scanning for the…</p>"],
  ["it is a short subheading", "<p>Attackers scan for routers</p>"],
  ["it ends in a list", `<p>${SENTENCES}</p><ul><li>Acme Router 7</li></ul>`],
  ["it contains a quotation", `<blockquote><p>${SENTENCES} Acme said…</p></blockquote>`],
])("the HTML is unchanged if %s", (_, html) => {
  expect(summariseHtml(html).html).toBe(html);
});
