import { expect, test } from "vitest";
import { addArticle } from "../support/articles";
import { startBackend } from "../support/backend";
import { addCve } from "../support/cves";

const ID = "CVE-2027-90001";

async function startWithStory() {
  const backend = startBackend();
  await addCve(backend, { id: ID, vendor: "Norvane", score: 9.8, epss: 0.42 });
  const add = (sourceName, hour, fields) =>
    addArticle(backend, {
      title: `${sourceName} on the flaw ${ID}`,
      sourceName,
      publishedAt: `2027-01-07T0${hour}:00Z`,
      ...fields,
    });
  const blog = await add("Lab Notes", 1, { isBlog: true, bodyHtml: "<p>The whole analysis.</p>" });
  const { storyId } = blog;
  const paid = await add("The Ledger", 2, { storyId });
  const otherBlog = await add("Field Notes", 3, { storyId, isBlog: true });
  const withdrawn = await add("Signal Desk", 4, { storyId, withdrawn: true });
  return { backend, blog, paid, otherBlog, withdrawn, user: await backend.addUser() };
}

test("an article embeds its story's other outlets and its CVEs, as far as the plan allows", async () => {
  const { backend, blog, paid, otherBlog, user } = await startWithStory();
  expect(await backend.call("getArticle", { id: blog.id }, user)).toMatchObject({
    bodyHtml: "<p>The whole analysis.</p>",
    coverage: [{ id: otherBlog.id }, { id: paid.id }],
    cves: [{ id: ID, cvssScore: 9.8 }],
  });
  expect(await backend.call("getArticle", { id: blog.id })).toMatchObject({
    coverage: [{ id: otherBlog.id }],
    cves: [],
  });
  await expect(backend.call("getArticle", { id: paid.id })).rejects.toMatchObject({
    code: "permission-denied",
    details: { leastPlan: "premium" },
  });
});

test("a withdrawn or unknown article is not found", async () => {
  const { backend, withdrawn, user } = await startWithStory();
  for (const id of [withdrawn.id, "unknown"])
    await expect(backend.call("getArticle", { id }, user)).rejects.toMatchObject({
      code: "not-found",
    });
});

test("a CVE lists the articles that cite it, newest first, and says when it is rejected", async () => {
  const { backend, blog, paid, otherBlog, user } = await startWithStory();
  const open = () => backend.call("getCve", { id: " cve‑2027‑90001" }, user);
  expect(await open()).toMatchObject({
    record: "published",
    likelyExploited: true,
    relatedArticles: [{ id: otherBlog.id }, { id: paid.id }, { id: blog.id }],
  });
  backend.advance(1000);
  await addCve(backend, { id: ID, rejected: true });
  expect(await open()).toMatchObject({ rejected: true, likelyExploited: false });
});
