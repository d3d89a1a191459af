export const ATMOSPHERIC_KPA = 101.325;

export function convertToKelvin(tempC: number): number {
  return tempC + 273.15;
}
