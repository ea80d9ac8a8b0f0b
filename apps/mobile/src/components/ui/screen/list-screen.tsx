import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { Activity, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/theme";
import type { Pages } from "@/hooks/use-pages";
import type { HeaderProps } from "../header/header-start";
import { Column } from "../layout";
import { NoData } from "../no-data";
import { Skeleton } from "../skeleton";
import { StatusBanner } from "../status-banner";
import { PLATFORM_LIST_PROPS } from "./platform-list-props";
import { ScreenFrame } from "./screen-frame";

interface ListScreenProps<Item> extends HeaderProps {
  /** A paged query or a static array. */
  rows: Pages<Item> | Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  empty: ReactElement;
  /** Rendered in the list header. */
  children?: ReactNode;
}

export function ListScreen<Item>({
  rows,
  getKey,
  renderRow,
  empty,
  children,
  ...header
}: ListScreenProps<Item>): ReactNode {
  const [items, pages] = Array.isArray(rows) ? [rows, undefined] : [rows.data, rows];
  // On the web an unfocused screen has no layout. FlashList would measure 0 and mount every row.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return (
    <Activity mode={isHidden ? "hidden" : "visible"}>
      <ScreenFrame {...header} status={pages}>
        {(scrollProps, largeTitle) => (
          <FlashList
            {...scrollProps}
            {...PLATFORM_LIST_PROPS}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => <View style={styles.bottomGap}>{renderRow(item)}</View>}
            // Otherwise a new sort would scroll to a row that was visible in the previous one.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={pages?.loadMore}
            onEndReachedThreshold={1.5}
            ListHeaderComponent={
              <Column gap="md" style={styles.bottomGap}>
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
    </Activity>
  );
}

const styles = StyleSheet.create({
  bottomGap: { paddingBottom: SPACE.md },
});
