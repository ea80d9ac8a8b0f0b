import { useState, type ReactNode } from "react";
import { ListRow } from "./list-row";
import { Group } from "./section";

const ROWS_AT_FIRST = 5;

/** A long `Group`, which shows its first rows until the reader asks for the rest. */
export function FoldedGroup({
  title,
  note,
  children: rows,
}: {
  title: string;
  /** Rendered below the last row, so only while every row is shown. */
  note?: string;
  children: ReactNode[];
}): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && rows.length > ROWS_AT_FIRST + 1;
  return (
    <Group title={title} note={folded ? undefined : note}>
      {folded ? rows.slice(0, ROWS_AT_FIRST) : rows}
      {folded && (
        <ListRow
          title={`Show ${rows.length - ROWS_AT_FIRST} more`}
          color="accent"
          onPress={() => setUnfolded(true)}
        />
      )}
    </Group>
  );
}
