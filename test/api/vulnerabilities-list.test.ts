import { SEVERITIES } from "@dawnwatch/shared/severity";
import { CVE_SORTS } from "@dawnwatch/shared/vocabulary";
import { orderBy } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { startBackend } from "../support/backend";
import { getIds } from "../support/cve-providers";
import { addCve, addCves, createCveIds } from "../support/cves";

const [ID, OTHER_ID, THIRD_ID] = createCveIds(3);

describe("listCves", () => {
  const SEVERITY_BY_SCORE = { 3.9: "low", 4: "medium", 8.9: "high", 9: "critical", 10: "critical" };
  const SORT_KEYS = {
    newest: (spec) => spec.published,
    cvss: (spec) => spec.score ?? -1,
    epss: (spec) => spec.epss ?? -1,
  };

  /** Few distinct values, so that ties and nulls span page boundaries. */
  const arbitrarySpec = fc.record({
    published: fc.constantFrom("2026-12-01T00:00:00Z", "2027-01-06T08:00:00Z"),
    score: fc.constantFrom(undefined, undefined, 0, 3.9, 4, 8.9, 9, 10),
    epss: fc.constantFrom(undefined, undefined, 0, 0.09999, 0.1, 0.42),
    kev: fc.constantFrom(true, false, false),
    enisa: fc.constantFrom(true, false, false),
    rejected: fc.integer({ min: 0, max: 14 }).map((value) => value === 7),
  });
  const arbitraryFlag = fc.constantFrom(true, false, null, undefined);
  const arbitraryFilters = fc.record({
    severities: fc.option(fc.subarray([...SEVERITIES]), { freq: 2 }),
    kev: arbitraryFlag,
    enisa: arbitraryFlag,
    likelyExploited: arbitraryFlag,
  });

  function scanSpecs(specs, { severities, kev, enisa, likelyExploited }, sort) {
    const matching = specs.filter(
      (spec) =>
        !spec.rejected &&
        (!severities?.length || severities.includes(SEVERITY_BY_SCORE[spec.score])) &&
        (!kev || spec.kev) &&
        (!enisa || spec.enisa) &&
        (!likelyExploited || (spec.epss >= 0.1 && !spec.kev && !spec.enisa)),
    );
    return getIds(orderBy(matching, [SORT_KEYS[sort], "id"], ["desc", "desc"]));
  }

  async function listAllIds(backend, user, input) {
    const page = await backend.call("listCves", input, user);
    if (!page.nextCursor) return getIds(page.items);
    const nextInput = { ...input, cursor: page.nextCursor };
    return [...getIds(page.items), ...(await listAllIds(backend, user, nextInput))];
  }

  test("every filter and sort equals a brute-force scan, across pages", async () => {
    const backend = startBackend();
    const user = await backend.addUser();
    const ids = createCveIds(130);
    const specs = fc
      .sample(arbitrarySpec, ids.length)
      .map((spec, index) => ({ ...spec, id: ids[index] }));
    await addCves(backend, specs);
    await fc.assert(
      fc.asyncProperty(arbitraryFilters, fc.constantFrom(...CVE_SORTS), async (filters, sort) => {
        const listedIds = await listAllIds(backend, user, { filters, sort });
        expect(listedIds).toEqual(scanSpecs(specs, filters, sort));
      }),
      { numRuns: 40, examples: CVE_SORTS.map((sort) => [{}, sort]) },
    );
  });

  test("a CVE added between two pages causes no gap or repeat", async () => {
    const backend = startBackend();
    const user = await backend.addUser();
    const ids = createCveIds(35);
    await addCves(
      backend,
      ids.map((id) => ({ id })),
    );
    const firstPage = await backend.call("listCves", {}, user);
    await addCve(backend, { id: "CVE-2027-99999" });
    const remainingIds = await listAllIds(backend, user, { cursor: firstPage.nextCursor });
    expect([...getIds(firstPage.items), ...remainingIds]).toEqual(ids.toReversed());
  });

  test("the cursor of another sort is refused", async () => {
    const backend = startBackend();
    const user = await backend.addUser();
    await addCves(
      backend,
      createCveIds(31).map((id) => ({ id })),
    );
    const { nextCursor } = await backend.call("listCves", { sort: "cvss" }, user);
    await expect(
      backend.call("listCves", { sort: "epss", cursor: nextCursor }, user),
    ).rejects.toMatchObject({ code: "invalid-argument" });
  });

  test("a row has only the start of a long description", async () => {
    const backend = startBackend();
    await addCve(backend, { id: ID, description: "A heap overflow. ".repeat(100) });
    const { items } = await backend.call("listCves", {}, await backend.addUser());
    expect(items[0].description).toMatch(/^A heap overflow\..{100,144}…$/);
  });
});

describe("listNewlyExploited", () => {
  async function listNewlyExploitedIds(specs) {
    const backend = startBackend();
    await addCves(backend, specs);
    return getIds((await backend.call("listNewlyExploited", {}, await backend.addUser())).items);
  }

  test.each([
    [
      "lists both catalogs' additions, latest first",
      [
        { id: ID, kev: "2027-01-05" },
        { id: OTHER_ID, enisa: "2027-01-07" },
        { id: THIRD_ID, kev: "2027-01-02", enisa: "2027-01-02" },
      ],
      [OTHER_ID, ID, THIRD_ID],
    ],
    [
      "covers seven UTC days",
      [
        { id: ID, kev: "2027-01-01" },
        { id: OTHER_ID, kev: "2026-12-31" },
      ],
      [ID],
    ],
    ["includes an old CVE", [{ id: ID, published: "2010-03-01T00:00:00Z", kev: true }], [ID]],
    [
      "includes a CVE that its second catalog added",
      [{ id: ID, enisa: "2026-11-01", kev: true }],
      [ID],
    ],
    ["excludes a CVE in no catalog", [{ id: ID, score: 10, epss: 0.9 }], []],
    ["excludes a rejected CVE", [{ id: ID, kev: true, rejected: true }], []],
  ])("%s", async (_, specs, expectedIds) => {
    expect(await listNewlyExploitedIds(specs)).toEqual(expectedIds);
  });
});
