import type { CouplingService } from "@/services/coupling/CouplingService";
import type { UserContext } from "@/services/createCoreServices";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { CurrentCoupling } from "@/services/storage/storageSchema";
import type { SyncQueue } from "@/services/sync/SyncQueue";
import { AlarmTracker } from "./AlarmTracker";
import { BackgroundTaskController } from "./BackgroundTaskController";
import { writeCheckpoint, type CheckpointState } from "./checkpoint";
import { Heartbeat } from "./Heartbeat";
import { TireMonitor } from "./TireMonitor";
import { TireStores } from "./TireStores";

/** Runs the scan, the background task and the heartbeat for as long as the driver is coupled. */
export class MonitoringService {
  readonly tires = new TireStores();
  readonly alarms: AlarmTracker;
  readonly monitor: TireMonitor;
  readonly heartbeat: Heartbeat;
  readonly backgroundTask: BackgroundTaskController;
  private stopScan: Unsubscribe | null = null;

  constructor(
    private readonly context: UserContext,
    syncQueue: SyncQueue,
    private readonly checkpoint: CheckpointState,
  ) {
    this.alarms = new AlarmTracker(context, {
      uploadRecord: (alarm) => syncQueue.enqueueOperation({ type: "saveAlarm", alarm }),
      saveOpenAlarms: () => this.saveCheckpoint(),
    });
    this.monitor = new TireMonitor(context, this.alarms, this.tires);
    this.heartbeat = new Heartbeat(context, checkpoint);
    this.backgroundTask = new BackgroundTaskController(context);
  }

  /** Resumes from the checkpoint, then applies each change of the coupling. */
  followCoupling({ store: couplingStore, requestActivity }: CouplingService): void {
    const { scope, device } = this.context;
    const { current } = couplingStore.getState();
    this.monitor.setCoupling(current, this.checkpoint);
    this.heartbeat.store.subscribe(() => this.saveCheckpoint());
    if (current) this.startMonitoring();
    else this.stopMonitoring();

    scope.addCleanup(() => this.stopMonitoring());
    scope.addCleanup(
      couplingStore.subscribe((state, previous) =>
        this.applyCoupling(state.current, previous.current),
      ),
    );
    scope.addCleanup(
      // Android starts the task only in the foreground, which the driver may leave before the reply.
      requestActivity.subscribe((isRequesting) =>
        this.backgroundTask.setMonitoring(
          isRequesting || couplingStore.getState().current !== null,
        ),
      ),
    );
    scope.addCleanup(
      device.subscribe(({ isForeground }, previous) => {
        // The system is most likely to kill the app once it has left the foreground.
        if (previous.isForeground && !isForeground) this.saveCheckpoint();
      }),
    );
  }

  private applyCoupling(current: CurrentCoupling | null, previous: CurrentCoupling | null): void {
    if (current?.units !== previous?.units) this.monitor.setCoupling(current);
    if (current && !previous) this.startMonitoring();
    if (!current && previous) this.stopMonitoring();
    if (current?.rejectionReason === "released" && previous?.status === "confirmed") {
      this.alarms.endRecords();
    }
  }

  private startMonitoring(): void {
    this.stopScan = this.context.scan.watchAdvertisements((advertisement) =>
      this.monitor.receiveAdvertisement(advertisement),
    );
    this.backgroundTask.setMonitoring(true);
    this.heartbeat.start();
  }

  private stopMonitoring(): void {
    this.stopScan?.();
    this.backgroundTask.setMonitoring(false);
    this.heartbeat.stop();
  }

  private saveCheckpoint(): void {
    writeCheckpoint(this.context, {
      ...this.heartbeat.store.getState(),
      readings: this.monitor.listLatestReadings(),
      alarms: this.alarms.store.getState().alarms,
    });
  }
}
