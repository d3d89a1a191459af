import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { AlarmBanner, type AlarmBannerVariant } from "@/components/AlarmBanner";
import { getCurrentReason, type OpenAlarm } from "@/domain/alarmLifecycle";
import { ALARM_TITLES, formatTireLocation } from "@/domain/alarmText";
import { formatPressureValue, formatTemperatureValue } from "@/domain/measurements";
import { formatHotTireHint } from "@/domain/tireText";
import { useDisplayUnits } from "@/hooks/usePrefs";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { selectPrimaryAlarm } from "./selectPrimaryAlarm";

function getVariant(alarm: OpenAlarm): AlarmBannerVariant {
  if (!getCurrentReason(alarm)) return "backInRange";
  return alarm.record.ackAt ? "acknowledged" : "active";
}

export function DriverAlarmBanner(): ReactNode {
  const { announcer, monitoring } = useDriverServices();
  const navigation = useDriverNavigation();
  const { pressureUnit, tempUnit } = useDisplayUnits();
  const alarms = useStoreValue(monitoring.alarms.store, (state) => state.alarms);
  const alarm = selectPrimaryAlarm(alarms);
  if (!alarm) return null;

  const { record, reading, tire } = alarm;
  const currentReason = getCurrentReason(alarm);
  const reason = currentReason ?? record.reason;
  const measurement =
    reason === "temp"
      ? { value: formatTemperatureValue(reading.tempC, tempUnit), unit: `°${tempUnit}` }
      : { value: formatPressureValue(reading.kpa, pressureUnit), unit: pressureUnit };
  return (
    <AlarmBanner
      {...measurement}
      variant={getVariant(alarm)}
      title={ALARM_TITLES[reason]}
      location={formatTireLocation(tire)}
      hint={currentReason === "high" ? formatHotTireHint(reading, tempUnit) : undefined}
      moreCount={alarms.length - 1}
      onPress={() =>
        navigation.navigate("TireDetail", { vehicleId: tire.vehicleId, position: tire.position })
      }
      onAcknowledge={record.ackAt ? undefined : () => announcer.acknowledgeAnnouncedAlarms()}
    />
  );
}
