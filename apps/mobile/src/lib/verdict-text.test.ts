import { describeVerdict } from "./verdict-text";

const CVE = {
  record: "published",
  rejected: false,
  severity: "high",
  cvssScore: 8.8,
  epss: 0.01,
  fixedVersions: [],
};

test.each([
  [{ exploitedSince: "2027-01-04" }, "Patch now"],
  [{ likelyExploited: true, epss: 0.42 }, "Patch soon"],
  [{ severity: "critical" }, "Patch soon"],
  [{}, "Watch"],
  [{ exploitedSince: "2027-01-04", rejected: true }, "Rejected"],
  [{ record: "missing" }, "Record not published yet"],
])("the verdict for %j is %s", (fields, expectedTitle) => {
  expect(describeVerdict({ ...CVE, ...fields }).title).toBe(expectedTitle);
});

test("the verdict lists at most three fixed versions", () => {
  const { reason } = describeVerdict({
    ...CVE,
    fixedVersions: ["7.4.3", "7.2.9", "7.0.15", "6.4.16"],
  });

  expect(reason).toMatch(/ Fixed in 7\.4\.3, 7\.2\.9, 7\.0\.15 and others\.$/);
});
