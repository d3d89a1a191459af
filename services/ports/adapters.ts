import type { BluetoothConfig } from "@/domain/advertisement";
import type { Speaker, TonePlayer } from "./audio";
import type { Backend } from "./backend";
import type { BackgroundTask } from "./backgroundTask";
import type { BluetoothScanner, DongleTransport } from "./bluetooth";
import type { CameraPermission } from "./camera";
import type { FileGateway } from "./files";
import type { Notifier } from "./notifier";
import type { PermissionGateway } from "./permissions";
import type { AppLifecycle, Clock, KeyValueStorage, Logger, Network } from "./system";

export type PhonePlatform = "ios" | "android";

/** Everything that an entry point passes to `createServices`. */
export interface Adapters {
  platform: PhonePlatform;
  bluetoothConfig: BluetoothConfig;
  backend: Backend;
  clock: Clock;
  storage: KeyValueStorage;
  lifecycle: AppLifecycle;
  network: Network;
  logger: Logger;
  scanner: BluetoothScanner;
  dongleTransport: DongleTransport;
  tonePlayer: TonePlayer;
  speaker: Speaker;
  notifier: Notifier;
  permissions: PermissionGateway;
  cameraPermission: CameraPermission;
  backgroundTask: BackgroundTask;
  files: FileGateway;
  /** Returns a unique document ID without an underscore. */
  createId: () => string;
}
