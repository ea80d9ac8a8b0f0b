const CLOSERS = String.raw`["'”’)\]]{0,3}`;
const BREAK = new RegExp(
  // "iOS" and "eBay" open sentences too.
  String.raw`(?<=[.!?…]${CLOSERS}) (?=["'“‘(\[]?(?:[\p{Lu}\d]|[\p{Ll}.]\p{Lu}))`,
  "u",
);
const FULL_STOP = new RegExp(String.raw`(?:(?<!\.)\.|[!?])${CLOSERS}$`);
/** Never the last word of a sentence. */
const LEADS_ON =
  /(?:^|[ (])(?:Mr|Mrs|Ms|Dr|Prof|Sen|Sens|Rep|Reps|Gov|Gen|Lt|Col|Adm|St|Mt|No|vs?|e\.g|i\.e|a\.k\.a|approx|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\.$/;
/** "U.S.", "Inc." or an initial: the last word only if the next one plainly starts a sentence. */
const MAY_LEAD_ON = /(?:^|[ (“"-])(?:(?:\p{L}\.)+|(?:Inc|Corp|Co|Ltd|Jr|Sr|Bros|Dept)\.)$/u;
const PLAIN_START = /^(?:The|This|That|These|Those|It|Its|They|He|She|We|A|An|In|But|However),? /;

export function endsSentence(text: string): boolean {
  const end = text.slice(-12);
  return FULL_STOP.test(end) && !LEADS_ON.test(end);
}

/** The complete sentences of a text. One that a feed cut off is left out. */
export function wholeSentences(text: string): string[] {
  const sentences: string[] = [];
  let previous = "";
  for (const piece of text.trim().replace(/\s+/g, " ").split(BREAK)) {
    const continues =
      LEADS_ON.test(previous) || (MAY_LEAD_ON.test(previous) && !PLAIN_START.test(piece));
    sentences.push(continues ? `${sentences.pop()} ${piece}` : piece);
    previous = piece.slice(-12);
  }
  return sentences.filter(endsSentence);
}

export { shorten } from "../content/shorten";
