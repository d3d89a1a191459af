import type { ReactNode } from "react";
import { ListGroup } from "@/components/ListGroup";
import { SkeletonList } from "@/components/SkeletonList";
import { useServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStoreValue";
import type { PermissionName, PermissionReport } from "@/services/ports/permissions";
import { PermissionRow, type PermissionRowState } from "./PermissionRow";

/** The permissions that a Bluetooth scan in the foreground needs. */
export const SCAN_PERMISSION_NAMES = ["bluetooth", "preciseLocation"] as const;

interface PermissionListProps {
  /** In the order in which the user should grant them. */
  names: readonly PermissionName[];
}

function getRowState(
  name: PermissionName,
  { statuses, isLocationEnabled }: PermissionReport,
  isBluetoothOn: boolean | null,
): PermissionRowState {
  const status = statuses[name];
  if (name === "bluetooth" && status === "granted" && isBluetoothOn === false) return "turnedOff";
  // While location services are off, iOS reports the permission as denied and shows no prompt.
  if (name === "preciseLocation" && !isLocationEnabled) return "turnedOff";
  const lacksPrerequisite = name === "backgroundLocation" && statuses.preciseLocation !== "granted";
  return lacksPrerequisite && status === "requestable" ? "needsPreciseLocation" : status;
}

export function PermissionList({ names }: PermissionListProps): ReactNode {
  const { report, isBluetoothOn } = useStoreState(useServices().permissions.store);
  if (!report) {
    return <SkeletonList rowCount={names.length} accessibilityLabel="Checking permissions" />;
  }
  const rows = names.map((name) => ({ name, state: getRowState(name, report, isBluetoothOn) }));
  const nextRow = rows.find(({ state }) => state === "requestable" || state === "turnedOff");
  return (
    <ListGroup>
      {rows.map((row) => (
        <PermissionRow key={row.name} {...row} isNext={row === nextRow} />
      ))}
    </ListGroup>
  );
}
