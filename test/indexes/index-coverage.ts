import { isEqual, partition, uniq } from "es-toolkit";

// Firestore's rules for serving a query from indexes. `config` has the firestore.indexes.json format.

const DOCUMENT_ID = "__name__";
const ORDERS = { asc: "ASCENDING", desc: "DESCENDING" };
const EQUALITY_OPERATORS = ["==", "in", "array-contains", "array-contains-any"];

/** The indexes that `query` needs and `config` lacks. One with a single field is a field override. */
export function findMissingIndexes(config, query) {
  const { equalityFields, sortFields } = getIndexFields(query);
  const compositeIndexes = config.indexes
    .filter(({ collectionGroup }) => collectionGroup === query.collection)
    .map(({ fields }) => fields);
  const singleFieldIndexes = [...equalityFields, ...sortFields]
    .filter((field) => hasSingleFieldIndex(config, query.collection, field))
    .map((field) => [field]);

  // Firestore merges indexes that start with any of the equality fields and end with the sort fields.
  const usablePrefixes = [...compositeIndexes, ...singleFieldIndexes]
    .filter((fields) => isEqual(fields.slice(fields.length - sortFields.length), sortFields))
    .map((fields) => fields.slice(0, fields.length - sortFields.length))
    .filter((prefix) => prefix.every((field) => includesField(equalityFields, field)));

  const toIndex = (fields) => ({
    collectionGroup: query.collection,
    queryScope: "COLLECTION",
    fields,
  });
  if (equalityFields.length === 0)
    return sortFields.length === 0 || usablePrefixes.length > 0 ? [] : [toIndex(sortFields)];
  return equalityFields
    .filter((field) => !includesField(usablePrefixes.flat(), field))
    .map((field) => toIndex([field, ...sortFields]));
}

export function hasTtlPolicy(config, collection) {
  return findOverride(config, collection, "purgeAt")?.ttl === true;
}

function getIndexFields({ filters, sorts }) {
  const [equalityFilters, rangeFilters] = partition(filters, ({ operator }) =>
    EQUALITY_OPERATORS.includes(operator),
  );
  const equalityFields = equalityFilters.map(({ field, operator }) =>
    operator.startsWith("array-contains")
      ? { fieldPath: field, arrayConfig: "CONTAINS" }
      : { fieldPath: field, order: ORDERS.asc },
  );

  // A range filter adds an implicit sort, in the direction of the last explicit one.
  const implicitSorts = uniq(rangeFilters.map(({ field }) => field))
    .filter((field) => !sorts.some((sort) => sort.field === field))
    .sort()
    .map((field) => ({ field, direction: sorts.at(-1)?.direction ?? "asc" }));
  const sortFields = [...sorts, ...implicitSorts].map(({ field, direction }) => ({
    fieldPath: field,
    order: ORDERS[direction],
  }));

  // Every index ends with the document id, in the direction of its last field.
  const implicitIdOrder = sortFields.at(-2)?.order ?? ORDERS.asc;
  if (isEqual(sortFields.at(-1), { fieldPath: DOCUMENT_ID, order: implicitIdOrder }))
    sortFields.pop();
  return { equalityFields, sortFields };
}

/** A field inherits the override of its map, then the collection's `*`. Without one it is indexed. */
function hasSingleFieldIndex(config, collection, { fieldPath, order, arrayConfig }) {
  if (fieldPath === DOCUMENT_ID) return order === ORDERS.asc;
  const override =
    findOverride(config, collection, fieldPath) ??
    findOverride(config, collection, fieldPath.split(".")[0]) ??
    findOverride(config, collection, "*");
  return (
    !override ||
    override.indexes.some((index) => index.order === order && index.arrayConfig === arrayConfig)
  );
}

function findOverride(config, collection, fieldPath) {
  return config.fieldOverrides.find(
    (override) => override.collectionGroup === collection && override.fieldPath === fieldPath,
  );
}

function includesField(fields, field) {
  return fields.some((candidate) => isEqual(candidate, field));
}
