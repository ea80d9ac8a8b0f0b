import { z } from "zod";
import type { CveChange, NvdFacts } from "../facts";
import { chooseReferences } from "../references";
import { chooseCvss } from "./cvss";
import { parseDescription } from "./description";
import { parseProducts } from "./products";
import { NvdRecord } from "./record-shape";

/** One element of an NVD response's `vulnerabilities`. */
export const NvdRow = z
  .object({ cve: NvdRecord })
  .transform(({ cve }): CveChange => ({ id: cve.id, facts: { nvd: toNvdFacts(cve) } }));

function toNvdFacts(record: NvdRecord): NvdFacts {
  const description = parseDescription(record);
  return {
    description,
    publishedAt: record.published,
    modifiedAt: record.lastModified,
    rejected: record.vulnStatus?.trim().toLowerCase() === "rejected",
    hasIssuerProducts: record.affected.length > 0,
    references: chooseReferences(record.references),
    ...chooseCvss(record),
    ...parseProducts(record, description),
  };
}
