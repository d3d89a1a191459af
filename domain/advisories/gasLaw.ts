import type { SensorPacket } from "@/domain/model";

export const ATMOSPHERIC_KPA = 101.325;

export type TireAir = Pick<SensorPacket, "kpa" | "tempC">;

export function convertToKelvin(tempC: number): number {
  return tempC + 273.15;
}

// In a sealed tire the two drops below are equal. Both are negative for a rise.

/** Returns the fraction of the absolute pressure lost between `start` and `end`. */
export function getPressureDrop(start: TireAir, end: TireAir): number {
  return (start.kpa - end.kpa) / (start.kpa + ATMOSPHERIC_KPA);
}

/** Returns the fraction of the absolute temperature lost between `start` and `end`. */
export function getTemperatureDrop(start: TireAir, end: TireAir): number {
  return (start.tempC - end.tempC) / convertToKelvin(start.tempC);
}
