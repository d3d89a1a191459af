import { useMemo, useState, type ReactNode } from "react";
import type { AdminScreenProps } from "@/app/navigation/adminRoutes";
import { AlarmList } from "@/app/screens/admin/alarms/AlarmList";
import { EmptyState } from "@/components/EmptyState";
import type { ChoiceOption } from "@/components/Form/choice";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { UnderlineTabs } from "@/components/UnderlineTabs";
import { useUnit } from "@/hooks/useFleet";
import { getUnitNumber } from "@/services/oversight/displayNames";
import { RotationList } from "./RotationList";

type HistoryTab = "alarms" | "rotations";

const TABS: readonly ChoiceOption<HistoryTab>[] = [
  { value: "alarms", label: "Alarms" },
  { value: "rotations", label: "Rotations" },
];

export function VehicleHistoryScreen({
  navigation,
  route,
}: AdminScreenProps<"VehicleHistory">): ReactNode {
  const { vehicleId } = route.params;
  const unitNumber = getUnitNumber(useUnit(vehicleId));
  const alarmFilter = useMemo(() => ({ vehicleId }), [vehicleId]);
  const [tab, setTab] = useState<HistoryTab>("alarms");
  return (
    <Screen
      header={<Header title={`${unitNumber} history`} onBack={() => navigation.goBack()} />}
      isScrollable={false}
      isPadded={false}
    >
      <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
      {tab === "alarms" ? (
        <AlarmList
          filter={alarmFilter}
          emptyState={
            <EmptyState
              illustration="noAlarms"
              title="No alarms"
              message="No driver's phone has reported an alarm on this vehicle."
              action={{
                label: "View rotations",
                variant: "neutral",
                onPress: () => setTab("rotations"),
              }}
            />
          }
        />
      ) : (
        <RotationList
          vehicleId={vehicleId}
          emptyState={
            <EmptyState
              illustration="noHistory"
              title="No rotations"
              message="When a driver records a tire rotation, it appears here."
              action={{ label: "View alarms", variant: "neutral", onPress: () => setTab("alarms") }}
            />
          }
        />
      )}
    </Screen>
  );
}
