import { Link } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { SF_SYMBOLS } from "@/components/ui/icon/icon-names";
import { Touchable } from "@/components/ui/touchable";
import { useItemActions } from "@/hooks/use-item-actions";
import { getItemPath } from "@/lib/items";
import { useOpenItem, type ItemLinkProps } from "./use-open-item";

/** Adds a context menu with Save and Share. */
export function ItemLink({ children, ...props }: PropsWithChildren<ItemLinkProps>): ReactNode {
  const actions = useItemActions(props.item);
  const pressHandlers = useOpenItem(props);
  return (
    <Link href={getItemPath(props.item)} push asChild>
      <Link.Trigger>
        <Touchable {...pressHandlers}>{children}</Touchable>
      </Link.Trigger>
      <Link.Menu>
        {actions.map(({ icon, label, onPress }) => (
          <Link.MenuAction key={label} icon={SF_SYMBOLS[icon]} onPress={onPress}>
            {label}
          </Link.MenuAction>
        ))}
      </Link.Menu>
    </Link>
  );
}
