import { useEffect, useMemo } from "react";
import type { Observer, Unsubscribe } from "@/services/ports/subscription";
import { LiveQuery } from "@/services/runtime/LiveQuery";
import { useServices } from "./useServices";

export type WatchItems<Item> = (limit: number, observer: Observer<Item[]>) => Unsubscribe;

/** Watches the first `limit` items of a backend list. A change of any argument restarts the query. */
export function useListQuery<Item>(
  name: string,
  watchItems: WatchItems<Item>,
  limit: number,
): LiveQuery<Item[]> {
  const services = useServices();
  const query = useMemo(
    () =>
      new LiveQuery<Item[]>(services, {
        name,
        subscribe: (observer) => watchItems(limit, observer),
      }),
    [limit, name, services, watchItems],
  );
  useEffect(() => query.startQuery(), [query]);
  return query;
}
