import { getAlarmStatus } from "@/domain/alarmStatus";
import { listVehicleIds } from "@/domain/couplings";
import type { Alarm, Coupling, RotationLog, SensorMap, Unit, User, Vehicle } from "@/domain/model";
import { BackendError } from "@/services/ports/backendError";
import { Emitter } from "@/services/runtime/Emitter";

/** One fleet's documents in memory, for replay, benchmarks and tests that need no emulator. */
export class FakeServer {
  readonly users = new Map<string, User>();
  readonly units = new Map<string, Unit>();
  readonly couplings = new Map<string, Coupling>();
  readonly alarms = new Map<string, Alarm>();
  readonly rotations = new Map<string, RotationLog>();
  /** Emit after changing a collection directly, so that watchers see the change. */
  readonly changes = new Emitter<void>();
  private syncTimestamp = 0;

  constructor(users: readonly User[], units: readonly Unit[]) {
    for (const user of users) this.users.set(user.id, user);
    for (const unit of units) {
      this.units.set(unit.vehicle.id, unit);
      this.syncTimestamp = Math.max(this.syncTimestamp, unit.vehicle.syncTimestamp);
    }
  }

  updateUser(user: User): void {
    this.users.set(user.id, user);
    this.changes.emit();
  }

  getUnit(vehicleId: string): Unit {
    const unit = this.units.get(vehicleId);
    if (!unit) throw new BackendError("notFound", `Vehicle ${vehicleId} does not exist`);
    return unit;
  }

  getActiveUnit(vehicleId: string): Unit {
    const unit = this.getUnit(vehicleId);
    if (unit.vehicle.deletedAt) {
      throw new BackendError("notFound", `Vehicle ${vehicleId} is deleted`);
    }
    return unit;
  }

  /** Changes settings or bindings, which advances `updatedAt`. */
  editUnit(vehicleId: string, changes: Partial<Vehicle>, sensors?: SensorMap): void {
    const unit = this.getUnit(vehicleId);
    const updatedAt = new Date(Date.parse(unit.vehicle.updatedAt) + 1).toISOString();
    this.saveUnit({
      vehicle: { ...unit.vehicle, ...changes, updatedAt },
      sensors: sensors ?? unit.sensors,
    });
  }

  saveUnit({ vehicle, sensors }: Unit): void {
    this.syncTimestamp += 1;
    this.units.set(vehicle.id, {
      vehicle: { ...vehicle, syncTimestamp: this.syncTimestamp },
      sensors,
    });
    this.changes.emit();
  }

  listOpenCouplings(): Coupling[] {
    return [...this.couplings.values()].filter((coupling) => !coupling.endedAt);
  }

  findOpenCoupling(driverId: string): Coupling | null {
    return this.listOpenCouplings().find((coupling) => coupling.driverId === driverId) ?? null;
  }

  openCoupling(coupling: Coupling): void {
    this.couplings.set(coupling.id, coupling);
    this.setCoupledBy(coupling, coupling.driverId);
  }

  endCoupling(couplingId: string, endedAt: string): void {
    const coupling = this.couplings.get(couplingId);
    if (!coupling || coupling.endedAt) return;
    this.couplings.set(couplingId, { ...coupling, endedAt });
    this.setCoupledBy(coupling, null);
  }

  /** Does what the `endCoupling` function does for an admin. */
  releaseCoupling(couplingId: string, endedAt: string): void {
    const coupling = this.couplings.get(couplingId);
    if (!coupling || coupling.endedAt) return;
    for (const alarm of this.listActiveAlarms(coupling.driverId, listVehicleIds(coupling))) {
      this.saveAlarm({ ...alarm, endedAt });
    }
    this.endCoupling(couplingId, endedAt);
  }

  listActiveAlarms(driverId: string, vehicleIds: readonly string[]): Alarm[] {
    return [...this.alarms.values()].filter(
      (alarm) =>
        alarm.driverId === driverId &&
        vehicleIds.includes(alarm.vehicleId) &&
        getAlarmStatus(alarm) === "active",
    );
  }

  saveAlarm(alarm: Alarm): void {
    this.alarms.set(alarm.id, alarm);
    this.changes.emit();
  }

  private setCoupledBy(coupling: Coupling, coupledBy: string | null): void {
    for (const vehicleId of listVehicleIds(coupling)) {
      const { vehicle, sensors } = this.getUnit(vehicleId);
      this.saveUnit({ vehicle: { ...vehicle, coupledBy }, sensors });
    }
  }
}
