import { createStore } from "zustand/vanilla";
import { announceNotice } from "@/services/alerts/notices";
import type { UserContext } from "@/services/createCoreServices";

const FAILURE_NOTIFICATION_ID = "background-task-failed";

/** Keeps the location task running while monitoring is on and background location is granted. */
export class BackgroundTaskController {
  /** `hasFailed` means that warnings arrive only while the app is open. */
  readonly store = createStore(() => ({ hasFailed: false }));
  private isMonitoring = false;
  /** Null until the first request, because a registration outlives the process. */
  private isTaskRequested: boolean | null = null;
  private hasStarted = false;
  private lastRequest = Promise.resolve();

  constructor(private readonly context: UserContext) {
    const { scope, device, permissions } = context;
    scope.addCleanup(permissions.store.subscribe(() => this.updateTask()));
    scope.addCleanup(
      device.subscribe(({ isForeground }, previousDevice) => {
        if (!this.isTaskRequested || isForeground === previousDevice.isForeground) return;
        // The system can stop the task without any event, so each return starts it again.
        if (isForeground) this.enqueueRequest(() => this.startTask());
        else this.updateNotification();
      }),
    );
  }

  setMonitoring(isMonitoring: boolean): void {
    this.isMonitoring = isMonitoring;
    this.updateTask();
  }

  private updateTask(): void {
    const { report } = this.context.permissions.store.getState();
    if (this.isMonitoring && !report) return;
    const isRequired = this.isMonitoring && report?.statuses.backgroundLocation === "granted";
    if (isRequired === this.isTaskRequested) return;
    this.isTaskRequested = isRequired;
    this.enqueueRequest(() => (isRequired ? this.startTask() : this.stopTask()));
  }

  private enqueueRequest(sendRequest: () => Promise<void>): void {
    this.lastRequest = this.lastRequest
      .then(sendRequest)
      .catch((error) => this.context.logger.logError("Background task request failed", error));
  }

  private async startTask(): Promise<void> {
    const { adapters, logger } = this.context;
    try {
      await adapters.backgroundTask.startTask();
      this.hasStarted = true;
      this.setFailed(false);
    } catch (error) {
      logger.logError("startTask failed", error);
      // A refused restart leaves the running task as it is.
      if (this.hasStarted) return;
      this.setFailed(true);
      // Otherwise Android relaunches the app, without its service, for every location event.
      await adapters.backgroundTask.stopTask();
    }
  }

  private async stopTask(): Promise<void> {
    this.hasStarted = false;
    this.setFailed(false);
    await this.context.adapters.backgroundTask.stopTask();
  }

  private setFailed(hasFailed: boolean): void {
    this.store.setState({ hasFailed });
    this.updateNotification();
  }

  private updateNotification(): void {
    const { adapters, device } = this.context;
    if (!this.store.getState().hasFailed || device.getState().isForeground) {
      return adapters.notifier.cancelNotification(FAILURE_NOTIFICATION_ID);
    }
    announceNotice(this.context, {
      id: FAILURE_NOTIFICATION_ID,
      title: "Monitoring stopped",
      text: "Haulgauge cannot run in the background. Open it to keep watching your tires.",
    });
  }
}
