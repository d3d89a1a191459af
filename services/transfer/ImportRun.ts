import { createStore, type StoreApi } from "zustand/vanilla";
import type { ExistingVehicle, ImportPlan, NewVehicle } from "@/domain/csv/planImport";
import { createSensorMap, type FileBinding } from "@/domain/csv/readBindings";
import type { AdminContext } from "@/services/createAdminServices";
import { getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";
import { assertOnline } from "@/services/runtime/assertOnline";

const MAX_CONCURRENT_VEHICLES = 8;
const WRITE_TIMEOUT_MS = 20_000;

type ImportTask = NewVehicle | ExistingVehicle;

/** A row that the server refused. A refused vehicle's sensors are not attempted. */
export interface RowRefusal {
  row: number;
  unitNumber: string;
  error: unknown;
}

export interface ImportProgress {
  /** The number of vehicles that have something to add. */
  taskCount: number;
  finishedTaskCount: number;
  addedVehicleCount: number;
  addedSensorCount: number;
  refusals: readonly RowRefusal[];
  isStopRequested: boolean;
  /** The failure that ended the run early. Writes that were in flight may still have committed. */
  interruptionCode: BackendErrorCode | null;
}

/** Reports whether `error` concerns the connection, and so would recur on every other row. */
function isInterruption(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === "unavailable" || errorCode === "tooManyRequests";
}

/** Writes one `ImportPlan` to the server, several vehicles at a time. */
export class ImportRun {
  readonly store: StoreApi<ImportProgress>;
  private readonly pendingTasks: ImportTask[];

  constructor(
    private readonly context: AdminContext,
    { newVehicles, existingVehicles }: ImportPlan,
  ) {
    const incompleteVehicles = existingVehicles.filter(({ newBindings }) => newBindings.length > 0);
    this.pendingTasks = [...incompleteVehicles, ...newVehicles];
    this.store = createStore<ImportProgress>(() => ({
      taskCount: this.pendingTasks.length,
      finishedTaskCount: 0,
      addedVehicleCount: 0,
      addedSensorCount: 0,
      refusals: [],
      isStopRequested: false,
      interruptionCode: null,
    }));
  }

  /** Never rejects: `store` holds the outcome. */
  async executePlan(): Promise<void> {
    await Promise.all(Array.from({ length: MAX_CONCURRENT_VEHICLES }, () => this.runWorker()));
  }

  /** Lets the vehicles in flight finish, and starts no other. */
  requestStop(): void {
    this.store.setState({ isStopRequested: true });
  }

  private async runWorker(): Promise<void> {
    try {
      for (let task = this.dequeueTask(); task; task = this.dequeueTask()) {
        if ("vehicle" in task) await this.addSensors(task.vehicle.id, task.newBindings);
        else await this.addVehicle(task);
        this.increaseCount("finishedTaskCount", 1);
      }
    } catch (error) {
      this.context.logger.logError("The import was interrupted", error);
      this.store.setState({ interruptionCode: getErrorCode(error) });
    }
  }

  private dequeueTask(): ImportTask | undefined {
    const { isStopRequested, interruptionCode } = this.store.getState();
    if (isStopRequested || interruptionCode || !this.context.scope.isActive()) return undefined;
    return this.pendingTasks.shift();
  }

  private async addVehicle({ row, settings, newBindings }: NewVehicle): Promise<void> {
    const { adapters, adminRepository } = this.context;
    const vehicleId = adapters.createId();
    try {
      await this.sendWithRetry(() => adminRepository.createVehicle(vehicleId, settings));
    } catch (error) {
      if (isInterruption(error)) throw error;
      return this.recordRefusal({ row, unitNumber: settings.unitNumber, error });
    }
    this.increaseCount("addedVehicleCount", 1);
    if (newBindings.length > 0) await this.addSensors(vehicleId, newBindings);
  }

  private async addSensors(vehicleId: string, bindings: readonly FileBinding[]): Promise<void> {
    try {
      await this.writeBindings(vehicleId, bindings);
    } catch (error) {
      if (isInterruption(error)) throw error;
      // One refused sensor fails its whole commit. Single writes identify it and save the others.
      for (const binding of bindings) await this.addSingleSensor(vehicleId, binding);
    }
  }

  private async addSingleSensor(vehicleId: string, binding: FileBinding): Promise<void> {
    try {
      await this.writeBindings(vehicleId, [binding]);
    } catch (error) {
      if (isInterruption(error)) throw error;
      this.recordRefusal({ row: binding.row, unitNumber: binding.unitNumber, error });
    }
  }

  private async writeBindings(vehicleId: string, bindings: readonly FileBinding[]): Promise<void> {
    const sensors = createSensorMap(bindings);
    await this.sendWithRetry(() => this.context.adminRepository.addBindings(vehicleId, sensors));
    this.increaseCount("addedSensorCount", bindings.length);
  }

  /** Retries once, so that one lost reply among thousands does not end the run. */
  private async sendWithRetry(sendWrite: () => Promise<void>): Promise<void> {
    const { device, scheduler } = this.context;
    function attemptWrite(): Promise<void> {
      assertOnline(device);
      return scheduler.applyTimeout(sendWrite(), WRITE_TIMEOUT_MS);
    }
    try {
      await attemptWrite();
    } catch (error) {
      if (getErrorCode(error) !== "unavailable") throw error;
      await attemptWrite();
    }
  }

  private recordRefusal(refusal: RowRefusal): void {
    this.context.logger.logError(`The server refused import row ${refusal.row}`, refusal.error);
    this.store.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
  }

  private increaseCount(
    name: "finishedTaskCount" | "addedVehicleCount" | "addedSensorCount",
    increment: number,
  ): void {
    this.store.setState((progress) => ({ [name]: progress[name] + increment }));
  }
}
