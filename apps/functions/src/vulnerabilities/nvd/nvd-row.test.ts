import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import { NvdRow } from "./nvd-row";

const ISSUER = "psirt@acme.example";
const NVD = "nvd@nist.gov";
const CISA = "134c704f-9b21-4f2e-91b3-4a467353bcc0";

function parseRecord(fields) {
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

const createAffected = (...affectedData) => ({ affected: [{ source: ISSUER, affectedData }] });
const createCpe = (name, fields) => ({
  vulnerable: true,
  criteria: `cpe:2.3:a:${name}:*:*:*:*:*:*:*:*`,
  ...fields,
});
const createConfigurations = (...cpeMatch) => ({ configurations: [{ nodes: [{ cpeMatch }] }] });

test("a time without a zone is UTC wherever the server runs", () => {
  vi.stubEnv("TZ", "Asia/Tokyo");
  const { publishedAt } = parseRecord({});
  vi.unstubAllEnvs();
  expect(publishedAt).toBe("2027-01-07T01:16:00.000Z");
});

test("the English description is kept as the text that it is", () => {
  const descriptions = [
    { lang: "es", value: "Un fallo" },
    { lang: "en", value: " A <script> tag & more. " },
  ];
  expect(parseRecord({ descriptions }).description).toBe("A <script> tag & more.");
});

test.each([
  [
    "Runs as&nbsp;root in Acme&#039;s Mail &amp; Chat &#8211; Pro.",
    "Runs as\u00a0root in Acme's Mail & Chat – Pro.",
  ],
  ["<p>Set <strong>Mode</strong> to &quot;0&quot;.</p>", 'Set Mode to "0".'],
  [
    "The filter turns &lt; into &amp;lt; in <p> tags.",
    "The filter turns &lt; into &amp;lt; in <p> tags.",
  ],
])("the description %j is stored as %j", (value, expected) => {
  expect(parseRecord({ descriptions: [{ lang: "en", value }] }).description).toBe(expected);
});

test("references are a few distinct web links, with the vendor's advisory first", () => {
  const advisory = { url: "https://acme.example/advisory", tags: ["Vendor Advisory"] };
  const others = range(30).map((index) => ({ url: `https://lists.example/${index}` }));
  const { references } = parseRecord({
    references: [{ url: "javascript:alert(1)" }, ...others, advisory, advisory],
  });
  expect(references).toMatchObject([advisory, ...others.slice(0, 7)]);
});

describe("the score", () => {
  const createMetric = (source, baseScore) => ({
    source,
    type: "Primary",
    cvssData: { baseScore },
  });

  test.each([
    [
      "NVD's precedes the issuer's",
      { cvssMetricV31: [createMetric(ISSUER, 9.9), createMetric(NVD, 7.5)] },
      [7.5, "3.1", "NVD"],
    ],
    [
      "the issuer's precedes others'",
      { cvssMetricV31: [createMetric(CISA, 5), createMetric(ISSUER, 6)] },
      [6, "3.1", "Acme"],
    ],
    [
      "3.1 precedes 4.0",
      { cvssMetricV40: [createMetric(NVD, 9.3)], cvssMetricV31: [createMetric(CISA, 8)] },
      [8, "3.1", "CISA"],
    ],
    [
      "4.0 precedes 3.0",
      { cvssMetricV30: [createMetric(NVD, 3)], cvssMetricV40: [createMetric(ISSUER, 4)] },
      [4, "4.0", "Acme"],
    ],
    [
      "0.0 ranks below any other",
      { cvssMetricV31: [createMetric(NVD, 0)], cvssMetricV2: [createMetric(NVD, 2)] },
      [2, "2.0", "NVD"],
    ],
    [
      "a decision tree is no score",
      { ssvcV203: [{ source: CISA, ssvcData: {} }] },
      [null, null, null],
    ],
    [
      "a UUID is never shown",
      { cvssMetricV31: [createMetric("00000000-1111-4222-8333-444444444444", 5)] },
      [5, "3.1", "a third party"],
    ],
    [
      "a country's domain is no name",
      { cvssMetricV31: [createMetric("psirt@mail.globex.co.jp", 5)] },
      [5, "3.1", "Globex"],
    ],
  ])("%s", (_, metrics, expected) => {
    const { cvssScore, cvssVersion, scoredBy } = parseRecord({ metrics });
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
    ["Progress Software Corporation", "Progress"],
    ["Acme K.K.", "Acme"],
    ["Globex &amp; Acme", "Globex & Acme"],
    ["go-acme", "go-acme"],
    ["n/a", null],
    ["[UNKNOWN]", null],
    ["-", null],
  ])("the issuer's vendor %j reads %j", (vendor, expected) => {
    expect(parseRecord(createAffected({ vendor, product: "Router" }))).toMatchObject({
      vendor: expected,
      product: "Router",
    });
  });

  test.each([
    ["paloaltonetworks:pan-os", "", "Palo Alto Networks", "PAN-OS"],
    ["widget_project:widget", "", "Widget", "Widget"],
    ["acme:rt-100_firmware", "", "Acme", "RT-100 Firmware"],
    ["acmelabs:netgate_server", "A flaw in Acme Labs NetGate.", "Acme Labs", "NetGate Server"],
    [String.raw`acme:text\:\:parser`, "", "Acme", "Text::parser"],
  ])("the CPE %s reads as people write it", (name, value, vendor, product) => {
    const descriptions = [{ lang: "en", value }];
    expect(parseRecord({ ...createConfigurations(createCpe(name)), descriptions })).toMatchObject({
      vendor,
      product,
    });
  });

  test("where the issuer names no vendor, NVD's vulnerable products are listed", () => {
    const facts = parseRecord({
      ...createAffected({ vendor: "n/a", product: "n/a" }),
      ...createConfigurations(
        createCpe("globex:board", { vulnerable: false }),
        createCpe("acme:router"),
        createCpe("acme:switch"),
      ),
    });
    expect(facts).toMatchObject({
      vendor: "Acme",
      affected: [{ product: "Router" }, { product: "Switch" }],
      names: ["Acme", "Router", "Switch"],
    });
  });

  test("the package name is the fallback for the product", () => {
    expect(parseRecord(createAffected({ packageName: "left-trim" }))).toMatchObject({
      vendor: null,
      product: "left-trim",
    });
  });

  test("a product that the issuer found unaffected is neither shown nor matched", () => {
    const unaffected = { vendor: "Acme", product: "Cloud", defaultStatus: "unaffected" };
    const facts = parseRecord(createAffected(unaffected, { vendor: "Acme", product: "Router" }));
    expect(facts).toMatchObject({ product: "Router", affectedCount: 1, names: ["Acme", "Router"] });
  });

  test("a product that a distributor found unaffected is neither shown nor matched", () => {
    const unaffected = { vendor: "Globex", product: "Distro", defaultStatus: "unaffected" };
    const { affected } = createAffected({ vendor: "Acme", product: "Router" });
    const facts = parseRecord({
      affected: [...affected, { source: "psirt@globex.example", affectedData: [unaffected] }],
    });
    expect(facts).toMatchObject({ affectedCount: 1, names: ["Acme", "Router"] });
  });
});

describe("versions", () => {
  const markAffected = (version, fields) => ({ version, status: "affected", ...fields });
  const markUnaffected = (version, fields) => ({ version, status: "unaffected", ...fields });

  test.each([
    [[markAffected("7.0", { lessThan: "7.4.3" })], ["7.0 to before 7.4.3"], ["7.4.3"]],
    [[markAffected("0", { lessThan: "5.2" }), markUnaffected("6.0")], ["before 5.2"], ["5.2"]],
    [[markAffected("151.1", { lessThan: "151.1" })], ["before 151.1"], ["151.1"]],
    [[markAffected("4", { lessThanOrEqual: "5.0.3" })], ["4 to 5.0.3"], []],
    [
      [markAffected(">= 1.8, < 1.9.7"), markAffected("<= 0.4"), markAffected("= 2.0")],
      ["1.8 to before 1.9.7", "up to 0.4", "2.0"],
      ["1.9.7"],
    ],
    [[markAffected("All versions prior to 1.7")], ["before 1.7"], ["1.7"]],
    [[markAffected("0", { lessThan: "2.3, 1.7-h6" })], ["before 2.3, 1.7-h6"], ["2.3", "1.7-h6"]],
    [
      [markAffected("14.1", { lessThan: "47.48", versionType: "patch" })],
      ["14.1 to before 14.1-47.48"],
      ["14.1-47.48"],
    ],
    [
      [markAffected("0.2", { lessThan: "*", changes: [{ at: "1.5", status: "unaffected" }] })],
      ["from 0.2"],
      ["1.5"],
    ],
    [[markAffected("3.4"), markUnaffected("3.5")], ["3.4"], ["3.5"]],
    [
      [
        markAffected("6.19"),
        markUnaffected("0", { lessThan: "6.19" }),
        markUnaffected("7.0.13", { lessThanOrEqual: "7.0.*" }),
      ],
      ["from 6.19"],
      ["7.0.13"],
    ],
    [[markAffected("a1".repeat(20), { lessThan: "b2".repeat(20) }), markAffected("n/a")], [], []],
    [[markAffected("0", { lessThan: "fe12ab3" })], [], []],
    [[markAffected("16.0.1", { lessThan: "https://acme.example/releases" })], ["from 16.0.1"], []],
    [
      [markAffected("13.1 FIPS", { lessThan: "37.2", versionType: "patch" })],
      ["13.1 FIPS to before 13.1-37.2 FIPS"],
      ["13.1-37.2 FIPS"],
    ],
    [
      [markAffected("7.3", { lessThan: "7.3.1" }), markUnaffected("7.2", { lessThan: "7.2.*" })],
      ["7.3 to before 7.3.1"],
      ["7.3.1"],
    ],
  ])("%j", (entries, versions, fixedIn) => {
    const { affected } = parseRecord(
      createAffected({ vendor: "Acme", product: "Router", versions: entries }),
    );
    expect(affected).toMatchObject([{ versions, fixedIn }]);
  });

  test("NVD's analysis supplies a fix that the issuer left out", () => {
    const { affected } = parseRecord({
      ...createAffected({
        vendor: "Acme Networks",
        product: "Router",
        versions: [markAffected("0", { lessThanOrEqual: "5.0.5" })],
      }),
      ...createConfigurations(createCpe("acme:router", { versionEndExcluding: "5.0.6" })),
    });
    expect(affected).toEqual([
      { vendor: "Acme Networks", product: "Router", versions: ["up to 5.0.5"], fixedIn: ["5.0.6"] },
    ]);
  });

  const parseRouter = (...versions) =>
    parseRecord(createAffected({ vendor: "Acme", product: "Router", versions })).affected[0];

  test("fixes are sorted newest first", () => {
    const { fixedIn } = parseRouter(
      markAffected("< 9.2"),
      markAffected("< 10.1"),
      markAffected("< 9.10"),
    );
    expect(fixedIn).toEqual(["10.1", "9.10", "9.2"]);
  });

  test("a long enumeration of versions is summarized by its lowest and highest", () => {
    const { versions } = parseRouter(...range(1, 134).map((minor) => markAffected(`9.${minor}`)));
    expect(versions).toEqual(["133 versions from 9.1 to 9.133"]);
  });

  test("the end of an unpatched kernel branch is not a fix", () => {
    const versions = [markAffected("5.19.4", { lessThan: "5.20" })];
    const { affected } = parseRecord(
      createAffected({ vendor: "Linux", product: "Linux", versions }),
    );
    expect(affected[0].fixedIn).toEqual([]);
  });

  test.each([
    ["-", []],
    ["hotfix_3", []],
    ["rc1", ["8.1"]],
  ])(
    "a CPE range before 8.1, with 8.1 update %j affected too, has fixes %j",
    (update, expected) => {
      const { affected } = parseRecord(
        createConfigurations(
          createCpe("acme:router", { versionEndExcluding: "8.1" }),
          createCpe(`acme:router:8.1:${update}`),
        ),
      );
      expect(affected[0].fixedIn).toEqual(expected);
    },
  );

  test.each([
    ["0:2.47-6.el9", ["xml-parser 2.47-6.el9"]],
    ["1785189332", []],
  ])("a distribution's fix %j is shown as %j", (version, expected) => {
    const versions = [markUnaffected(version, { lessThan: "*" })];
    const row = { vendor: "Acme", product: "Distro 9", packageName: "xml-parser", versions };
    expect(parseRecord(createAffected(row)).affected[0].fixedIn).toEqual(expected);
  });
});

test.each([
  [["Transfer MFT"], ["acme:managed_file_transfer"], 1],
  [["RT-100", "RT-200"], ["acme:rt-100_firmware", "acme:rt-200_firmware"], 2],
  [["Page Builder extension"], ["globex:page_builder"], 1],
  [["Codec"], ["globex:browser"], 2],
  [["Mail and Chat"], ["acme:mail", "acme:chat"], 3],
])("the issuer's %j and the CPEs %j are %i products", (products, cpeNames, expectedCount) => {
  const { affectedCount } = parseRecord({
    ...createAffected(...products.map((product) => ({ vendor: "Acme", product }))),
    ...createConfigurations(...cpeNames.map((name) => createCpe(name))),
  });
  expect(affectedCount).toBe(expectedCount);
});
