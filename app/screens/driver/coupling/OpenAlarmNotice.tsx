import type { ReactNode } from "react";
import { Notice } from "@/components/Notice";
import { formatCount, formatList } from "@/domain/text";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStoreValue";
import { listSnapshots } from "@/services/monitor/TireStores";

interface OpenAlarmNoticeProps {
  /** The units that stay coupled. */
  retainedVehicleIds?: readonly string[];
}

/** Warns of the open alarms on the units that the driver is about to uncouple, if there are any. */
export function OpenAlarmNotice({ retainedVehicleIds = [] }: OpenAlarmNoticeProps): ReactNode {
  const { units } = useStoreState(useDriverServices().monitoring.tires.store);
  const tires = units
    .flatMap(listSnapshots)
    .filter((tire) => tire.hasOpenAlarm && !retainedVehicleIds.includes(tire.vehicleId));
  if (tires.length === 0) return null;
  const unitNumbers = [...new Set(tires.map((tire) => tire.unitNumber))];
  return (
    <Notice
      variant="warn"
      title={`${formatCount(tires.length, "alarm is", "alarms are")} still open on ${formatList(unitNumbers)}`}
      message={`Your fleet admin will see ${tires.length === 1 ? "it" : "them"} as unresolved.`}
    />
  );
}
