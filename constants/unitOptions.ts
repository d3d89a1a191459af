import { PRESSURE_UNITS, TEMP_UNITS } from "@/domain/model";

export const PRESSURE_UNIT_OPTIONS = PRESSURE_UNITS.map((value) => ({ value, label: value }));
export const TEMP_UNIT_OPTIONS = TEMP_UNITS.map((value) => ({ value, label: `°${value}` }));
