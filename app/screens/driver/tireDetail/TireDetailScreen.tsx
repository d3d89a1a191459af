import type { ReactNode } from "react";
import type { DriverScreenProps } from "@/app/navigation/driverRoutes";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { formatPosition } from "@/domain/positions";
import { useHasOpenAlarm } from "@/hooks/useDriverState";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { ReadingList } from "./ReadingList";

const ROTATE_LABEL = "Rotate this tire";
const ROTATE_ICON = "swap-horizontal-circle-outline";

export function TireDetailScreen({
  navigation,
  route,
}: DriverScreenProps<"TireDetail">): ReactNode {
  const { vehicleId, position } = route.params;
  const { tires } = useDriverServices().monitoring;
  const unit = useStoreValue(tires.store, (state) =>
    state.units.find(({ vehicle }) => vehicle.id === vehicleId),
  );
  const hasAlarmBanner = useHasOpenAlarm();
  const store = unit?.tireStores.get(position);
  const headerProps = { title: formatPosition(position), onBack: () => navigation.goBack() };
  const openRotation = (): void => navigation.navigate("Rotation", { vehicleId, position });

  if (!store || !unit?.sensors[position]) {
    return (
      <Screen header={<Header {...headerProps} />}>
        <EmptyState
          illustration="noSensors"
          title="This tire is not watched"
          message={
            store
              ? "It has no sensor. Ask your fleet admin to assign one, or move one here after a rotation."
              : "It is no longer part of your coupled units."
          }
          action={
            store && {
              label: "Rotate tires",
              variant: "outlined",
              icon: ROTATE_ICON,
              onPress: openRotation,
            }
          }
        />
      </Screen>
    );
  }
  // The alarm banner takes the footer's space, so the action moves to the header.
  const rotateButton = (
    <IconButton icon={ROTATE_ICON} accessibilityLabel={ROTATE_LABEL} onPress={openRotation} />
  );
  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<Header {...headerProps} right={hasAlarmBanner && rotateButton} />}
      footer={
        !hasAlarmBanner && (
          <Button
            label={ROTATE_LABEL}
            variant="outlined"
            icon={ROTATE_ICON}
            onPress={openRotation}
          />
        )
      }
    >
      <ReadingList store={store} />
    </Screen>
  );
}
