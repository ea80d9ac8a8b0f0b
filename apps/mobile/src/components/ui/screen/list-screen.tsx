import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import type { Pages } from "@/hooks/use-pages";
import type { HeaderProps } from "../header/header-start";
import { Column } from "../layout";
import { NoData } from "../no-data";
import { Skeleton } from "../skeleton";
import { StatusBanner } from "../status-banner";
import { ScreenFrame } from "./screen-frame";

interface ListScreenProps<Item> extends HeaderProps {
  /** Pages from the server, or rows that need no call. */
  rows: Pages<Item> | Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, above its rows. */
  children?: ReactNode;
}

export function ListScreen<Item>({
  rows,
  keyOf,
  renderRow,
  empty,
  children,
  ...header
}: ListScreenProps<Item>): ReactNode {
  const [items, pages] = Array.isArray(rows) ? [rows, undefined] : [rows.data, rows];
  return (
    <ScreenFrame {...header} status={pages}>
      {(scrolling, largeTitle) => (
        <FlashList
          {...scrolling}
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => <View style={styles.spaced}>{renderRow(item)}</View>}
          // A new filter or sort starts at its top, not at whichever row it shares with the last.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={pages?.loadMore}
          onEndReachedThreshold={1.5}
          ListHeaderComponent={
            <Column gap="md" style={styles.spaced}>
              {largeTitle}
              {items && pages && <StatusBanner status={pages} />}
              {children}
            </Column>
          }
          ListEmptyComponent={pages && !items ? <NoData status={pages} /> : empty}
          ListFooterComponent={pages?.loadingMore ? <Skeleton cards={1} /> : null}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACE.md },
});
