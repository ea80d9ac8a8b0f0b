import { ALERT_VALUE_LENGTH } from "@dawnwatch/shared/limits";
import { SECTOR_LABELS, SECTORS, type AlertType } from "@dawnwatch/shared/vocabulary";
import type { ReactNode } from "react";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { InlineError, TextField } from "@/components/ui/text-field";
import { useCall } from "@/hooks/use-call";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

const FIELDS = {
  company: {
    label: "Company name",
    placeholder: "A supplier, or your own",
    autoCapitalize: "words",
  },
  term: { label: "Word or phrase", placeholder: "Such as supply chain", autoCapitalize: "none" },
} as const;

const DEBOUNCE_MS = 200;

interface AlertValueFieldProps {
  type: AlertType;
  value: string;
  error?: string;
  onChange(value: string): void;
  onSubmit(): void;
}

/** Renders a sector picker, or a text field with suggestions for companies. */
export function AlertValueField({
  type,
  value,
  error,
  onChange,
  onSubmit,
}: AlertValueFieldProps): ReactNode {
  const prefix = useDebouncedValue(value.trim(), DEBOUNCE_MS, "");
  const shouldSuggest =
    type === "company" && prefix.length > 0 && prefix.length <= ALERT_VALUE_LENGTH.max;
  const suggestions =
    useCall("suggestCompanies", { prefix }, shouldSuggest).data?.items.filter(
      (name) => name !== value,
    ) ?? [];

  if (type === "sector") {
    return (
      <Section title="Sector to follow">
        <ChipRow role="radiogroup" aria-label="Sector to follow">
          {SECTORS.map((sector) => (
            <Chip
              key={sector}
              role="radio"
              label={SECTOR_LABELS[sector]}
              selected={sector === value}
              onPress={() => onChange(sector)}
            />
          ))}
        </ChipRow>
        <InlineError message={error} />
      </Section>
    );
  }
  return (
    <Section note="Matches whole words, in any case, in articles and CVEs.">
      <TextField
        {...FIELDS[type]}
        value={value}
        error={error}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {suggestions.length > 0 && (
        <ChipRow role="group" aria-label="Suggestions">
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}
