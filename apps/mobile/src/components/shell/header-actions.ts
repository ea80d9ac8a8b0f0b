import { router } from "expo-router";
import type { HeaderAction } from "@/components/ui/header/header-buttons";

/** How Today's and the Feed's headers begin. */
export const READING_ACTIONS: HeaderAction[] = [
  { icon: "search", label: "Search", onPress: () => router.push("/search") },
  { icon: "save", label: "Saved", onPress: () => router.push("/saved") },
];
