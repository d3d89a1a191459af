import { serverTimestamp } from "firebase/firestore";

import { listVehicleIds } from "@/domain/couplings";
import type { Alarm, Coupling, RotationLog, SensorMap } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { buildSettings, END_TIME, LATER_TIME } from "@/tests/support/emulator/records";

import type { Writes } from "./rulesClient";

// The valid form of each transaction. A test removes or alters a part of it.

export function overrideFields(writes: Writes, path: string, fields: object): Writes {
  return { ...writes, [path]: { ...writes[path], ...fields } };
}

export function buildVehicleCreation(fleetId: string, settings = buildSettings()): Writes {
  return {
    ...buildVehicleUpdate("new", {
      ...settings,
      positions: listPositions(settings.axles),
      unitNumberKey: "u-t-101",
      fleetId,
      coupledBy: null,
      deletedAt: null,
    }),
    "unitNumberClaims/u-t-101": { vehicleId: "new" },
  };
}

export function buildVehicleUpdate(vehicleId: string, fields: object = {}): Writes {
  const version = { updatedAt: LATER_TIME, syncTimestamp: serverTimestamp() };
  return { [`vehicles/${vehicleId}`]: { ...version, ...fields } };
}

export function buildVehicleDeletion(vehicleId: string): Writes {
  return {
    ...buildVehicleUpdate(vehicleId, { deletedAt: LATER_TIME }),
    [`unitNumberClaims/u-${vehicleId}`]: null,
  };
}

export function buildBindingWrite(boundBy: string, position: string, sensorId: string | null) {
  const binding = { vehicleId: "tractor", position, sensorId, boundAt: LATER_TIME, boundBy };
  return { [`bindings/tractor_${position}`]: sensorId ? binding : null };
}

export function buildSensorChange(...sensorMaps: SensorMap[]): Writes {
  const entries = sensorMaps.flatMap((sensors) => Object.entries(sensors));
  const lastChangedSensors = Object.fromEntries(entries.map((entry) => entry.reverse()));
  return buildVehicleUpdate("tractor", { lastChangedSensors });
}

export function buildSensorAddition(boundBy: string, sensors: SensorMap): Writes {
  const writes = buildSensorChange(sensors);
  for (const [position, sensorId] of Object.entries(sensors)) {
    Object.assign(writes, buildBindingWrite(boundBy, position, sensorId));
    writes[`sensorClaims/${sensorId}`] = { vehicleId: "tractor" };
  }
  return writes;
}

export function buildSensorRemoval(sensors: SensorMap): Writes {
  const writes = buildSensorChange(sensors);
  for (const [position, sensorId] of Object.entries(sensors)) {
    writes[`bindings/tractor_${position}`] = null;
    writes[`sensorClaims/${sensorId}`] = null;
  }
  return writes;
}

export function buildHolderChange(vehicleIds: string[], coupledBy: string | null): Writes {
  const fields = { coupledBy, syncTimestamp: serverTimestamp() };
  return Object.fromEntries(vehicleIds.map((vehicleId) => [`vehicles/${vehicleId}`, fields]));
}

export function buildCouplingWrite({ id, ...fields }: Coupling): Writes {
  return { [`couplings/${id}`]: { ...fields, endedBy: null } };
}

export function buildCouplingStart(coupling: Coupling): Writes {
  return {
    ...buildCouplingWrite(coupling),
    ...buildHolderChange(listVehicleIds(coupling), coupling.driverId),
    [`openCouplings/${coupling.driverId}`]: { couplingId: coupling.id, lastRotationId: null },
  };
}

export function buildCouplingEnd(coupling: Coupling): Writes {
  return {
    [`couplings/${coupling.id}`]: { endedAt: END_TIME },
    ...buildHolderChange(listVehicleIds(coupling), null),
    [`openCouplings/${coupling.driverId}`]: null,
  };
}

export function buildCouplingChange(previous: Coupling, next: Coupling): Writes {
  const writes = { ...buildCouplingEnd(previous), ...buildCouplingStart(next) };
  for (const vehicleId of listVehicleIds(previous)) {
    if (listVehicleIds(next).includes(vehicleId)) delete writes[`vehicles/${vehicleId}`];
  }
  return writes;
}

export function buildAlarmWrite({ id, ...fields }: Alarm, overrides: object = {}): Writes {
  return { [`alarms/${id}`]: { ...fields, ...overrides } };
}

export function buildRotationWrites({ id, ...rotation }: RotationLog): Writes {
  return {
    [`rotationLogs/${id}`]: rotation,
    [`openCouplings/${rotation.by}`]: { lastRotationId: id },
    ...buildVehicleUpdate(rotation.vehicleId),
    ...buildBindingWrite(rotation.by, rotation.toPosition, rotation.sensorId),
    ...buildBindingWrite(rotation.by, rotation.fromPosition, rotation.swappedSensorId),
  };
}
