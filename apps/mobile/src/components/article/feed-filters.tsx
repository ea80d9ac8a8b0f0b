import { formatShortDay } from "@dawnwatch/shared/format";
import type { ArticleFilters } from "@dawnwatch/shared/models/article-row";
import { SEVERITY_LABELS } from "@dawnwatch/shared/severity";
import { CATEGORY_LABELS, SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import type { ReactNode } from "react";
import { SeverityFilter } from "@/components/item/severity-filter";
import { Chip, ChipChoices, ChipRow } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { FilterSheet } from "@/components/ui/sheet/filter-sheet";
import type { SheetControl } from "@/components/ui/sheet/sheet";

interface FeedFiltersProps {
  filters: ArticleFilters;
  onChange(filters: ArticleFilters): void;
}

export function FeedFilterSheet({
  filters,
  onChange,
  ...sheet
}: FeedFiltersProps & SheetControl): ReactNode {
  return (
    <FilterSheet {...sheet} onClear={() => onChange({})}>
      <Section title="Category">
        <ChipChoices
          labels={CATEGORY_LABELS}
          selected={filters.categories ?? []}
          onChange={(categories) => onChange({ ...filters, categories })}
        />
      </Section>
      <SeverityFilter filters={filters} onChange={onChange} />
    </FilterSheet>
  );
}

/** Renders a removable chip per active filter. */
export function ActiveFeedFilters({ filters, onChange }: FeedFiltersProps): ReactNode {
  const { categories, severities, sector, incident, from, to } = filters;
  const chip = (label: string, without: ArticleFilters): ReactNode => (
    <Chip
      key={label}
      label={label}
      aria-label={`Remove filter: ${label}`}
      icon="close"
      selected
      onPress={() => onChange({ ...filters, ...without })}
    />
  );
  return (
    <ChipRow>
      {categories?.map((category) =>
        chip(CATEGORY_LABELS[category], {
          categories: categories.filter((other) => other !== category),
        }),
      )}
      {severities?.map((severity) =>
        chip(SEVERITY_LABELS[severity], {
          severities: severities.filter((other) => other !== severity),
        }),
      )}
      {sector && chip(SECTOR_LABELS[sector], { sector: undefined })}
      {incident && chip("Incidents", { incident: undefined })}
      {!!from &&
        !!to &&
        chip(`${formatShortDay(from)} to ${formatShortDay(to)}`, {
          from: undefined,
          to: undefined,
        })}
      <Chip label="Clear filters" onPress={() => onChange({})} />
    </ChipRow>
  );
}
