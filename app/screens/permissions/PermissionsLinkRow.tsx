import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { usePermissionProblem } from "./usePermissionProblem";

export function PermissionsLinkRow(): ReactNode {
  const navigation = useDriverNavigation();
  const problem = usePermissionProblem();
  return (
    <ListRow
      title="Permissions"
      subtitle={problem ?? undefined}
      trailing={
        problem ? (
          <Badge label="Review" tone="warn" />
        ) : (
          <Badge label="All allowed" icon="check" tone="ok" />
        )
      }
      hasChevron
      onPress={() => navigation.navigate("Permissions")}
    />
  );
}
