import type { ReactNode } from "react";
import { openWebPage } from "@/lib/links";
import { Icon } from "./icon/icon";
import { ListRow, type ListRowProps } from "./list-row";

export function WebLinkRow({ url, ...row }: ListRowProps & { url: string }): ReactNode {
  return (
    <ListRow
      {...row}
      accessibilityHint="Opens a web page"
      trailing={<Icon name="external" size={16} color="muted" />}
      onPress={() => openWebPage(url)}
    />
  );
}
