import type { ReactNode } from "react";
import { ItemCard } from "@/components/item/item-card";
import { Notice } from "@/components/ui/notice";
import { ListScreen } from "@/components/ui/screen/list-screen";
import { useAppSelector } from "@/store/hooks";

export default function SavedRoute(): ReactNode {
  return (
    <ListScreen
      title="Saved"
      rows={useAppSelector((state) => state.saved.items)}
      getKey={(saved) => saved.itemId}
      renderRow={(saved) => <ItemCard item={saved.row} />}
      empty={
        <Notice
          icon="save"
          title="Nothing saved yet"
          text="Tap the bookmark on an article or a CVE. It stays on this device, and opens offline."
        />
      }
    />
  );
}
