import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { uniq } from "es-toolkit";

const SOURCE_DIRECTORY = "apps/functions/src";
const COLLECTION_IMPORT = /import {[^}]*\bcollection\b[^}]*}/;
/** Matches `collection<Type>("name")`, and captures the name if it is a string literal. */
const COLLECTION_CALL = /\bcollection(?:<[^()]*>)?\(\s*(?:"(\w+)")?/g;

function findCollectionNames(file) {
  const source = readFileSync(join(SOURCE_DIRECTORY, file), "utf8");
  if (!COLLECTION_IMPORT.test(source)) return [];
  return [...source.matchAll(COLLECTION_CALL)].map(([, name]) => {
    if (!name) throw new Error(`${file} passes collection() a name that is not a string literal`);
    return name;
  });
}

/** Read from the server's source, so that a new collection is tested without being listed. */
export const SERVER_COLLECTIONS = uniq(
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith(".ts"))
    .flatMap(findCollectionNames),
);
