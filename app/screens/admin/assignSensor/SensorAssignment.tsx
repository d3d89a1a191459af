import { useState, type ReactNode } from "react";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { ConfirmRequestSheet } from "@/app/screens/admin/shared/ConfirmRequestSheet";
import { OfflineEditStrip } from "@/app/screens/admin/shared/OfflineEditStrip";
import { Header } from "@/components/Header";
import { NoticeStrip } from "@/components/NoticeStrip";
import type { Position, Unit } from "@/domain/model";
import { useAdminServices } from "@/hooks/useServices";
import { AutoLearnSession } from "@/services/autoLearn/AutoLearnSession";
import { getErrorCode } from "@/services/ports/backendError";
import { SensorForm } from "./SensorForm";
import { useBindingSequence } from "./useBindingSequence";

interface SensorAssignmentProps {
  unit: Unit;
  position: Position;
}

/** Connects `SensorForm` to the services. It stays mounted as `position` advances. */
export function SensorAssignment({ unit, position }: SensorAssignmentProps): ReactNode {
  const navigation = useAdminNavigation();
  const services = useAdminServices();
  const [autoLearn] = useState(() => new AutoLearnSession(services));
  const [isReloadSheetOpen, setIsReloadSheetOpen] = useState(false);
  const sequence = useBindingSequence(unit, position);
  const { expectedSensorId, successMessage } = sequence;

  async function bindSensor(sensorId: string): Promise<void> {
    try {
      await sequence.bindSensor(sensorId);
      autoLearn.clearRises();
    } catch (error) {
      setIsReloadSheetOpen(getErrorCode(error) === "vehicleChanged");
      throw error;
    }
  }

  const header = (
    <>
      <Header title={`Assign ${position}`} onBack={() => navigation.goBack()} />
      <OfflineEditStrip />
      {successMessage ? <NoticeStrip variant="success" message={successMessage} /> : null}
      {expectedSensorId ? (
        <NoticeStrip icon="swap-horizontal" message={`Replaces sensor ${expectedSensorId}`} />
      ) : null}
    </>
  );

  return (
    <>
      <SensorForm header={header} position={position} autoLearn={autoLearn} onSubmit={bindSensor} />
      {isReloadSheetOpen && (
        <ConfirmRequestSheet
          title="Reload this tire?"
          message={`Someone else just changed the sensor at ${position}, so yours was not assigned. Reload to see what is there now.`}
          confirmLabel="Reload"
          successMessage="Tire reloaded"
          sendRequest={sequence.reloadPosition}
          onClose={() => setIsReloadSheetOpen(false)}
        />
      )}
    </>
  );
}
