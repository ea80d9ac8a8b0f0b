import { addArticle } from "./articles";
import { addCves } from "./cves";

const DEFAULT_LABELS = { promo: false, storyId: null, incident: false, sectors: [], tags: [] };

/** A story of its own, with only the labels given. */
export const addStory = (backend, publishedAt, title, labels) =>
  addArticle(backend, {
    title,
    summary: "Investigators described their findings on Monday. Further details should follow.",
    publishedAt,
    ...DEFAULT_LABELS,
    ...labels,
  });

/** An industrial November 2026, then a December of ransomware and gateway flaws. */
export async function addTwoMonths(backend) {
  const ransomware = { category: "ransomware", incident: true, sectors: ["healthcare"] };
  const breach = { category: "breach", incident: true };
  await addStory(backend, "2026-11-01", "Saboteurs probe Tarnbeck pumps", {
    category: "threat",
    tags: ["OT"],
  });
  await addStory(backend, "2026-11-30T23:59:59.999Z", "Ostra left orders exposed", breach);
  const haldenArticle = await addStory(
    backend,
    "2026-12-01",
    "Ransomware halts surgery at Halden clinics",
    {
      ...ransomware,
      summary: "Fourteen wards moved to paper records on Tuesday morning. Recovery may take […]",
      sourceUrl: "https://news.example.test/halden",
    },
  );
  await addStory(backend, "2026-12-02", "Halden down", {
    ...ransomware,
    summary: "",
    sourceName: "Signal Desk",
    storyId: haldenArticle.storyId,
  });
  await addStory(backend, "2026-12-09", "Gang claims files from Pellam Care", ransomware);
  await addStory(backend, "2026-12-31T23:59:59.999Z", "Brightcart loses customer records", breach);
  await addStory(backend, "2026-12-12", "Parliament adopts a reporting law", {
    category: "publication",
    tags: ["Policy"],
  });
  await addStory(backend, "2026-12-13", "Buy our firewall", { ...breach, promo: true });
  await addStory(backend, "2027-01-01", "Quillsoft is broken into", breach);
  const gateway = { vendor: "Norvane", product: "VPN Gateway", published: "2026-10-01" };
  await addCves(backend, [
    { ...gateway, id: "CVE-2026-90001", score: 9.8, kev: "2026-12-04", ransomware: true },
    { ...gateway, id: "CVE-2026-90002", score: 7.2, kev: "2026-12-20" },
    {
      id: "CVE-2026-90003",
      vendor: "Tessel",
      product: "Ledger",
      published: "2026-12-15",
      enisa: "2026-12-15",
    },
    { ...gateway, id: "CVE-2026-90004", kev: "2027-01-02" },
  ]);
  return { haldenArticle };
}
