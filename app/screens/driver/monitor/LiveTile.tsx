import { memo, type ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { TireTile } from "@/components/TireTile";
import { TileCaption } from "@/components/TireTile/TileCaption";
import type { AdvisoryType } from "@/domain/advisories/advisory";
import { formatTireLocation } from "@/domain/alarmText";
import { formatPressure, formatPressureValue, formatTemperature } from "@/domain/measurements";
import type { AlarmReason, DisplayUnits } from "@/domain/model";
import type { TireSnapshot } from "@/domain/tires";
import { ADVISORY_TITLES, formatTireStatus } from "@/domain/tireText";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useStoreState } from "@/hooks/useStoreValue";
import type { TireStore } from "@/services/monitor/TireStores";
import { ReadingCaption } from "./ReadingCaption";

const ALARM_FLAGS: Record<AlarmReason, string> = {
  leak: "LEAK",
  low: "LOW",
  temp: "HOT",
  high: "HIGH",
};
const ADVISORY_FLAGS: Record<AdvisoryType, string> = {
  pressureLoss: "LOSING AIR",
  wheelOverTemperature: "HOT WHEEL",
  dualMismatch: "UNEVEN",
  lowBattery: "BATTERY",
};

function getFlag({ state, reason, isWaiting, advisories }: TireSnapshot): string | undefined {
  if (!reason || isWaiting) return undefined;
  if (reason === "noSignal") return "NO SIGNAL";
  if (state === "alarm") return ALARM_FLAGS[reason];
  // A leak matters more than the nearness of a limit, so its advisory flag shows instead.
  return advisories[0]?.type === "pressureLoss" ? undefined : `NEAR ${ALARM_FLAGS[reason]}`;
}

function formatAccessibilityLabel(tire: TireSnapshot, displayUnits: DisplayUnits): string {
  const { reading } = tire;
  const values = reading
    ? [
        formatPressure(reading.kpa, displayUnits.pressureUnit),
        formatTemperature(reading.tempC, displayUnits.tempUnit),
      ]
    : [];
  const advisories = tire.advisories.map(({ type }) => ADVISORY_TITLES[type]);
  return `${formatTireLocation(tire)}: ${[formatTireStatus(tire), ...values, ...advisories].join(", ")}`;
}

export const LiveTile = memo(function LiveTile({ store }: { store: TireStore }): ReactNode {
  const navigation = useDriverNavigation();
  const displayUnits = useDisplayUnits();
  const tire = useStoreState(store);
  const { vehicleId, position, reading } = tire;
  const [advisory] = tire.advisories;
  return (
    <TireTile
      state={tire.state}
      value={reading && formatPressureValue(reading.kpa, displayUnits.pressureUnit)}
      caption={
        reading ? (
          <ReadingCaption reading={reading} tempUnit={displayUnits.tempUnit} />
        ) : (
          <TileCaption>{formatTireStatus(tire)}</TileCaption>
        )
      }
      flag={getFlag(tire)}
      advisoryFlag={advisory && ADVISORY_FLAGS[advisory.type]}
      hasOpenAlarm={tire.hasOpenAlarm}
      accessibilityLabel={formatAccessibilityLabel(tire, displayUnits)}
      onPress={() => navigation.navigate("TireDetail", { vehicleId, position })}
    />
  );
});
