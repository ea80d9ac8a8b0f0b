import { Link } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { SF_SYMBOLS } from "@/components/ui/icon/icon-names";
import { Touchable } from "@/components/ui/touchable";
import { useItemActions } from "@/hooks/use-item-actions";
import { getItemPath } from "@/lib/items";
import { useOpenItem, type ItemLinkProps } from "./use-open-item";

/** Adds a context menu with Save and Share. */
export function ItemLink({ children, ...props }: PropsWithChildren<ItemLinkProps>): ReactNode {
  return (
    <Link href={getItemPath(props.item)} push asChild {...useOpenItem(props)}>
      <Link.Trigger>
        <Touchable>{children}</Touchable>
      </Link.Trigger>
      <Link.Menu>
        {useItemActions(props.item).map(({ icon, label, onPress }) => (
          <Link.MenuAction key={label} icon={SF_SYMBOLS[icon]} onPress={onPress}>
            {label}
          </Link.MenuAction>
        ))}
      </Link.Menu>
    </Link>
  );
}
