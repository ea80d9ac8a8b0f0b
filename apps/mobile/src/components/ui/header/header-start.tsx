import type { ReactNode } from "react";
import { useServices } from "@/contexts/services";
import { goBack } from "@/lib/navigation";
import { Badge } from "../badge";
import { HeaderButtons, type HeaderAction } from "./header-buttons";

export interface HeaderProps {
  title: string;
  /** A tab has no way back, and a modal closes. */
  kind?: "tab" | "page" | "modal";
  /** The content opens with its own heading, in place of the large title. */
  ownHeading?: boolean;
  actions?: HeaderAction[];
}

const WAYS_OUT: Record<"page" | "modal", HeaderAction> = {
  page: { icon: "back", label: "Back", onPress: goBack },
  modal: { icon: "close", label: "Close", onPress: goBack },
};

export function HeaderStart({ kind = "page" }: Pick<HeaderProps, "kind">): ReactNode {
  const { contentNotice } = useServices();
  if (kind !== "tab") return <HeaderButtons actions={[WAYS_OUT[kind]]} />;
  return contentNotice ? <Badge label={contentNotice} /> : null;
}
