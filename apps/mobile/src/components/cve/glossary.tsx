import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { Sheet, type SheetControl } from "@/components/ui/sheet/sheet";

const TERMS = {
  CVSS: "How much harm a flaw can do, from 0 to 10: medium from 4, high from 7, critical from 9.",
  EPSS: "The chance that attackers exploit a flaw within 30 days. The percentile ranks it among all flaws.",
  KEV: "The catalog of flaws known to be exploited, kept by the US agency CISA. Patch these first.",
  ENISA: "The EU’s cybersecurity agency lists the flaw as exploited.",
  "Likely exploited": "In neither catalog yet, but its EPSS is high enough to act before it is.",
  "Zero-day": "Attackers were exploiting it by the day that it was published.",
};

export const GLOSSARY_TITLE = "What the terms mean";

export function Glossary(sheet: SheetControl): ReactNode {
  return (
    <Sheet title={GLOSSARY_TITLE} {...sheet}>
      <Group>
        {Object.entries(TERMS).map(([term, meaning]) => (
          <ListRow key={term} title={term} detail={meaning} />
        ))}
      </Group>
      <Button label="Got it" onPress={sheet.onClose} />
    </Sheet>
  );
}
