import { z } from "zod";
import type { CveChange, NvdFacts } from "../facts";
import { chooseReferences } from "../references";
import { chooseCvss } from "./cvss";
import { readProducts } from "./products";
import { NvdRecord } from "./record-shape";

/** One element of an NVD reply's `vulnerabilities`. */
export const NvdRow = z
  .object({ cve: NvdRecord })
  .transform(({ cve }): CveChange => ({ id: cve.id, facts: { nvd: factsOf(cve) } }));

function factsOf(record: NvdRecord): NvdFacts {
  const { descriptions } = record;
  const english = descriptions.find(({ lang }) => /^en\b/i.test(lang)) ?? descriptions[0];
  const description = english?.value ?? "";
  return {
    description,
    publishedAt: record.published,
    modifiedAt: record.lastModified,
    rejected: record.vulnStatus?.trim().toLowerCase() === "rejected",
    hasIssuerProducts: record.affected.length > 0,
    references: chooseReferences(record.references),
    ...chooseCvss(record),
    ...readProducts(record, description),
  };
}
