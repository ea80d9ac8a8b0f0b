import type { AlertDraft } from "@dawnwatch/shared/models/alert";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { PushUnavailable } from "@/components/settings/push-unavailable";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Group, Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";

const THRESHOLDS = [
  { severity: null, label: "Everything" },
  { severity: "medium", label: "Medium and up" },
  { severity: "high", label: "High and up" },
  { severity: "critical", label: "Critical only" },
] as const;

export function AlertPushFields({ control }: { control: Control<AlertDraft> }): ReactNode {
  const { field: push } = useController({ control, name: "push" });
  const { field: minSeverity } = useController({ control, name: "minSeverity" });
  return (
    <>
      <Group>
        <SwitchRow
          title="Push notifications"
          detail="Matches are collected either way"
          on={push.value}
          onChange={push.onChange}
        />
      </Group>
      {push.value && (
        <>
          <PushUnavailable />
          <Section title="Push me about" note="Flaws known to be exploited always get through.">
            <ChipRow role="radiogroup" aria-label="Least severity">
              {THRESHOLDS.map(({ severity, label }) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  selected={severity === minSeverity.value}
                  onPress={() => minSeverity.onChange(severity)}
                />
              ))}
            </ChipRow>
          </Section>
        </>
      )}
    </>
  );
}
