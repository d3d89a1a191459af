import type { ReactNode } from "react";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { ListRow } from "@/components/ListRow";
import { formatDateTime } from "@/domain/dateText";
import type { RotationLog } from "@/domain/model";
import { joinDetails } from "@/domain/vehicleText";

interface RotationRowProps extends RowEdges {
  rotation: RotationLog;
  userName: string;
  now: number;
}

export function RotationRow({ rotation, userName, now, ...edges }: RotationRowProps): ReactNode {
  const { fromPosition, toPosition, sensorId, swappedSensorId } = rotation;
  const attribution = joinDetails(userName, formatDateTime(rotation.at, now));
  if (!swappedSensorId) {
    return (
      <ListRow
        icon="arrow-right"
        title={`Moved ${fromPosition} to ${toPosition}`}
        subtitle={`Sensor ${sensorId}\n${attribution}`}
        {...edges}
      />
    );
  }
  return (
    <ListRow
      icon="swap-horizontal"
      title={`Swapped ${fromPosition} and ${toPosition}`}
      subtitle={`Sensors ${sensorId} and ${swappedSensorId}\n${attribution}`}
      {...edges}
    />
  );
}
