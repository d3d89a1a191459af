import type {
  Alarm,
  Coupling,
  Position,
  RotationLog,
  SensorMap,
  User,
  VehicleSettings,
} from "@/domain/model";
import type { Observer, Unsubscribe } from "./subscription";

export interface DecodedVin {
  make: string;
  model: string | null;
  year: number | null;
}

export interface BindingChange {
  vehicleId: string;
  position: Position;
  /** The sensor that the admin saw at `position`. */
  expectedSensorId: string | null;
  /** Null removes the binding. */
  sensorId: string | null;
}

/**
 * An admin's access to one fleet. A write whose result is already stored succeeds without change,
 * so a retry after a lost reply is safe. Any other write to a deleted vehicle is "notFound".
 */
export interface AdminRepository {
  /** Rejects with "duplicateUnitNumber", or "vehicleChanged" if `vehicleId` has other settings. */
  createVehicle(vehicleId: string, settings: VehicleSettings): Promise<void>;
  /**
   * Also releases the sensors at positions that `settings.axles` removes. Rejects with
   * "vehicleChanged", "duplicateUnitNumber", or "vehicleCoupled" if a coupled vehicle would
   * change type or lose a sensor.
   */
  updateVehicle(
    vehicleId: string,
    settings: VehicleSettings,
    expectedUpdatedAt: string,
  ): Promise<void>;
  /** Sets `deletedAt` and releases the bindings and claims. Rejects with "vehicleCoupled". */
  deleteVehicle(vehicleId: string): Promise<void>;
  /**
   * Rejects with "duplicateSensor", or "vehicleChanged" if the position no longer exists or does
   * not hold `expectedSensorId`.
   */
  changeBinding(change: BindingChange): Promise<void>;
  /**
   * Binds up to 24 `sensors` to empty positions, in as few commits as the rules allow. It never
   * overwrites a binding, and rejects as `changeBinding` does with a null `expectedSensorId`.
   */
  addBindings(vehicleId: string, sensors: SensorMap): Promise<void>;
  decodeVin(vin: string): Promise<DecodedVin>;
  watchUsers(observer: Observer<User[]>): Unsubscribe;
  watchOpenCouplings(observer: Observer<Coupling[]>): Unsubscribe;
  /** Calls the `endCoupling` function. */
  releaseCoupling(couplingId: string): Promise<void>;
  /** Calls the `resolveAlarm` function. */
  resolveAlarm(alarmId: string): Promise<void>;
  /** Reads up to `limit` of the fleet's alarms, newest first, continuing after `previousAlarm`. */
  getAlarmPage(previousAlarm: Alarm | null, limit: number): Promise<Alarm[]>;
  /** Delivers the newest `limit` entries by `at`. */
  watchRotations(vehicleId: string, limit: number, observer: Observer<RotationLog[]>): Unsubscribe;
}
