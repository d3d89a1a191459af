import type { FakePhone } from "@/dev/fakes/FakePhone";
import type { PhoneState } from "@/dev/fakes/phoneEnvironment";
import type { Services } from "@/services/createServices";
import { Emitter } from "@/services/runtime/Emitter";
import { createOutputLog, type OutputLog } from "./outputLog";
import { SensorSimulator, TICK_INTERVAL_MS } from "./SensorSimulator";

/** Controls the fake phone and the simulated sensors of the development entry. */
export class Simulator {
  readonly qrScans = new Emitter<string>();
  readonly sensors: SensorSimulator;
  readonly log: OutputLog;

  constructor(
    readonly phone: FakePhone,
    readonly services: Services,
  ) {
    this.sensors = new SensorSimulator(phone);
    this.log = createOutputLog(phone);
    services.store.subscribe(({ userServices }) => {
      if (userServices?.role !== "driver") return;
      const { store } = userServices.coupling;
      const updateUnits = (): void =>
        this.sensors.setCoupledUnits(store.getState().current?.units ?? []);
      store.subscribe(updateUnits);
      updateUnits();
    });
  }

  /** Applies `changes` as a user does: by leaving the app for the system settings and returning. */
  changeSystemSettings(changes: Partial<PhoneState>): void {
    const { isForeground } = this.phone.store.getState();
    this.phone.store.setState({ ...changes, isForeground: false });
    this.phone.store.setState({ isForeground });
  }

  /** Stops the background task, advances the phone's clock by `durationMs` and reopens the app. */
  suspendApp(durationMs: number): void {
    const { backgroundTask, store } = this.phone;
    store.setState({ isForeground: false });
    backgroundTask.stopEvents();
    this.advanceClock(durationMs);
    store.setState({ isForeground: true });
  }

  /** Runs the sensors and the phone's clock through `durationMs` at once. */
  skipTime(durationMs: number): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
      this.advanceClock(TICK_INTERVAL_MS);
      this.sensors.runTick();
    }
  }

  private advanceClock(durationMs: number): void {
    // Audio runs in real time, so the jump would otherwise make it time out.
    while (this.phone.audio.isPlaying()) this.phone.audio.finishPlayback();
    this.phone.store.setState(({ clockOffsetMs }) => ({
      clockOffsetMs: clockOffsetMs + durationMs,
    }));
  }
}
