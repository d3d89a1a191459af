import { createStore } from "zustand/vanilla";
import { DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import type { Adapters, PhonePlatform } from "@/services/ports/adapters";
import type { PermissionStatus } from "@/services/ports/permissions";
import type { Clock } from "@/services/ports/system";
import { Emitter } from "@/services/runtime/Emitter";
import { createFakeAppClock } from "./fakeAppClock";
import { FakeAudio } from "./FakeAudio";
import { FakeBackgroundTask } from "./FakeBackgroundTask";
import { FakeDongle } from "./FakeDongle";
import { FakeFiles } from "./FakeFiles";
import { FakeNotifier } from "./FakeNotifier";
import { createFakeCameraPermission, createFakePermissions } from "./fakePermissions";
import { FakeProcess } from "./FakeProcess";
import { FakeScanner } from "./FakeScanner";
import { FakeStorage } from "./FakeStorage";
import { DEFAULT_PHONE_STATE, watchPhoneField } from "./phoneEnvironment";
import type { FakePermissionName, PhoneEnvironment, PhoneOutput } from "./phoneEnvironment";

/** A fake of every device adapter. `store` sets its conditions, and `outputs` reports its actions. */
export class FakePhone implements PhoneEnvironment {
  readonly store = createStore(() => DEFAULT_PHONE_STATE);
  readonly outputs = new Emitter<PhoneOutput>();
  readonly process = new FakeProcess();
  readonly storage = new FakeStorage(this);
  readonly scanner = new FakeScanner(this);
  readonly dongle = new FakeDongle(this);
  readonly audio = new FakeAudio(this);
  readonly notifier = new FakeNotifier(this);
  readonly backgroundTask = new FakeBackgroundTask(this);
  readonly files = new FakeFiles(this);

  constructor(
    readonly platform: PhonePlatform,
    readonly systemClock: Clock,
  ) {}

  setPermission(name: FakePermissionName, status: PermissionStatus): void {
    this.store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
  }

  /** Ends the app without any cleanup. Storage and scheduled notifications remain. */
  killApp(): void {
    this.process.killProcess();
    this.scanner.stopScan();
    this.audio.stopPlayback();
    this.dongle.disconnectDevice();
    this.backgroundTask.stopEvents();
  }

  createAdapters(): Omit<Adapters, "backend" | "createId"> {
    return {
      platform: this.platform,
      bluetoothConfig: DEFAULT_BLUETOOTH_CONFIG,
      clock: createFakeAppClock(this),
      storage: this.storage,
      lifecycle: {
        isForeground: () => this.store.getState().isForeground,
        watchForeground: (listener) => watchPhoneField(this, "isForeground", listener),
      },
      network: {
        watchOnline: (listener) => {
          listener(this.store.getState().isOnline);
          return watchPhoneField(this, "isOnline", listener);
        },
      },
      logger: { logError: (message, error) => this.outputs.emit({ type: "log", message, error }) },
      scanner: this.scanner,
      dongleTransport: this.dongle,
      tonePlayer: this.audio,
      speaker: this.audio,
      notifier: this.notifier,
      permissions: createFakePermissions(this),
      cameraPermission: createFakeCameraPermission(this),
      backgroundTask: this.backgroundTask,
      files: this.files,
    };
  }
}
