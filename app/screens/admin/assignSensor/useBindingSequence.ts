import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { showToast } from "@/components/Toast";
import type { Position, Unit } from "@/domain/model";
import { formatPosition } from "@/domain/positions";
import { findNextUnboundPosition } from "@/domain/walkingOrder";
import { useAdminServices } from "@/hooks/useServices";

interface BindingSequence {
  /** The sensor that the position held when it was loaded, which `bindSensor` replaces. */
  expectedSensorId: string | null;
  /** Confirms the binding of the previous position. */
  successMessage: string | null;
  bindSensor: (sensorId: string) => Promise<void>;
  reloadPosition: () => Promise<void>;
}

/**
 * Binds a sensor at `position`, then moves the screen to the next unbound position. After a
 * replacement or the last position it returns to the Tire Map.
 */
export function useBindingSequence(unit: Unit, position: Position): BindingSequence {
  const navigation = useAdminNavigation();
  const { fleet, vehicles } = useAdminServices();
  const vehicleId = unit.vehicle.id;
  // Following the cache here would silently overwrite a sensor that another admin has just bound.
  const [expectedSensorId, setExpectedSensorId] = useState(unit.sensors[position] ?? null);
  const [successMessage, setSuccessMessage] = useState<string | null>(null);

  async function bindSensor(sensorId: string): Promise<void> {
    await vehicles.changeBinding({ vehicleId, position, expectedSensorId, sensorId });
    const message = `${sensorId} assigned to ${position}`;
    // The admin may have left while the request was pending.
    if (!navigation.isFocused()) return showToast(message);

    const nextPosition = findNextUnboundPosition(fleet.getUnit(vehicleId) ?? unit, position);
    if (expectedSensorId || !nextPosition) {
      showToast(message);
      return navigation.goBack();
    }
    setSuccessMessage(message);
    AccessibilityInfo.announceForAccessibility(`${message}. Next: ${formatPosition(nextPosition)}`);
    navigation.setParams({ position: nextPosition });
  }

  async function reloadPosition(): Promise<void> {
    const { sensors } = await vehicles.reloadUnit(vehicleId);
    setExpectedSensorId(sensors[position] ?? null);
  }

  return { expectedSensorId, successMessage, bindSensor, reloadPosition };
}
