import { SEVERITY_LABELS, type Severity } from "@dawnwatch/shared/severity";
import type { ReactNode } from "react";
import { ChipChoices } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";

interface SeverityFilterProps<Filters> {
  filters: Filters;
  onChange(filters: Filters): void;
}

export function SeverityFilter<Filters extends { severities?: Severity[] | null }>({
  filters,
  onChange,
}: SeverityFilterProps<Filters>): ReactNode {
  return (
    <Section title="Severity">
      <ChipChoices
        labels={SEVERITY_LABELS}
        selected={filters.severities ?? []}
        onChange={(severities) => onChange({ ...filters, severities })}
      />
    </Section>
  );
}
