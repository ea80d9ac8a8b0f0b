import { Link } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Touchable } from "@/components/ui/touchable";
import { getItemPath } from "@/lib/items";
import { useOpenItem, type ItemLinkProps } from "./use-open-item";

export function ItemLink({ children, ...props }: PropsWithChildren<ItemLinkProps>): ReactNode {
  return (
    <Link href={getItemPath(props.item)} push asChild {...useOpenItem(props)}>
      <Touchable>{children}</Touchable>
    </Link>
  );
}
