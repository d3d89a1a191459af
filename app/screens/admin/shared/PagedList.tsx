import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { SPACING } from "@/constants/spacing";
import type { WatchItems } from "@/hooks/useListQuery";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useTheme } from "@/hooks/useTheme";
import { RowList } from "./RowList";
import { StaleListStrip } from "./StaleListStrip";

interface PagedListProps<Item> {
  /** What is listed, in lower case: "alarms". */
  subject: string;
  /** Must keep its identity; to show another list, give this component another `key`. */
  watchItems: WatchItems<Item>;
  renderRow: (item: Item, edges: RowEdges) => ReactElement;
  emptyState: ReactElement;
}

/** A live, newest-first list that loads another page as its end approaches. */
export function PagedList<Item extends { id: string }>({
  subject,
  watchItems,
  renderRow,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const { items, errorCode, isLoadingMore, isRefreshing, loadNextPage, refreshItems } =
    usePagedQuery(subject, watchItems);
  return (
    <>
      {items && <StaleListStrip errorCode={errorCode} onRetry={refreshItems} />}
      <RowList
        testID={`${subject} list`}
        items={items}
        renderRow={renderRow}
        isRefreshing={isRefreshing}
        onRefresh={refreshItems}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          items ? (
            emptyState
          ) : (
            <QueryPlaceholder subject={subject} errorCode={errorCode} onRetry={refreshItems} />
          )
        }
        ListFooterComponent={
          isLoadingMore ? (
            <ActivityIndicator
              aria-label={`Loading more ${subject}`}
              color={colors.brand}
              style={styles.spinner}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  spinner: { paddingTop: SPACING.lg },
});
