import { readFileSync, statSync } from "node:fs";
import { parseFleetFile, validateFileSize } from "@/domain/csv/parseFleetFile";
import type { FileVehicle } from "@/domain/csv/parseFleetFile";
import { createSensorMap } from "@/domain/csv/readBindings";
import { WHOLE_FILE_ROW } from "@/domain/csv/rowErrors";
import type { RowError } from "@/domain/csv/rowErrors";
import type { Limits, SensorMap, VehicleSettings } from "@/domain/model";

/** A vehicle in the input format of `npm run replay`. */
interface ReplayVehicle extends Pick<VehicleSettings, "unitNumber" | "type" | "defaultLimits"> {
  axles: { dual: boolean; limits?: Limits }[];
  sensors: SensorMap;
}

interface ImportReport {
  vehicles: ReplayVehicle[];
  errors: RowError[];
  ignoredColumns: string[];
}

/** Parses the fleet file at `filePath`. Throws the system error if it cannot be read. */
export function checkFleetFile(filePath: string): ImportReport {
  const message = validateFileSize(statSync(filePath).size);
  if (message) {
    return { vehicles: [], errors: [{ row: WHOLE_FILE_ROW, message }], ignoredColumns: [] };
  }
  const file = parseFleetFile(readFileSync(filePath));
  return { ...file, vehicles: file.vehicles.map(createReplayVehicle) };
}

function createReplayVehicle({ settings, bindings }: FileVehicle): ReplayVehicle {
  return {
    unitNumber: settings.unitNumber,
    type: settings.type,
    defaultLimits: settings.defaultLimits,
    axles: settings.axles.map(({ dual, limits }) => (limits ? { dual, limits } : { dual })),
    sensors: createSensorMap(bindings),
  };
}
