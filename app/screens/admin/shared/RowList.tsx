import type { ReactElement, ReactNode, Ref } from "react";
import { FlatList, StyleSheet, type FlatListProps } from "react-native";
import { getRowEdges, type RowEdges } from "@/components/ListCell/rowEdges";
import { ThemedRefreshControl } from "@/components/ThemedRefreshControl";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { SPACING } from "@/constants/spacing";

interface RowListProps<Item> extends Omit<FlatListProps<Item>, "data" | "renderItem"> {
  items: readonly Item[] | undefined;
  renderRow: (item: Item, edges: RowEdges) => ReactElement;
  isRefreshing?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized group of rows that fills an unpadded, non-scrolling Screen. */
export function RowList<Item>({
  items = [],
  renderRow,
  isRefreshing = false,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: RowListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderRow(item, getRowEdges(index, items.length))}
      windowSize={LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        onRefresh ? (
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
        ) : undefined
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
