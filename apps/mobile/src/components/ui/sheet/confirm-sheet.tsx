import type { ReactNode } from "react";
import type { Action } from "@/hooks/use-action";
import { Button } from "../button";
import { Text } from "../text";
import { InlineError } from "../text-field";
import { Sheet, type SheetControl } from "./sheet";

interface ConfirmSheetProps extends SheetControl {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): void;
  /** How the confirmed work is going. */
  action?: Action;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  action,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text>{text}</Text>
      <InlineError message={action?.failure?.message} />
      <Button label={confirmLabel} look="danger" busy={action?.busy} onPress={onConfirm} />
      <Button label="Cancel" look="plain" onPress={sheet.onClose} />
    </Sheet>
  );
}
