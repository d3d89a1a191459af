import type { ReactElement, ReactNode, Ref } from "react";
import { FlatList, RefreshControl, StyleSheet, type FlatListProps } from "react-native";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

/** In screen heights. It bounds the rows that a search keystroke can render. */
const WINDOW_SIZE = 3;

export interface RowEdges {
  isFirst: boolean;
  isLast: boolean;
}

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
  const { colors } = useTheme();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) =>
        renderRow(item, { isFirst: index === 0, isLast: index === items.length - 1 })
      }
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        onRefresh ? (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.brand}
            colors={[colors.brand]}
            progressBackgroundColor={colors.surface}
          />
        ) : undefined
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
