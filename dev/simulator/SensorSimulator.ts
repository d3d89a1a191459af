import { DONGLE_ADVERTISEMENT } from "@/dev/fakes/FakeDongle";
import type { FakePhone } from "@/dev/fakes/FakePhone";
import { SeededRandom } from "@/dev/physics/SeededRandom";
import { getSeedUnit } from "@/dev/seed/units";
import { getLimits } from "@/domain/limits";
import type { Unit } from "@/domain/model";
import { SimulatedSensor } from "./SimulatedSensor";

export const SPARE_SENSOR_IDS = ["51D1F5", "8A0C33", "8A0D9E"];

const NEARBY_UNITS = ["T-101", "TR-5307", "TR-2814"].map(getSeedUnit);
export const TICK_INTERVAL_MS = 1000;
const SPARE_COLD_KPA = 660;
const COLD_TO_LOW_LIMIT_RATIO = 1.12;

/** Broadcasts for the coupled units, a few units parked nearby, spare sensors and the dongle. */
export class SensorSimulator {
  private readonly random = new SeededRandom(1);
  private readonly sensors = new Map<string, SimulatedSensor>();
  private sensorsInRange = new Set<SimulatedSensor>();
  /** Each sensor reports once on the next tick, so that a new screen fills in at once. */
  private isFullReportDue = true;

  constructor(private readonly phone: FakePhone) {
    this.setCoupledUnits([]);
    setInterval(() => this.runTick(), TICK_INTERVAL_MS);
  }

  getSensor(sensorId: string, coldKpa = SPARE_COLD_KPA): SimulatedSensor {
    const sensor =
      this.sensors.get(sensorId) ??
      new SimulatedSensor(sensorId, coldKpa, this.phone.scanner, this.random);
    this.sensors.set(sensorId, sensor);
    return sensor;
  }

  setCoupledUnits(units: readonly Unit[]): void {
    const boundSensors = [...NEARBY_UNITS, ...units].flatMap(({ vehicle, sensors }) =>
      Object.entries(sensors).map(([position, sensorId]) =>
        this.getSensor(sensorId, getLimits(vehicle, position).lowKpa * COLD_TO_LOW_LIMIT_RATIO),
      ),
    );
    const spareSensors = SPARE_SENSOR_IDS.map((sensorId) => this.getSensor(sensorId));
    this.sensorsInRange = new Set([...boundSensors, ...spareSensors]);
    this.isFullReportDue = true;
  }

  runTick(): void {
    const { scanner, store } = this.phone;
    for (const sensor of this.sensorsInRange) {
      sensor.advanceTime(TICK_INTERVAL_MS);
      if (this.isFullReportDue) sensor.emitPacket();
    }
    this.isFullReportDue = scanner.activeScan === null;
    if (store.getState().isDongleInRange) scanner.emitAdvertisement(DONGLE_ADVERTISEMENT);
  }
}
