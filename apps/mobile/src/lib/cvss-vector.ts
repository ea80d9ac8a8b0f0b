/** By metric and value, across CVSS 2, 3 and 4. */
const VECTOR_LABELS: [RegExp, string][] = [
  [/^AV:N$/, "Over the network"],
  [/^AV:A$/, "From the same network"],
  [/^AV:L$/, "Needs local access"],
  [/^AV:P$/, "Needs physical access"],
  [/^(AC:[HM]|AT:P)$/, "Needs special conditions"],
  [/^(PR|Au):N$/, "No sign-in"],
  [/^(PR:L|Au:[SM])$/, "Needs an account"],
  [/^PR:H$/, "Needs admin rights"],
  [/^UI:N$/, "No user action"],
  [/^UI:[RPA]$/, "Needs a user’s action"],
  [/^V?C:[HC]$/, "Exposes data"],
  [/^V?C:[LP]$/, "Exposes some data"],
  [/^V?I:[HC]$/, "Alters data"],
  [/^V?I:[LP]$/, "Alters some data"],
  [/^V?A:[HC]$/, "Stops the service"],
  [/^V?A:[LP]$/, "Slows the service"],
];

export function describeVector(vector: string | null): string[] {
  const metrics = vector?.split("/") ?? [];
  return VECTOR_LABELS.filter(([pattern]) => metrics.some((metric) => pattern.test(metric))).map(
    ([, label]) => label,
  );
}
