import { Link } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Touchable } from "@/components/ui/touchable";
import { getItemPath } from "@/lib/items";
import { useOpenItem, type ItemLinkProps } from "./use-open-item";

export function ItemLink({ children, ...props }: PropsWithChildren<ItemLinkProps>): ReactNode {
  // They go on the child: `onPress` on the Link would replace its navigation on the web.
  const pressHandlers = useOpenItem(props);
  return (
    <Link href={getItemPath(props.item)} push asChild>
      <Touchable {...pressHandlers}>{children}</Touchable>
    </Link>
  );
}
