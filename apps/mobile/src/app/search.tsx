import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SearchView } from "@/components/search/search-view";

export default function SearchRoute(): ReactNode {
  const { scope } = useLocalSearchParams<{ scope?: string }>();
  return <SearchView initialScope={scope === "cves" ? "cves" : "articles"} />;
}
