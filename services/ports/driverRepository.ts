import type { Alarm, Coupling, RotationLog } from "@/domain/model";
import type { Observer, Unsubscribe } from "./subscription";

/** One driver's records. Every write is idempotent, because a lost reply causes a retry. */
export interface DriverRepository {
  /**
   * Opens `coupling` and sets `coupledBy` on its vehicles in one transaction. Does nothing if a
   * coupling with that ID exists. The same transaction ends the driver's open coupling, at
   * `coupling.startedAt`, if it has `previousCouplingId` or started earlier than `coupling`.
   * Rejects with "couplingSuperseded" for any other open coupling, "couplingConflict" if another
   * driver holds a vehicle, and "notFound" if a vehicle is deleted or has changed type.
   */
  openCoupling(coupling: Coupling, previousCouplingId: string | null): Promise<void>;
  /** Ends the coupling and releases its vehicles. Does nothing if it is ended or absent. */
  endCoupling(couplingId: string, endedAt: string): Promise<void>;
  /** Creates `coupling`, whose `endedAt` is set, without claims. Does nothing if its ID exists. */
  saveEndedCoupling(coupling: Coupling): Promise<void>;
  /** Reflects every write that has already committed. */
  getOpenCoupling(): Promise<Coupling | null>;
  /** May lag behind the caller's own transactions. */
  watchOpenCouplingId(observer: Observer<string | null>): Unsubscribe;
  /**
   * Creates or replaces `alarm`. Calls commit in order, even after a timeout.
   * Does nothing if the stored record is already cleared or ended.
   */
  saveAlarm(alarm: Alarm): Promise<void>;
  /** Sets `endedAt` on the driver's active alarms on `vehicleIds` raised before `endedAt`. */
  endActiveAlarms(vehicleIds: readonly string[], endedAt: string): Promise<void>;
  /**
   * Rearranges the bindings and creates the log entry. Does nothing if `rotation.id` exists.
   * Rejects with "rotationConflict" if the positions do not hold the expected sensors, and with
   * "permissionDenied" if the driver does not hold the vehicle.
   */
  saveRotation(rotation: RotationLog): Promise<void>;
}
