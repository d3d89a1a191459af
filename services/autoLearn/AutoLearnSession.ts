import { createStore } from "zustand/vanilla";
import type { Advertisement } from "@/domain/advertisement";
import { decodeUnboundAdvertisement } from "@/domain/decoders/decodeAdvertisement";
import type { Reading } from "@/domain/model";
import type { AdminContext } from "@/services/createAdminServices";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { Timer } from "@/services/runtime/Scheduler";

export const SCAN_DURATION_SECONDS = 60;

const RISE_THRESHOLD_KPA = 20;
const PUBLISH_INTERVAL_MS = 1000;
/** The weight of the newest packet. Raw RSSI varies enough to reorder the list continually. */
const RSSI_SMOOTHING_FACTOR = 0.5;

export interface DiscoveredSensor extends Pick<Reading, "sensorId" | "kpa" | "tempC" | "rssi"> {
  /** The latest rise between two packets that exceeded the threshold, or null. */
  riseKpa: number | null;
}

interface AutoLearnState {
  /** 0 once the scan has ended. */
  remainingSeconds: number;
  /** The unbound sensors, strongest signal first. */
  sensors: readonly DiscoveredSensor[];
}

function detectRise(previousKpa: number, kpa: number): number | null {
  // Without rounding, floating-point error makes 512.2 - 492.2 exceed 20.
  const riseKpa = Math.round((kpa - previousKpa) * 100) / 100;
  return riseKpa > RISE_THRESHOLD_KPA ? riseKpa : null;
}

/**
 * Discovers unbound sensors. A packet only updates a map, and `store` changes once a second
 * whatever the packet rate. Sensors are kept between scans, because a parked sensor reports rarely
 * and a rise needs its previous packet.
 */
export class AutoLearnSession {
  readonly store = createStore<AutoLearnState>(() => ({
    remainingSeconds: SCAN_DURATION_SECONDS,
    sensors: [],
  }));
  private readonly sensorsById = new Map<string, DiscoveredSensor>();
  private readonly publishTimer: Timer;
  private unsubscribe: Unsubscribe | null = null;
  private endTime = 0;

  constructor(private readonly context: AdminContext) {
    this.publishTimer = context.scheduler.createTimer(() => this.publishState());
  }

  /** Restarts the countdown. A running Bluetooth scan continues, because Android limits starts. */
  startScan(): void {
    const { scan, scheduler } = this.context;
    this.endTime = scheduler.getTime() + SCAN_DURATION_SECONDS * 1000;
    this.unsubscribe ??= scan.watchAdvertisements((advertisement) =>
      this.recordAdvertisement(advertisement),
    );
    this.publishState();
  }

  stopScan(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.publishTimer.cancel();
  }

  /** Call on moving to another position: an earlier rise identifies a different tire. */
  clearRises(): void {
    for (const [sensorId, sensor] of this.sensorsById) {
      if (sensor.riseKpa !== null) this.sensorsById.set(sensorId, { ...sensor, riseKpa: null });
    }
    this.store.setState({ sensors: this.listUnboundSensors() });
  }

  private recordAdvertisement(advertisement: Advertisement): void {
    const packet = decodeUnboundAdvertisement(advertisement, this.context.adapters.bluetoothConfig);
    if (!packet) return;
    const { sensorId, kpa, tempC } = packet;
    const { rssi } = advertisement;
    const previous = this.sensorsById.get(sensorId) ?? { kpa, rssi, riseKpa: null };
    this.sensorsById.set(sensorId, {
      sensorId,
      kpa,
      tempC,
      rssi: previous.rssi + (rssi - previous.rssi) * RSSI_SMOOTHING_FACTOR,
      riseKpa: detectRise(previous.kpa, kpa) ?? previous.riseKpa,
    });
  }

  private publishState(): void {
    const remainingMs = Math.max(this.endTime - this.context.scheduler.getTime(), 0);
    if (remainingMs > 0) this.publishTimer.start(Math.min(remainingMs, PUBLISH_INTERVAL_MS));
    else this.stopScan();
    this.store.setState({
      remainingSeconds: Math.ceil(remainingMs / 1000),
      sensors: this.listUnboundSensors(),
    });
  }

  private listUnboundSensors(): DiscoveredSensor[] {
    return [...this.sensorsById.values()]
      .filter((sensor) => !this.context.fleet.findSensor(sensor.sensorId))
      .sort((first, second) => second.rssi - first.rssi);
  }
}
