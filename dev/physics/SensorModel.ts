import { millisecondsInMinute } from "date-fns/constants";
import type { TireAir } from "@/domain/advisories/gasLaw";
import type { SensorPacket } from "@/domain/model";
import type { SeededRandom } from "./SeededRandom";
import { applyLag } from "./TireModel";

export interface SensorParameters {
  reportIntervalMs: number;
  /** The fraction of the air's rise above ambient that reaches a sensor on the valve. */
  temperatureFraction: number;
  timeConstantMs: number;
  pressureStepKpa: number;
}

const PRESSURE_NOISE_KPA = 2;
const PACKET_LOSS_PROBABILITY = 0.15;

export function drawSensorParameters(random: SeededRandom): SensorParameters {
  return {
    reportIntervalMs: random.drawUniform(0.5, 5) * millisecondsInMinute,
    temperatureFraction: random.drawUniform(0.25, 1),
    timeConstantMs: random.drawUniform(1, 5) * millisecondsInMinute,
    pressureStepKpa: random.drawItem([0.1, 0.7, 1, 3.1]),
  };
}

/** A sensor on the valve of `tire`, with thermal lag, noise, quantization and packet loss. */
export class SensorModel {
  batteryPct = 90;
  private tempC: number;
  private msUntilReport: number;

  constructor(
    readonly sensorId: string,
    private readonly tire: TireAir,
    private readonly parameters: SensorParameters,
    private readonly random: SeededRandom,
  ) {
    this.tempC = tire.tempC;
    this.msUntilReport = random.drawUniform(0, parameters.reportIntervalMs);
  }

  /** Returns the packet that the phone receives at the end of `elapsedMs`, if any. */
  advanceTime(elapsedMs: number, ambientC: number): SensorPacket | null {
    const { reportIntervalMs, temperatureFraction, timeConstantMs } = this.parameters;
    const targetC = ambientC + temperatureFraction * (this.tire.tempC - ambientC);
    this.tempC = applyLag(this.tempC, targetC, elapsedMs, timeConstantMs);
    this.msUntilReport -= elapsedMs;
    if (this.msUntilReport > 0) return null;
    this.msUntilReport = reportIntervalMs + (this.msUntilReport % reportIntervalMs);
    return this.random.drawBoolean(PACKET_LOSS_PROBABILITY) ? null : this.readPacket();
  }

  /** Measures the tire now, outside the report schedule and without packet loss. */
  readPacket(): SensorPacket {
    const { pressureStepKpa } = this.parameters;
    const noisyKpa =
      this.tire.kpa + this.random.drawUniform(-PRESSURE_NOISE_KPA, PRESSURE_NOISE_KPA);
    return {
      sensorId: this.sensorId,
      kpa: Math.max(0, Math.round(noisyKpa / pressureStepKpa) * pressureStepKpa),
      tempC: Math.round(this.tempC),
      batteryPct: this.batteryPct,
      leakFlag: false,
    };
  }
}
