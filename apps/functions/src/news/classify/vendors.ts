import { isCorroborated, type Mention } from "./names/mentions";
import type { Reading } from "./reading";
import { inOpening, inTitle } from "./text/phrases";

function isKnown({ kind }: Mention): boolean {
  return kind === "organisation" || kind === "product";
}

function isFlawed({ before, after }: Mention): boolean {
  return before === "flaw" || after === "flaw" || after === "fixes" || after === "devices";
}

function onlyReports({ before, after }: Mention): boolean {
  return before === "credited" || after === "says" || after === "byline" || after === "attacks";
}

/** The vendors of what a vulnerability article is about: the best kind of evidence that it has. */
export function flawedVendors({ mentions }: Reading): Mention[] {
  const nicknames = mentions.filter(({ before }) => before === "credited").map(({ name }) => name);
  const subjects = mentions.filter((mention) => !onlyReports(mention));
  const known = subjects.filter(
    (one) => isKnown(one) && (one.sure || isFlawed(one) || one.start === 0),
  );
  const own = subjects.filter(({ kind, name }) => kind === "unknown" && !nicknames.includes(name));
  const sure = own.filter((mention) => mention.sure);
  const platforms = subjects.filter(({ kind }) => kind === "platform");
  const evidence = [
    known.filter(inTitle),
    mentions.filter((mention) => inTitle(mention) && isKnown(mention) && mention.sure),
    sure.filter((mention) => inTitle(mention) && isFlawed(mention)).slice(0, 1),
    platforms.filter(inTitle),
    sure.filter((mention) => inTitle(mention) && isCorroborated(mention, mentions)).slice(0, 1),
    known.filter(isFlawed),
    sure.filter(isFlawed).slice(0, 1),
    known.slice(0, 2),
    own.filter((mention) => inTitle(mention) && mention.after === "fixes"),
    platforms.filter(inOpening),
  ];
  return evidence.find((found) => found.length > 0) ?? [];
}

/** Elsewhere a brand is mostly imitated or abused, so only the plainest wording counts. */
export function affectedVendors({ mentions }: Reading): Mention[] {
  return mentions.filter((mention) => {
    if (!inOpening(mention) || !mention.sure || mention.before === "credited") return false;
    if (mention.after === "devices" && !inTitle(mention)) return false;
    if (isKnown(mention))
      return mention.after === "hijacked" || (isFlawed(mention) && !!mention.after);
    if (mention.kind === "platform") return mention.after === "flaw";
    return (
      mention.kind === "unknown" &&
      inTitle(mention) &&
      (mention.after === "hijacked" || mention.after === "flaw")
    );
  });
}
