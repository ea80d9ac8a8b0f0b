import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon/icon";
import { useAppSelector } from "@/store/hooks";
import { selectIsSaved } from "@/store/slices/saved";

export function SavedMark({ id }: { id: string }): ReactNode {
  if (!useAppSelector((state) => selectIsSaved(state, id))) return null;
  return (
    <View accessible role="img" aria-label="Saved">
      <Icon name="saved" size={16} color="accent" />
    </View>
  );
}
