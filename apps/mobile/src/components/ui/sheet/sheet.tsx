import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Modal } from "react-native";
import { SheetPanel } from "./sheet-panel";

export interface SheetControl {
  open: boolean;
  onClose(): void;
}

/** A panel that rises from the bottom edge. It stays mounted until it has slid away again. */
export function Sheet({
  title,
  open,
  onClose,
  children,
}: PropsWithChildren<SheetControl & { title: string }>): ReactNode {
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);
  if (!mounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <SheetPanel title={title} open={open} onClose={onClose} onGone={() => setMounted(false)}>
        {children}
      </SheetPanel>
    </Modal>
  );
}

export function useSheet(): [sheet: SheetControl, show: () => void] {
  const [open, setOpen] = useState(false);
  return [{ open, onClose: () => setOpen(false) }, () => setOpen(true)];
}
