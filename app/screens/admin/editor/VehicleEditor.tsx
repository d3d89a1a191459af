import { StackActions, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { ConfirmRequestSheet } from "@/app/screens/admin/shared/ConfirmRequestSheet";
import { useLeavePrompt } from "@/app/screens/admin/shared/useLeavePrompt";
import { showToast } from "@/components/Toast";
import type { Unit, VehicleSettings } from "@/domain/model";
import { useUnit } from "@/hooks/useFleet";
import { useAdminServices } from "@/hooks/useServices";
import { getErrorCode } from "@/services/ports/backendError";
import { DiscardSheet } from "./DiscardSheet";
import { EditorHeader } from "./EditorHeader";
import { VehicleActions } from "./VehicleActions";
import { VehicleForm } from "./VehicleForm";

interface VehicleEditorProps {
  initialSettings: VehicleSettings;
  /** Omitted for a new vehicle. */
  initialUnit?: Unit;
}

/** Connects `VehicleForm` to the services and the navigator. */
export function VehicleEditor({ initialSettings, initialUnit }: VehicleEditorProps): ReactNode {
  const navigation = useAdminNavigation();
  const { vehicles } = useAdminServices();
  // The form edits this version. Only the reload prompt replaces it with a later one.
  const [loadedUnit, setLoadedUnit] = useState(initialUnit);
  const [vehicleId] = useState(() => initialUnit?.vehicle.id ?? vehicles.createVehicleId());
  const latestVehicle = useUnit(vehicleId)?.vehicle;
  const isCoupled = Boolean(latestVehicle?.coupledBy);
  const isDeleted = Boolean(latestVehicle?.deletedAt);
  const [isReloadSheetOpen, setIsReloadSheetOpen] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const leavePrompt = useLeavePrompt(isDirty);

  function closeEditor(action: NavigationAction): void {
    leavePrompt.disablePrompt();
    // The admin may have left while the request was pending.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  async function saveVehicle(settings: VehicleSettings): Promise<void> {
    try {
      if (loadedUnit) {
        await vehicles.updateVehicle(loadedUnit.vehicle, settings);
        showToast(`${settings.unitNumber} saved`);
        closeEditor(StackActions.pop());
      } else {
        await vehicles.createVehicle(vehicleId, settings);
        showToast(`${settings.unitNumber} added`);
        closeEditor(StackActions.replace("TireMap", { vehicleId }));
      }
    } catch (error) {
      if (getErrorCode(error) !== "vehicleChanged") throw error;
      setIsReloadSheetOpen(true);
    }
  }

  async function deleteVehicle(): Promise<void> {
    await vehicles.deleteVehicle(vehicleId);
    closeEditor(StackActions.popToTop());
  }

  return (
    <>
      <VehicleForm
        key={loadedUnit?.vehicle.updatedAt}
        header={<EditorHeader isNewVehicle={!loadedUnit} isDeleted={isDeleted} />}
        initialSettings={loadedUnit?.vehicle ?? initialSettings}
        loadedUnit={loadedUnit}
        isCoupled={isCoupled}
        onSubmit={saveVehicle}
        onDecodeVin={(vin) => vehicles.decodeVin(vin)}
        onDirtyChange={setIsDirty}
      >
        {loadedUnit && (
          <VehicleActions
            unitNumber={loadedUnit.vehicle.unitNumber}
            isCoupled={isCoupled}
            onDuplicate={() =>
              navigation.replace("VehicleEditor", { mode: "duplicate", vehicleId })
            }
            onDelete={deleteVehicle}
          />
        )}
      </VehicleForm>
      {isReloadSheetOpen && (
        <ConfirmRequestSheet
          title="Reload this vehicle?"
          message="Someone else changed it while you were editing, so your changes were not saved. Reloading replaces them with the latest version."
          confirmLabel="Reload"
          successMessage="Vehicle reloaded"
          sendRequest={async () => setLoadedUnit(await vehicles.reloadUnit(vehicleId))}
          onClose={() => setIsReloadSheetOpen(false)}
        />
      )}
      <DiscardSheet
        isOpen={leavePrompt.isOpen}
        onConfirm={leavePrompt.confirmLeave}
        onClose={leavePrompt.closePrompt}
      />
    </>
  );
}
