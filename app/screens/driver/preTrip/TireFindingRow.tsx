import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { formatTireLocation } from "@/domain/alarmText";
import { formatPressure, formatTemperature } from "@/domain/measurements";
import type { DisplayUnits } from "@/domain/model";
import { listTireFindings } from "@/domain/preTrip";
import type { TireSnapshot } from "@/domain/tires";
import { joinDetails } from "@/domain/vehicleText";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useStoreState } from "@/hooks/useStoreValue";
import type { TireStore } from "@/services/monitor/TireStores";

const STATE_ICONS: Record<TireSnapshot["state"], IconName> = {
  alarm: "alert-circle",
  warn: "alert",
  ok: "alert",
  stale: "access-point-off",
  unbound: "help-circle",
};

/** Formats the measurement that is at or near a limit, if there is one. */
function formatMeasurement(
  { reading, reason }: TireSnapshot,
  displayUnits: DisplayUnits,
): string | null {
  if (!reading || !reason || reason === "noSignal") return null;
  if (reason === "temp") return formatTemperature(reading.tempC, displayUnits.tempUnit);
  return formatPressure(reading.kpa, displayUnits.pressureUnit);
}

export function TireFindingRow({ tireStore }: { tireStore: TireStore }): ReactNode {
  const navigation = useDriverNavigation();
  const tire = useStoreState(tireStore);
  const displayUnits = useDisplayUnits();
  const { vehicleId, position } = tire;
  const [mainFinding, ...otherFindings] = listTireFindings(tire);
  return (
    <ListRow
      icon={STATE_ICONS[tire.state]}
      iconTone={tire.hasOpenAlarm ? "alarm" : "warn"}
      title={joinDetails(mainFinding, formatMeasurement(tire, displayUnits))}
      subtitle={formatTireLocation(tire)}
      warning={joinDetails(...otherFindings)}
      hasChevron
      onPress={() => navigation.navigate("TireDetail", { vehicleId, position })}
    />
  );
}
