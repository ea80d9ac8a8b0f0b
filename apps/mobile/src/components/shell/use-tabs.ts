import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";

const TABS = [
  { name: "(today)", href: "/", label: "Today", icon: "today", materialIcon: "wb_twilight" },
  { name: "feed", href: "/feed", label: "Feed", icon: "feed", materialIcon: "newspaper" },
  {
    name: "vulnerabilities",
    href: "/vulnerabilities",
    label: "Vulnerabilities",
    icon: "shield",
    materialIcon: "gpp_maybe",
  },
  { name: "alerts", href: "/alerts", label: "Alerts", icon: "bell", materialIcon: "notifications" },
  {
    name: "reports",
    href: "/reports",
    label: "Reports",
    icon: "report",
    materialIcon: "description",
  },
] as const;

export type Tab = (typeof TABS)[number] & { hidden: boolean };

export function useTabs(): Tab[] {
  const { reports } = useAppSelector(selectEntitlements);
  return TABS.map((tab) => ({ ...tab, hidden: tab.name === "reports" && !reports }));
}
