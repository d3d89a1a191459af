import { memo, type ReactNode } from "react";
import { Badge } from "@/components/Badge";
import type { RowEdges } from "@/components/ListCell/rowEdges";
import { ListRow } from "@/components/ListRow";
import { SelectionMark } from "@/components/SelectionMark";
import { SignalBars } from "@/components/SignalBars";
import { formatPressure, formatTemperature } from "@/domain/measurements";
import { joinDetails } from "@/domain/vehicleText";
import { useDisplayUnits } from "@/hooks/usePrefs";
import type { DiscoveredSensor } from "@/services/autoLearn/AutoLearnSession";

interface DiscoveredSensorRowProps extends RowEdges {
  sensor: DiscoveredSensor;
  isSelected: boolean;
  onSelect: (sensorId: string) => void;
}

export const DiscoveredSensorRow = memo(function DiscoveredSensorRow({
  sensor: { sensorId, kpa, tempC, rssi, riseKpa },
  onSelect,
  ...cellProps
}: DiscoveredSensorRowProps): ReactNode {
  const { pressureUnit, tempUnit } = useDisplayUnits();
  const isEmphasized = cellProps.isSelected || riseKpa !== null;
  return (
    <ListRow
      {...cellProps}
      role="radio"
      title={sensorId}
      subtitle={joinDetails(formatPressure(kpa, pressureUnit), formatTemperature(tempC, tempUnit))}
      leading={<SignalBars rssi={rssi} color={isEmphasized ? "brand" : "textSecondary"} />}
      trailing={
        <>
          {riseKpa !== null && (
            <Badge
              tone="ok"
              icon="arrow-up"
              label={`Rose ${formatPressure(riseKpa, pressureUnit)}`}
            />
          )}
          <SelectionMark isSelected={cellProps.isSelected} />
        </>
      }
      onPress={() => onSelect(sensorId)}
    />
  );
});
