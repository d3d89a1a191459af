import { useEffect, useMemo, useState } from "react";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import { LiveQuery, type LiveQueryState } from "@/services/runtime/LiveQuery";
import { useServices } from "./useServices";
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
export function usePagedQuery<Item>(
  name: string,
  watchItems: (limit: number, observer: Observer<Item[]>) => Unsubscribe,
): PagedQuery<Item> {
  const services = useServices();
  const [{ limit, previousItems }, setPage] = useState<{ limit: number; previousItems?: Item[] }>({
    limit: PAGE_SIZE,
  });
  const query = useMemo(
    () =>
      new LiveQuery<Item[]>(services, {
        name,
        subscribe: (observer) => watchItems(limit, observer),
      }),
    [limit, name, services, watchItems],
  );
  useEffect(() => query.startQuery(), [query]);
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
