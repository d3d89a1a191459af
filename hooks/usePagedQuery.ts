import { useState } from "react";
import type { LiveQueryState } from "@/services/runtime/LiveQuery";
import { useListQuery, type WatchItems } from "./useListQuery";
import { useStoreState } from "./useStoreValue";

const PAGE_SIZE = 30;

export interface PagedQuery<Item> extends Omit<LiveQueryState<Item[]>, "value"> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  isLoadingMore: boolean;
  /** Does nothing after the last page. */
  loadNextPage: () => void;
  refreshItems: () => void;
}

/**
 * Watches a newest-first backend list that grows a page at a time. `watchItems` must keep its
 * identity; to show another list, give the component another `key`.
 */
export function usePagedQuery<Item>(name: string, watchItems: WatchItems<Item>): PagedQuery<Item> {
  const [{ limit, previousItems }, setPage] = useState<{ limit: number; previousItems?: Item[] }>({
    limit: PAGE_SIZE,
  });
  const query = useListQuery(name, watchItems, limit);
  const { value, isRefreshing, errorCode } = useStoreState(query.store);

  return {
    items: value ?? previousItems,
    isRefreshing,
    errorCode,
    isLoadingMore: !value && !errorCode && previousItems !== undefined,
    loadNextPage: () => {
      if (value?.length === limit) setPage({ limit: limit + PAGE_SIZE, previousItems: value });
    },
    refreshItems: () => query.refreshQuery(),
  };
}
