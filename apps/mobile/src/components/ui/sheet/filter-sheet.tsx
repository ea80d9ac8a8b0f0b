import type { PropsWithChildren, ReactNode } from "react";
import { Button } from "../button";
import { Sheet, type SheetControl } from "./sheet";

/** Choices apply as they are made, so the list behind is ready when it closes. */
export function FilterSheet({
  onClear,
  children,
  ...sheet
}: PropsWithChildren<SheetControl & { onClear(): void }>): ReactNode {
  return (
    <Sheet title="Filters" {...sheet}>
      {children}
      <Button label="Show results" onPress={sheet.onClose} />
      <Button label="Clear all" look="plain" onPress={onClear} />
    </Sheet>
  );
}
