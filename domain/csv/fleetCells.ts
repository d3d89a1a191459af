import { convertFromCelsius, convertFromKpa } from "@/domain/measurements";
import type { Position, PressureUnit, TempUnit, VehicleType } from "@/domain/model";
import { MAX_AXLE_COUNT, MIN_AXLE_COUNT } from "@/domain/positions";
import { parsePressure, parseTemperature, roundLimit } from "@/domain/vehicleValidation";

const SEPARATOR_PATTERN = /[\s_/.,\u2010-\u2015-]/g;
/** The stored resolution of 0.1 kPa is 0.001 bar. */
const MAX_DECIMAL_COUNT = 3;

export function parseTypeCell(text: string): VehicleType | null {
  const type = text.toLowerCase();
  return type === "tractor" || type === "trailer" ? type : null;
}

/** Converts `text` such as "s d d" to "S-D-D". Returns null if it is not a valid layout. */
export function parseAxlesCell(text: string): string | null {
  const letters = text.toUpperCase().replace(SEPARATOR_PATTERN, "");
  if (letters.length < MIN_AXLE_COUNT || letters.length > MAX_AXLE_COUNT) return null;
  return /^[SD]+$/.test(letters) ? letters.split("").join("-") : null;
}

/** Converts `text` such as "a2 lo" to "A2-L-O". Returns null if it is not a position. */
export function parsePositionCell(text: string): Position | null {
  const match = /^(A\d)([LR])([OI])?$/.exec(text.toUpperCase().replace(SEPARATOR_PATTERN, ""));
  return match ? match.slice(1).filter(Boolean).join("-") : null;
}

/** Converts "9E+01" or "90 psi" to "90". A suffix other than `unit` stays and fails validation. */
export function normalizeLimitCell(text: string, unit: PressureUnit | TempUnit): string {
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(text)) return String(Number(text.replace(",", ".")));
  const [, value = "", suffix = ""] = /^([\d.,\s]+)°?([a-z]+)$/i.exec(text) ?? [];
  return suffix.toLowerCase() === unit.toLowerCase() ? value : text;
}

/** Formats `kpa` with the fewest decimals that import as the same limit: 620 is 89.92 psi. */
export function formatPressureCell(kpa: number, unit: PressureUnit): string {
  return formatShortestDecimal(
    convertFromKpa(roundLimit(kpa), unit),
    (text) => parsePressure(text, unit) === roundLimit(kpa),
  );
}

/** Formats `tempC` with the fewest decimals that import as the same limit. */
export function formatTemperatureCell(tempC: number, unit: TempUnit): string {
  return formatShortestDecimal(
    convertFromCelsius(roundLimit(tempC), unit),
    (text) => parseTemperature(text, unit) === roundLimit(tempC),
  );
}

function formatShortestDecimal(value: number, isLossless: (text: string) => boolean): string {
  for (let decimalCount = 0; decimalCount < MAX_DECIMAL_COUNT; decimalCount += 1) {
    const text = value.toFixed(decimalCount);
    if (isLossless(text)) return text;
  }
  return value.toFixed(MAX_DECIMAL_COUNT);
}
