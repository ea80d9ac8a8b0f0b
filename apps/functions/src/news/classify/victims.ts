import { isCorroborated, type Mention } from "./names/mentions";
import type { Reading } from "./reading";
import { inOpening, inTitle } from "./text/phrases";

function isVictim(mention: Mention, { incidentIn }: Reading): boolean {
  const { kind, before, after, sure, part } = mention;
  if (before === "credited" || after === "attacks" || after === "devices") return false;
  const admits = after === "admits" && incidentIn.has(part);
  switch (kind) {
    case "organisation":
    case "unknown":
    case "body":
      if (after === "harmed" || after === "event" || admits) return true;
      return (
        sure &&
        (before === "harmed" || (before === "claimed" && inTitle(mention) && incidentIn.has(part)))
      );
    case "product":
    case "observer":
      return inTitle(mention) && (after === "harmed" || after === "event");
    case "platform":
      return admits;
    default:
      return false;
  }
}

/**
 * Those that the wording makes victims: "Acme breached", "attack on a Belgian hospital", "Acme
 * confirms a cyberattack". Failing a named one, whoever speaks of an incident in the headline.
 */
export function statedVictims(reading: Reading): Mention[] {
  const victims = reading.mentions.filter((mention) => isVictim(mention, reading));
  if (
    !reading.incidentIn.has("title") ||
    victims.some((one) => inTitle(one) && isNamed(one) && one.sure && one.sector !== "technology")
  ) {
    return victims;
  }
  const speaks = (one: Mention): boolean => one.after === "says" || one.after === "byline";
  return [
    ...reading.mentions.filter((one) => inTitle(one) && isNamed(one) && speaks(one)),
    ...victims,
  ];
}

function isNamed({ kind }: Mention): boolean {
  return kind === "organisation" || kind === "unknown";
}

/**
 * The victims of what is known to be an incident, the main one first. Where the wording names
 * none, it is the first name that the article opens with.
 */
export function incidentVictims(reading: Reading): Mention[] {
  const stated = statedVictims(reading);
  const bodies = stated.filter(({ kind }) => kind === "body");
  const named = stated.filter(({ kind }) => kind !== "body");
  const sure = named.filter((victim) => victim.sure);
  const unexplained = reading.mentions.filter(
    (one) =>
      isNamed(one) &&
      isCorroborated(one, reading.mentions) &&
      one.before !== "credited" &&
      !["attacks", "byline", "flaw"].includes(one.after ?? ""),
  );
  const evidence = [
    sure.filter(inOpening),
    named.filter(inTitle),
    sure.slice(0, 1),
    unexplained
      .filter(
        (one) =>
          inOpening(one) &&
          (inTitle(one) || one.end > one.start + 1 || one.sector || bodies.length === 0),
      )
      .slice(0, 1),
  ];
  return [...(evidence.find((found) => found.length > 0) ?? []), ...bodies];
}
