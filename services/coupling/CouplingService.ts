import { listVehicleIds, type UnitSelection } from "@/domain/couplings";
import type { Coupling, RotationLog } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { applyRotation } from "@/domain/rotations";
import { getErrorCode } from "@/services/ports/backendError";
import type { Unsubscribe } from "@/services/ports/subscription";
import { Emitter } from "@/services/runtime/Emitter";
import type { SyncResult } from "@/services/sync/SyncQueue";
import { resolveUnits, syncCoupledUnits } from "./coupledUnits";
import { CouplingReconciler } from "./CouplingReconciler";
import { updateCurrentCoupling, type CouplingContext, type CouplingStore } from "./couplingStore";

type SensorMove = Pick<RotationLog, "vehicleId" | "fromPosition" | "toPosition">;

/** The driver's commands on their coupling. Each one works offline. */
export class CouplingService {
  readonly store: CouplingStore;
  /** Emits true when `coupleUnits` starts waiting for the server, and false when it has finished. */
  readonly requestActivity = new Emitter<boolean>();
  private readonly reconciler: CouplingReconciler;
  private activeRequest: Promise<void> | null = null;

  constructor(private readonly context: CouplingContext) {
    this.store = context.couplingStore;
    this.reconciler = new CouplingReconciler(context, () => this.activeRequest !== null);
    context.syncQueue.results.subscribe((result) => this.handleSyncResult(result));
    syncCoupledUnits(context);
  }

  /**
   * Starts monitoring `selection` instead of any current coupling. Without an answer from the
   * server, the coupling is queued with status "pending". If the server refuses it, this rejects
   * with the `BackendError` and nothing changes. A second call joins the one in progress.
   */
  coupleUnits(selection: UnitSelection): Promise<void> {
    this.requestActivity.emit(true);
    this.activeRequest ??= this.openCoupling(selection).finally(() => {
      this.activeRequest = null;
      this.requestActivity.emit(false);
      this.reconciler.requestCheck();
    });
    return this.activeRequest;
  }

  uncoupleUnits(): void {
    const { current } = this.store.getState();
    if (!current) return;
    const { coupling } = current;
    const endedAt = this.context.scheduler.getTimestamp();
    this.store.setState({ current: null, lastUsed: { ...coupling, endedAt } });
    this.context.syncQueue.enqueueOperation({ type: "endCoupling", coupling, endedAt });
  }

  /** Moves the sensor at `fromPosition` to `toPosition`, swapping it with any sensor there. */
  rotateSensors(move: SensorMove): void {
    const { adapters, scheduler, syncQueue, user } = this.context;
    const units = this.store.getState().current?.units ?? [];
    const unit = units.find(({ vehicle }) => vehicle.id === move.vehicleId);
    const sensorId = unit?.sensors[move.fromPosition];
    if (!unit || !sensorId) {
      throw new Error(`No coupled sensor at ${move.fromPosition} of vehicle ${move.vehicleId}`);
    }
    if (
      move.toPosition === move.fromPosition ||
      !listPositions(unit.vehicle.axles).includes(move.toPosition)
    ) {
      throw new Error(`toPosition ${move.toPosition} is not another position of ${move.vehicleId}`);
    }
    const rotation: RotationLog = {
      ...move,
      id: adapters.createId(),
      sensorId,
      swappedSensorId: unit.sensors[move.toPosition] ?? null,
      by: user.id,
      at: scheduler.getTimestamp(),
    };
    const rotatedUnit = { ...unit, sensors: applyRotation(unit.sensors, rotation) };
    syncQueue.enqueueOperation({ type: "saveRotation", rotation });
    updateCurrentCoupling(this.store, {
      units: units.map((other) => (other === unit ? rotatedUnit : other)),
    });
  }

  private async openCoupling({ tractorId, trailerIds }: UnitSelection): Promise<void> {
    const { adapters, scheduler, scope, syncQueue, user } = this.context;
    const previousCoupling = this.store.getState().current?.coupling;
    const previousCouplingId = previousCoupling?.id ?? null;
    const coupling: Coupling = {
      id: adapters.createId(),
      driverId: user.id,
      tractorId,
      trailerIds,
      startedAt: scheduler.getTimestamp(),
      endedAt: null,
    };
    const status = await this.requestCoupling(coupling, previousCouplingId);
    if (!scope.isActive()) return;
    const units = resolveUnits(this.context, coupling);
    // Queued before monitoring starts, so that the coupling precedes its alarms.
    if (status === "pending") {
      syncQueue.enqueueOperation({ type: "openCoupling", coupling, previousCouplingId });
    }
    this.store.setState({ current: { coupling, status, rejectionReason: null, units } });
    if (previousCoupling) this.endRemovedUnitAlarms(previousCoupling, coupling);
  }

  /** The server can hold active alarms that this phone does not know, such as after a reinstall. */
  private endRemovedUnitAlarms(previousCoupling: Coupling, coupling: Coupling): void {
    const previousIds = listVehicleIds(previousCoupling);
    const retainedVehicleIds = listVehicleIds(coupling).filter((id) => previousIds.includes(id));
    if (retainedVehicleIds.length === previousIds.length) return;
    this.context.syncQueue.enqueueOperation({
      type: "endCoupling",
      coupling: previousCoupling,
      endedAt: coupling.startedAt,
      retainedVehicleIds,
    });
  }

  private async requestCoupling(
    coupling: Coupling,
    previousCouplingId: string | null,
  ): Promise<"confirmed" | "pending"> {
    const { device, repository, syncQueue } = this.context;
    if (!device.getState().isOnline) return "pending";
    let unsubscribe: Unsubscribe | undefined;
    try {
      return await new Promise((resolve, reject) => {
        // The system may suspend or kill an app in the background, so the wait ends there.
        unsubscribe = device.subscribe(({ isForeground, isOnline }) => {
          if (!isForeground || !isOnline) resolve("pending");
        });
        syncQueue
          .sendAfterQueue(() => repository.openCoupling(coupling, previousCouplingId))
          .then(() => resolve("confirmed"), reject);
      });
    } catch (error) {
      if (getErrorCode(error) === "unavailable") return "pending";
      throw error;
    } finally {
      unsubscribe?.();
    }
  }

  private handleSyncResult({ operation, errorCode }: SyncResult): void {
    if (operation.type !== "openCoupling") return;
    if (errorCode) {
      this.context.syncQueue.enqueueOperation({ ...operation, type: "saveRejectedCoupling" });
    }
    if (this.store.getState().current?.coupling.id !== operation.coupling.id) return;
    if (!errorCode) return updateCurrentCoupling(this.store, { status: "confirmed" });
    const rejectionReason = errorCode === "couplingConflict" ? "conflict" : "refused";
    updateCurrentCoupling(this.store, { status: "rejected", rejectionReason });
  }
}
