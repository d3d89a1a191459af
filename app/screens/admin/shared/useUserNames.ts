import { useMemo } from "react";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

/** Returns display names by user ID. It is empty until the server has answered. */
export function useUserNames(): ReadonlyMap<string, string> {
  const users = useStoreValue(useAdminServices().oversight.userQuery.store, ({ value }) => value);
  return useMemo(() => new Map(users?.map((user) => [user.id, user.displayName])), [users]);
}
