import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "./list-row";
import { SwitchMark } from "./switch-mark";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "detail" | "disabled"> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, for thumbs and screen readers alike. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={<SwitchMark on={on} />}
    />
  );
}
