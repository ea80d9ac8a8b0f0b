import type { ArticleRow } from "./models/article-row";
import type { CveRow } from "./models/cve-row";
import { shorten } from "./shorten";

const MAX_TEXT_LENGTH = 160;
const MAX_LIST_LENGTH = 5;

const KERNEL_PREAMBLE = /^In the Linux kernel, the following vulnerability has been resolved: /;
/** GitHub's advisories define the product first: "Acme is a web server. Prior to 2.1, …". */
const PRODUCT_DEFINITION =
  /^(\S+(?: \S+){0,3}?) is (?:(?!\. |vulnerab|affected).){1,200}\. (?=(?:Prior to|Before|From|Starting|In versions?|Versions?) )/;

/** Keeps the start of the summary and of the tags, companies and CVE ids. */
export function truncateArticleRow(row: ArticleRow): ArticleRow {
  return {
    ...row,
    summary: shorten(row.summary, MAX_TEXT_LENGTH),
    tags: row.tags.slice(0, MAX_LIST_LENGTH),
    companies: row.companies.slice(0, MAX_LIST_LENGTH),
    cveIds: row.cveIds.slice(0, MAX_LIST_LENGTH),
  };
}

export function truncateCveRow(row: CveRow): CveRow {
  return { ...row, description: shorten(stripPreamble(row.description), MAX_TEXT_LENGTH) };
}

/** Puts a description on one line and cuts a standard opening to the product's name. */
export function stripPreamble(description: string): string {
  return description
    .replace(/\s+/g, " ")
    .replace(KERNEL_PREAMBLE, "Linux kernel: ")
    .replace(PRODUCT_DEFINITION, "$1: ");
}
