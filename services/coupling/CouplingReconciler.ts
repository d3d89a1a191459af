import { listVehicleIds } from "@/domain/couplings";
import type { Coupling } from "@/domain/model";
import { announceNotice } from "@/services/alerts/notices";
import type { Unsubscribe } from "@/services/ports/subscription";
import { Backoff } from "@/services/runtime/Backoff";
import { watchWithRetry } from "@/services/runtime/watchWithRetry";
import { resolveUnits } from "./coupledUnits";
import { updateCurrentCoupling, type CouplingContext } from "./couplingStore";

const REPLACEMENT_NOTICE = {
  id: "coupling-replaced",
  title: "Coupled units changed",
  text: "Your coupled units were changed on another phone. Check which tires are being watched.",
};

/**
 * Follows changes to the driver's coupling that this phone did not see happen: an admin's release,
 * a second phone, a reinstall, or a transaction that committed after its timeout.
 */
export class CouplingReconciler {
  private readonly backoff: Backoff;
  private stopWatcher: Unsubscribe | null = null;
  /** The watcher's latest value; undefined before its first. */
  private watchedCouplingId: string | null | undefined;
  private isChecking = false;
  private isCheckRequested = false;

  constructor(
    private readonly context: CouplingContext,
    private readonly hasActiveRequest: () => boolean,
  ) {
    const { scope, session, syncQueue } = context;
    this.backoff = new Backoff(scope.createTimer(() => this.requestCheck()));
    syncQueue.store.subscribe(() => this.requestCheck());
    scope.addCleanup(session.store.subscribe(() => this.updateWatcher()));
    scope.addCleanup(() => this.stopWatcher?.());
    this.updateWatcher();
  }

  requestCheck(): void {
    this.isCheckRequested = true;
    if (this.isChecking) return;
    this.isChecking = true;
    // Deferred, so that a command can finish updating both the coupling and the queue.
    void Promise.resolve().then(() => this.runChecks());
  }

  private updateWatcher(): void {
    const { session, repository } = this.context;
    if (!session.isAuthConfirmed()) {
      this.stopWatcher?.();
      this.stopWatcher = null;
      return;
    }
    this.stopWatcher ??= watchWithRetry<string | null>(this.context, {
      name: "open coupling",
      subscribe: (observer) => repository.watchOpenCouplingId(observer),
      onValue: (couplingId) => {
        this.watchedCouplingId = couplingId;
        this.requestCheck();
      },
    });
  }

  private async runChecks(): Promise<void> {
    try {
      while (this.isCheckRequested) {
        this.isCheckRequested = false;
        if (this.isSettled() && this.hasMismatch()) await this.checkServer();
      }
      this.backoff.reset();
    } catch (error) {
      this.context.logger.logError("Reading the open coupling failed", error);
      this.backoff.scheduleRetry();
    }
    this.isChecking = false;
  }

  /** Reports whether the server has seen every coupling command made on this phone. */
  private isSettled(): boolean {
    const { isRestored, operations } = this.context.syncQueue.store.getState();
    const hasQueuedCommand = operations.some((operation) => "coupling" in operation);
    return (
      this.context.scope.isActive() && isRestored && !hasQueuedCommand && !this.hasActiveRequest()
    );
  }

  private hasMismatch(): boolean {
    if (this.watchedCouplingId === undefined) return false;
    const { current } = this.context.couplingStore.getState();
    if (current?.status === "pending") return true;
    const expectedId = current?.status === "confirmed" ? current.coupling.id : null;
    return this.watchedCouplingId !== expectedId;
  }

  /** The watcher lags behind this phone's own transactions, so a direct read decides. */
  private async checkServer(): Promise<void> {
    const { couplingStore, fleetSync, repository, scheduler } = this.context;
    const stateBeforeRead = couplingStore.getState();
    const coupling = await scheduler.applyTimeout(repository.getOpenCoupling());
    if (coupling) {
      await Promise.all(listVehicleIds(coupling).map((id) => fleetSync.refreshUnit(id)));
    }
    if (couplingStore.getState() !== stateBeforeRead) this.isCheckRequested = true;
    else if (this.isSettled()) this.applyServerCoupling(coupling);
  }

  private applyServerCoupling(coupling: Coupling | null): void {
    const { couplingStore, syncQueue } = this.context;
    const { current } = couplingStore.getState();
    if (current?.status === "pending") {
      // Its queue entry was lost to damaged storage.
      syncQueue.enqueueOperation({
        type: "openCoupling",
        coupling: current.coupling,
        previousCouplingId: null,
      });
    } else if (coupling) {
      if (current && current.coupling.id !== coupling.id) {
        announceNotice(this.context, REPLACEMENT_NOTICE);
      }
      const units = resolveUnits(this.context, coupling);
      couplingStore.setState({
        current: { coupling, status: "confirmed", rejectionReason: null, units },
      });
    } else if (current?.status === "confirmed") {
      updateCurrentCoupling(couplingStore, { status: "rejected", rejectionReason: "released" });
    }
  }
}
