import { millisecondsInMinute } from "date-fns/constants";
import type { SensorMap } from "@/domain/model";
import { MAX_AXLE_COUNT, parsePosition } from "@/domain/positions";
import type { SeededRandom } from "./SeededRandom";
import { drawSensorParameters, SensorModel, type SensorParameters } from "./SensorModel";
import { TireModel } from "./TireModel";

/** 100 psi. */
const NOMINAL_COLD_KPA = 690;

export interface SimulatedTire {
  tire: TireModel;
  sensor: SensorModel;
}

interface SimulatedTireOptions {
  ambientC: number;
  /** Values that all sensors have in common. The others are drawn for each sensor. */
  sensorParameters?: Partial<SensorParameters>;
}

/** Creates a cold tire and its sensor for each binding in `sensors`, the bindings of one unit. */
export function createSimulatedTires(
  sensors: SensorMap,
  random: SeededRandom,
  { ambientC, sensorParameters }: SimulatedTireOptions,
): SimulatedTire[] {
  const axleWarmUpsC = Array.from({ length: MAX_AXLE_COUNT }, () => random.drawUniform(22, 40));
  return Object.entries(sensors).map(([position, sensorId]) => {
    const { axleIndex, side, slot } = parsePosition(position);
    const tireParameters = {
      side,
      slot,
      coldKpa: NOMINAL_COLD_KPA * random.drawUniform(0.98, 1.02),
      warmUpC: (axleWarmUpsC[axleIndex - 1] ?? 0) * random.drawUniform(0.9, 1.1),
      timeConstantMs: random.drawUniform(15, 22) * millisecondsInMinute,
    };
    const tire = new TireModel(tireParameters, ambientC);
    const parameters = { ...drawSensorParameters(random), ...sensorParameters };
    return { tire, sensor: new SensorModel(sensorId, tire, parameters, random) };
  });
}
