import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import { NvdRow } from "./nvd-row";

const ISSUER = "psirt@acme.example";
const NVD = "nvd@nist.gov";
const CISA = "134c704f-9b21-4f2e-91b3-4a467353bcc0";

function read(fields) {
  const cve = {
    id: "CVE-2027-90001",
    sourceIdentifier: ISSUER,
    published: "2027-01-07T01:16:00.000",
    lastModified: "2027-01-07T01:16:00.000",
    descriptions: [],
    ...fields,
  };
  return NvdRow.parse({ cve }).facts.nvd;
}

const listing = (...affectedData) => ({ affected: [{ source: ISSUER, affectedData }] });
const cpe = (name, fields) => ({
  vulnerable: true,
  criteria: `cpe:2.3:a:${name}:*:*:*:*:*:*:*:*`,
  ...fields,
});
const analysis = (...cpeMatch) => ({ configurations: [{ nodes: [{ cpeMatch }] }] });

test("a time without a zone is UTC wherever the server runs", () => {
  vi.stubEnv("TZ", "Asia/Tokyo");
  const { publishedAt } = read({});
  vi.unstubAllEnvs();
  expect(publishedAt).toBe("2027-01-07T01:16:00.000Z");
});

test("the English description is kept as the text that it is", () => {
  const descriptions = [
    { lang: "es", value: "Un fallo" },
    { lang: "en", value: " A <script> tag & more. " },
  ];
  expect(read({ descriptions }).description).toBe("A <script> tag & more.");
});

test("references are a few distinct web links, with the vendor's advisory first", () => {
  const advisory = { url: "https://acme.example/advisory", tags: ["Vendor Advisory"] };
  const others = range(30).map((n) => ({ url: `https://lists.example/${n}` }));
  const { references } = read({
    references: [{ url: "javascript:alert(1)" }, ...others, advisory, advisory],
  });
  expect(references).toMatchObject([advisory, ...others.slice(0, 7)]);
});

describe("the score", () => {
  const by = (source, baseScore) => ({ source, type: "Primary", cvssData: { baseScore } });

  test.each([
    [
      "NVD's beats the issuer's",
      { cvssMetricV31: [by(ISSUER, 9.9), by(NVD, 7.5)] },
      [7.5, "3.1", "NVD"],
    ],
    [
      "the issuer's beats others'",
      { cvssMetricV31: [by(CISA, 5), by(ISSUER, 6)] },
      [6, "3.1", "Acme"],
    ],
    [
      "3.1 beats 4.0",
      { cvssMetricV40: [by(NVD, 9.3)], cvssMetricV31: [by(CISA, 8)] },
      [8, "3.1", "CISA"],
    ],
    [
      "4.0 beats 3.0",
      { cvssMetricV30: [by(NVD, 3)], cvssMetricV40: [by(ISSUER, 4)] },
      [4, "4.0", "Acme"],
    ],
    [
      "0.0 loses to any other",
      { cvssMetricV31: [by(NVD, 0)], cvssMetricV2: [by(NVD, 2)] },
      [2, "2.0", "NVD"],
    ],
    [
      "a decision tree is no score",
      { ssvcV203: [{ source: CISA, ssvcData: {} }] },
      [null, null, null],
    ],
    [
      "a UUID is never shown",
      { cvssMetricV31: [by("00000000-1111-4222-8333-444444444444", 5)] },
      [5, "3.1", "a third party"],
    ],
    [
      "a country's domain is no name",
      { cvssMetricV31: [by("psirt@mail.globex.co.jp", 5)] },
      [5, "3.1", "Globex"],
    ],
  ])("%s", (_, metrics, expected) => {
    const { cvssScore, cvssVersion, scoredBy } = read({ metrics });
    expect([cvssScore, cvssVersion, scoredBy]).toEqual(expected);
  });
});

describe("names", () => {
  test.each([
    ["Fortinet, Inc.", "Fortinet"],
    [" fortinet ", "Fortinet"],
    ["Fortinet Inc", "Fortinet"],
    ["palo_alto_networks", "Palo Alto Networks"],
    ["acme_widget_works", "Acme Widget Works"],
    ["go-acme", "go-acme"],
    ["n/a", null],
    ["[UNKNOWN]", null],
    ["-", null],
  ])("the issuer's vendor %j reads %j", (vendor, expected) => {
    expect(read(listing({ vendor, product: "Router" }))).toMatchObject({
      vendor: expected,
      product: "Router",
    });
  });

  test.each([
    ["paloaltonetworks:pan-os", "", "Palo Alto Networks", "PAN-OS"],
    ["acme:rt-100_firmware", "", "Acme", "RT-100 Firmware"],
    ["acmelabs:netgate_server", "A flaw in Acme Labs NetGate.", "Acme Labs", "NetGate Server"],
    [String.raw`acme:text\:\:parser`, "", "Acme", "Text::parser"],
  ])("the CPE %s reads as people write it", (name, value, vendor, product) => {
    const descriptions = [{ lang: "en", value }];
    expect(read({ ...analysis(cpe(name)), descriptions })).toMatchObject({ vendor, product });
  });

  test("where the issuer names no vendor, NVD's vulnerable products are listed", () => {
    const facts = read({
      ...listing({ vendor: "n/a", product: "n/a" }),
      ...analysis(
        cpe("globex:board", { vulnerable: false }),
        cpe("acme:router"),
        cpe("acme:switch"),
      ),
    });
    expect(facts).toMatchObject({
      vendor: "Acme",
      affected: [{ product: "Router" }, { product: "Switch" }],
      names: ["Acme", "Router", "Switch"],
    });
  });

  test("a package stands in for a product", () => {
    expect(read(listing({ packageName: "left-trim" }))).toMatchObject({
      vendor: null,
      product: "left-trim",
    });
  });

  test("a product that the issuer found sound is neither shown nor matched", () => {
    const sound = { vendor: "Acme", product: "Cloud", defaultStatus: "unaffected" };
    const facts = read(listing(sound, { vendor: "Acme", product: "Router" }));
    expect(facts).toMatchObject({ product: "Router", affectedCount: 1, names: ["Acme", "Router"] });
  });

  test("so is one that a distributor found sound", () => {
    const sound = { vendor: "Globex", product: "Distro", defaultStatus: "unaffected" };
    const { affected } = listing({ vendor: "Acme", product: "Router" });
    const facts = read({
      affected: [...affected, { source: "psirt@globex.example", affectedData: [sound] }],
    });
    expect(facts).toMatchObject({ affectedCount: 1, names: ["Acme", "Router"] });
  });
});

describe("versions", () => {
  const hit = (version, fields) => ({ version, status: "affected", ...fields });
  const clear = (version, fields) => ({ version, status: "unaffected", ...fields });

  test.each([
    [[hit("7.0", { lessThan: "7.4.3" })], ["7.0 to before 7.4.3"], ["7.4.3"]],
    [[hit("0", { lessThan: "5.2" }), clear("6.0")], ["before 5.2"], ["5.2"]],
    [[hit("151.1", { lessThan: "151.1" })], ["before 151.1"], ["151.1"]],
    [[hit("4", { lessThanOrEqual: "5.0.3" })], ["4 to 5.0.3"], []],
    [
      [hit(">= 1.8, < 1.9.7"), hit("<= 0.4"), hit("= 2.0")],
      ["1.8 to before 1.9.7", "up to 0.4", "2.0"],
      ["1.9.7"],
    ],
    [[hit("All versions prior to 1.7")], ["before 1.7"], ["1.7"]],
    [[hit("0", { lessThan: "2.3, 1.7-h6" })], ["before 2.3, 1.7-h6"], ["2.3", "1.7-h6"]],
    [
      [hit("14.1", { lessThan: "47.48", versionType: "patch" })],
      ["14.1 to before 14.1-47.48"],
      ["14.1-47.48"],
    ],
    [
      [hit("0.2", { lessThan: "*", changes: [{ at: "1.5", status: "unaffected" }] })],
      ["from 0.2"],
      ["1.5"],
    ],
    [[hit("3.4"), clear("3.5")], ["3.4"], ["3.5"]],
    [
      [
        hit("6.19"),
        clear("0", { lessThan: "6.19" }),
        clear("7.0.13", { lessThanOrEqual: "7.0.*" }),
      ],
      ["from 6.19"],
      ["7.0.13"],
    ],
    [[hit("a1".repeat(20), { lessThan: "b2".repeat(20) }), hit("n/a")], [], []],
  ])("%j", (written, versions, fixedIn) => {
    const { affected } = read(listing({ vendor: "Acme", product: "Router", versions: written }));
    expect(affected).toMatchObject([{ versions, fixedIn }]);
  });

  test("NVD's analysis supplies a fix that the issuer left out", () => {
    const { affected } = read({
      ...listing({
        vendor: "Acme Networks",
        product: "Router",
        versions: [hit("0", { lessThanOrEqual: "5.0.5" })],
      }),
      ...analysis(cpe("acme:router", { versionEndExcluding: "5.0.6" })),
    });
    expect(affected).toEqual([
      { vendor: "Acme Networks", product: "Router", versions: ["up to 5.0.5"], fixedIn: ["5.0.6"] },
    ]);
  });
});
