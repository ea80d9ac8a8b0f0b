import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { goBack } from "@/lib/navigation";

export function LegalScreen({
  title,
  sections,
}: {
  title: string;
  sections: Record<string, string>;
}): ReactNode {
  return (
    <Screen title={title} kind="modal">
      {Object.entries(sections).map(([heading, text]) => (
        <Section key={heading} title={heading}>
          <Text selectable>{text}</Text>
        </Section>
      ))}
      <Button label="Done" look="secondary" onPress={goBack} />
    </Screen>
  );
}
