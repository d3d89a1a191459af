import { type ReactNode, useState } from "react";
import { shallow } from "zustand/vanilla/shallow";
import type { DriverScreenProps } from "@/app/navigation/driverRoutes";
import { Button } from "@/components/Button";
import { Header } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { listVehicleIds } from "@/domain/couplings";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { OpenAlarmNotice } from "./OpenAlarmNotice";
import { SelectionSummary } from "./SelectionSummary";
import { StepLabel } from "./StepLabel";
import { UnavailableUnitNotice } from "./UnavailableUnitNotice";
import { UnitPicker } from "./UnitPicker";
import { useCoupleUnits } from "./useCoupleUnits";
import { useTrailerSelection } from "./useTrailerSelection";

export function PickTrailersScreen({
  navigation,
  route,
}: DriverScreenProps<"PickTrailers">): ReactNode {
  const { tractorId } = route.params;
  const activeCoupling = useStoreValue(useDriverServices().coupling.store, ({ current }) =>
    current?.status === "rejected" ? undefined : current?.coupling,
  );
  // Fixed at mount, so that the labels do not change while the screen closes after coupling.
  const [isChangingTrailers] = useState(activeCoupling?.tractorId === tractorId);
  const { selection, vehicles, unavailableUnits, toggleTrailer } = useTrailerSelection(tractorId);
  const { coupleUnits, isBusy, errorMessage, clearError } = useCoupleUnits();
  const vehicleIds = listVehicleIds(selection);
  const [unavailableUnit] = unavailableUnits;
  const isUnchanged = activeCoupling && shallow(listVehicleIds(activeCoupling), vehicleIds);

  function editSelection(vehicleId: string): void {
    clearError();
    toggleTrailer(vehicleId);
  }

  function renderNotice(): ReactNode {
    if (unavailableUnit) {
      return (
        <UnavailableUnitNotice
          unit={unavailableUnit}
          tractorId={tractorId}
          onRemoveTrailer={editSelection}
        />
      );
    }
    if (errorMessage) return <Notice variant="error" message={errorMessage} />;
    return <OpenAlarmNotice retainedVehicleIds={vehicleIds} />;
  }

  const header = (
    <Header
      title={isChangingTrailers ? "Change trailers" : "Pick trailers"}
      onBack={() => navigation.goBack()}
      right={!isChangingTrailers && <StepLabel step={2} />}
    />
  );
  const footer = (
    <>
      {renderNotice()}
      <SelectionSummary vehicles={vehicles} isDisabled={isBusy} onRemoveTrailer={editSelection} />
      <Button
        label={isChangingTrailers ? "Save trailers" : "Couple and start monitoring"}
        isBusy={isBusy}
        isDisabled={unavailableUnit !== undefined || (isChangingTrailers && isUnchanged)}
        onPress={() => void coupleUnits(selection)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false} isPadded={false}>
      <UnitPicker
        type="trailer"
        selectedIds={selection.trailerIds}
        isDisabled={isBusy}
        onSelect={editSelection}
      />
    </Screen>
  );
}
