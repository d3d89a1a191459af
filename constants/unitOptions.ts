import { PRESSURE_UNITS } from "@/domain/model";

export const PRESSURE_UNIT_OPTIONS = PRESSURE_UNITS.map((value) => ({ value, label: value }));

export const TEMP_UNIT_OPTIONS = [
  { value: "F", label: "°F", accessibilityLabel: "Fahrenheit" },
  { value: "C", label: "°C", accessibilityLabel: "Celsius" },
] as const;
