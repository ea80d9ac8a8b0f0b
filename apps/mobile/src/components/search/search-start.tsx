import { SEARCH_LENGTH } from "@dawnwatch/shared/limits";
import type { ReactNode } from "react";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Group } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deviceChanged } from "@/store/slices/device";

/** Before there is anything to search for: a hint, and the recent searches. */
export function SearchStart({ onPick }: { onPick(query: string): void }): ReactNode {
  const dispatch = useAppDispatch();
  const recent = useAppSelector((state) => state.device.recentSearches);
  return (
    <Column gap="md">
      <Text color="muted">
        Type at least {SEARCH_LENGTH.min} characters: a company, a product, a word or a CVE id.
      </Text>
      <Group title="Recent searches">
        {recent.map((query) => (
          <ListRow key={query} icon="clock" title={query} onPress={() => onPick(query)} />
        ))}
        {recent.length > 0 && (
          <ListRow
            title="Clear recent searches"
            color="accent"
            onPress={() => dispatch(deviceChanged({ recentSearches: [] }))}
          />
        )}
      </Group>
    </Column>
  );
}
