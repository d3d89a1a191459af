import type { FakeScanner } from "@/dev/fakes/FakeScanner";
import type { SeededRandom } from "@/dev/physics/SeededRandom";
import { SensorModel } from "@/dev/physics/SensorModel";
import { TireModel, type DrivingConditions } from "@/dev/physics/TireModel";
import { encodeAdvertisement } from "@/dev/sensors/encodeAdvertisement";
import type { SensorPacket } from "@/domain/model";

const CONDITIONS: DrivingConditions = {
  ambientC: 20,
  isMoving: true,
  rainCoolingFraction: 0,
  sunHeatC: { left: 0, right: 0 },
};
const SLOW_LEAK_KPA_PER_MINUTE = 14;
const BRAKE_HEAT_C = 300;
/** A sensor repeats its report after a sudden change. */
const BURST_PACKET_COUNT = 3;

type PacketOverrides = Partial<Omit<SensorPacket, "sensorId">>;

/** One rolling tire and its sensor, with the faults that the simulator panel can start. */
export class SimulatedSensor {
  private readonly tire: TireModel;
  /** Advances without faults, so that `restoreTire` rejoins the other tires. */
  private readonly healthyTire: TireModel;
  private readonly model: SensorModel;
  private readonly rssi: number;
  private overrides: PacketOverrides = {};
  private remainingBurstCount = 0;
  private isSilent = false;
  private hasServiceUuid = true;

  constructor(
    readonly sensorId: string,
    coldKpa: number,
    private readonly scanner: FakeScanner,
    random: SeededRandom,
  ) {
    const tireParameters = {
      side: "left",
      slot: null,
      coldKpa: coldKpa * random.drawUniform(0.985, 1.015),
      warmUpC: random.drawUniform(22, 25),
      timeConstantMs: random.drawUniform(17, 19) * 60_000,
    } as const;
    const sensorParameters = {
      reportIntervalMs: random.drawUniform(6000, 12_000),
      temperatureFraction: 0.9,
      timeConstantMs: 10_000,
      pressureStepKpa: 1,
    };
    this.tire = new TireModel(tireParameters, CONDITIONS.ambientC);
    this.healthyTire = new TireModel(tireParameters, CONDITIONS.ambientC);
    this.model = new SensorModel(sensorId, this.tire, sensorParameters, random);
    this.rssi = Math.round(random.drawUniform(-88, -50));
  }

  advanceTime(elapsedMs: number): void {
    this.tire.advanceTime(elapsedMs, CONDITIONS);
    this.healthyTire.advanceTime(elapsedMs, CONDITIONS);
    const isReportDue = this.model.advanceTime(elapsedMs, CONDITIONS.ambientC) !== null;
    if (isReportDue || this.remainingBurstCount > 0) this.emitPacket();
  }

  emitPacket(): void {
    this.remainingBurstCount = Math.max(this.remainingBurstCount - 1, 0);
    if (this.isSilent) return;
    const packet = { ...this.model.readPacket(), ...this.overrides };
    const { rssi, hasServiceUuid } = this;
    this.scanner.emitAdvertisement(encodeAdvertisement(packet, { rssi, hasServiceUuid }));
  }

  /** Reports `overrides` now and in every later packet, until `restoreTire`. */
  overrideValues(overrides: PacketOverrides): void {
    this.overrides = { ...this.overrides, ...overrides };
    this.isSilent = false;
    this.emitPacket();
  }

  addAir(kpa: number): void {
    this.tire.kpa += kpa;
    this.emitPacket();
  }

  startSlowLeak(): void {
    const { kpa = this.tire.kpa, ...otherOverrides } = this.overrides;
    this.overrides = otherOverrides;
    this.tire.kpa = kpa;
    this.tire.leakKpaPerMinute = SLOW_LEAK_KPA_PER_MINUTE;
  }

  startHotBrake(): void {
    this.tire.brakeHeatC = BRAKE_HEAT_C;
  }

  stopReporting(): void {
    this.isSilent = true;
  }

  omitServiceUuid(): void {
    this.hasServiceUuid = false;
    this.emitPacket();
  }

  restoreTire(): void {
    Object.assign(this.tire, this.healthyTire);
    this.overrides = {};
    this.isSilent = false;
    this.hasServiceUuid = true;
    this.remainingBurstCount = BURST_PACKET_COUNT;
    this.emitPacket();
  }
}
