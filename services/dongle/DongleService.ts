import { createStore } from "zustand/vanilla";
import type { UserContext } from "@/services/createCoreServices";
import { DONGLE_CODES, type DongleCode } from "@/services/ports/bluetooth";
import { Backoff } from "@/services/runtime/Backoff";
import type { DiscoveredDongle } from "./watchDongles";

const CONNECT_TIMEOUT_MS = 20_000;
const WRITE_TIMEOUT_MS = 5000;

/** "connecting" is the first attempt; the status stays "reconnecting" across later ones. */
export type DongleStatus = "unpaired" | "connecting" | "connected" | "reconnecting";

interface Connection {
  deviceId: string;
  /** The first code is being written. */
  pendingCodes: DongleCode[];
}

/** Keeps the paired voice dongle connected. No method waits for it or throws because of it. */
export class DongleService {
  readonly store = createStore<{ status: DongleStatus }>(() => ({ status: "unpaired" }));
  private readonly backoff: Backoff;
  private connection: Connection | null = null;

  constructor(private readonly context: UserContext) {
    const { scope, permissions } = context;
    this.backoff = new Backoff(scope.createTimer(() => void this.openConnection()));
    scope.addCleanup(() => this.closeConnection());
    scope.addCleanup(
      permissions.store.subscribe((state, previous) => {
        if (state.isBluetoothOn !== previous.isBluetoothOn) this.resetConnection();
      }),
    );
    this.resetConnection();
  }

  pairDongle({ deviceId, name }: Pick<DiscoveredDongle, "deviceId" | "name">): void {
    this.context.prefs.updatePrefs({ dongleId: deviceId, dongleName: name });
    this.resetConnection();
  }

  forgetDongle(): void {
    this.context.prefs.updatePrefs({ dongleId: null, dongleName: null });
    this.resetConnection();
  }

  playTestTone(): void {
    this.context.alertPlayer.playTestAlert();
    this.sendCode(DONGLE_CODES.test);
  }

  /** Writes `code` after any earlier ones. Does nothing unless the dongle is connected. */
  sendCode(code: DongleCode): void {
    const { connection } = this;
    if (!connection || this.store.getState().status !== "connected") return;
    connection.pendingCodes.push(code);
    if (connection.pendingCodes.length === 1) void this.writePendingCodes(connection);
  }

  private resetConnection(): void {
    this.closeConnection();
    this.backoff.reset();
    const { dongleId } = this.context.prefs.store.getState();
    this.store.setState({ status: dongleId ? "connecting" : "unpaired" });
    void this.openConnection();
  }

  private async openConnection(): Promise<void> {
    const { adapters, permissions, prefs, scheduler } = this.context;
    const deviceId = prefs.store.getState().dongleId;
    if (!deviceId) return;
    if (!permissions.store.getState().isBluetoothOn) {
      return this.store.setState({ status: "reconnecting" });
    }
    const connection: Connection = { deviceId, pendingCodes: [] };
    this.connection = connection;
    try {
      const request = adapters.dongleTransport.connectDevice(deviceId, () =>
        this.handleFailure(connection, new Error("The device disconnected")),
      );
      await scheduler.applyTimeout(request, CONNECT_TIMEOUT_MS);
      if (this.connection !== connection) return;
      this.backoff.reset();
      this.store.setState({ status: "connected" });
    } catch (error) {
      this.handleFailure(connection, error);
    }
  }

  private async writePendingCodes(connection: Connection): Promise<void> {
    const { adapters, scheduler } = this.context;
    try {
      while (this.connection === connection && connection.pendingCodes[0]) {
        const request = adapters.dongleTransport.writeCode(
          connection.deviceId,
          connection.pendingCodes[0],
        );
        await scheduler.applyTimeout(request, WRITE_TIMEOUT_MS);
        connection.pendingCodes.shift();
      }
    } catch (error) {
      this.handleFailure(connection, error);
    }
  }

  private handleFailure(connection: Connection, error: unknown): void {
    if (this.connection !== connection) return;
    this.context.logger.logError(`The connection to dongle ${connection.deviceId} failed`, error);
    this.closeConnection();
    this.store.setState({ status: "reconnecting" });
    this.backoff.scheduleRetry();
  }

  private closeConnection(): void {
    const { connection } = this;
    this.connection = null;
    if (connection) this.context.adapters.dongleTransport.disconnectDevice(connection.deviceId);
  }
}
