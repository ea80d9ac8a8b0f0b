import { appPaths } from "@dawnwatch/shared/app-paths";
import { asCveId } from "@dawnwatch/shared/cve-ids";
import { SEARCH_LENGTH } from "@dawnwatch/shared/limits";
import { ENTITLEMENTS } from "@dawnwatch/shared/plans";
import { splitWords } from "@dawnwatch/shared/words";
import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { ItemCard } from "@/components/item/item-card";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { ListScreen } from "@/components/ui/screen/list-screen";
import { Group } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { UpgradeButtons } from "@/components/ui/upgrade-buttons";
import { usePages } from "@/hooks/use-pages";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { searchMade } from "@/store/slices/device";
import { selectEntitlements } from "@/store/slices/session";
import { SearchField } from "./search-field";
import { SearchStart } from "./search-start";

const SCOPE_LABELS = { articles: "Articles", cves: "CVEs" };
const DEBOUNCE_MS = 250;

function describeNoResults(query: string, hasFullFeed: boolean): string {
  if (!hasFullFeed) return `No result has “${query}”. The free plan searches the blog only.`;
  return splitWords(query).length > 1
    ? `No result has every word of “${query}”. Try fewer words.`
    : `No result has “${query}”. Check the spelling, or try another word.`;
}

export function SearchView({
  initialScope,
}: {
  initialScope: keyof typeof SCOPE_LABELS;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { vulnerabilities, fullFeed, searchWindowDays } = useAppSelector(selectEntitlements);
  const online = useAppSelector((state) => state.view.online);
  const [text, setText] = useState("");
  const [scope, setScope] = useState(initialScope);
  const query = useDebouncedValue(text.trim().slice(0, SEARCH_LENGTH.max), DEBOUNCE_MS, "");
  const cveId = vulnerabilities && asCveId(query);

  function renderPlaceholder(): ReactElement | undefined {
    if (scope === "cves" && !vulnerabilities) {
      return (
        <Notice
          icon="lock"
          title="CVE search is part of Premium"
          text="Find any flaw by its vendor, product or id."
        >
          <UpgradeButtons />
        </Notice>
      );
    }
    if (!online)
      return (
        <Notice
          icon="offline"
          title="Search needs a connection"
          text="You’re offline. Today, the Feed and your saved items still open."
        />
      );
    if (splitWords(query).join("").length < SEARCH_LENGTH.min)
      return <SearchStart onPick={setText} />;
  }

  const placeholder = renderPlaceholder();
  const results = usePages("search", { query, scope }, { enabled: !placeholder });
  return (
    <ListScreen
      title="Search"
      rows={placeholder ? [] : results}
      getKey={(item) => item.id}
      renderRow={(item) => <ItemCard item={item} query={query} />}
      empty={
        placeholder ?? (
          <Notice icon="search" title="Nothing found" text={describeNoResults(query, fullFeed)} />
        )
      }
    >
      <SearchField
        placeholder={`Search ${scope === "cves" ? "CVEs" : "articles"}`}
        value={text}
        onChange={setText}
        onSubmit={() =>
          text.trim().length >= SEARCH_LENGTH.min && dispatch(searchMade(text.trim()))
        }
      />
      <SegmentedControl
        label="Search in"
        options={SCOPE_LABELS}
        value={scope}
        onChange={setScope}
      />
      {searchWindowDays < ENTITLEMENTS.professional.searchWindowDays && (
        <Banner
          icon="clock"
          color="accent"
          text="Results limited to last 3 months"
          action={{ label: "Upgrade", onPress: () => router.push("/paywall?plan=professional") }}
        />
      )}
      {!!cveId && (
        <Group>
          <ListRow icon="shield" title={`Open ${cveId}`} href={appPaths.cve(cveId)} />
        </Group>
      )}
    </ListScreen>
  );
}
