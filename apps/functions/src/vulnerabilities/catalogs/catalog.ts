import { Day } from "@dawnwatch/shared/models/common";
import { z } from "zod";
import type { Providers } from "../../platform/services";
import type { ParsedRows } from "../provider-rows";

export interface CatalogFile extends ParsedRows {
  /** How many entries the file says it has. */
  statedCount?: number;
  /** In milliseconds. */
  releasedAt?: number;
}

/** A list of exploited CVEs that is published whole. */
export interface Catalog {
  name: "kev" | "euvd";
  /** The field that marks its CVEs. */
  flag: "kev" | "enisaExploited";
  url(providers: Providers): string;
  read(json: string): CatalogFile;
}

/** Also with slashes, as the EU's catalog writes it, or with a time after it. */
export const CatalogDay = z
  .string()
  .trim()
  .overwrite((text) => text.replaceAll("/", "-").replace(/[T ].*/s, ""))
  .pipe(Day);
