import type { SensorMap } from "@/domain/model";
import { listPositions } from "@/domain/positions";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import {
  buildAxles,
  buildSensors,
  END_TIME,
  STEER_SENSORS,
} from "@/tests/support/emulator/records";

import type { FleetFixture } from "./fixtures";
import { setUpCoupledFleet, setUpFleet } from "./fixtures";
import { createClient, expectAtomicWrites } from "./rulesClient";
import {
  buildSensorAddition,
  buildSensorChange,
  buildSensorRemoval,
  buildVehicleDeletion,
  buildVehicleUpdate,
  overrideFields,
} from "./writes";

const NEW_SENSOR = { "A2-L-O": "AB12CD" };

function buildLayoutChange(layout: string) {
  const axles = buildAxles(layout);
  return buildVehicleUpdate("tractor", { axles, positions: listPositions(axles) });
}

describe("valid writes", () => {
  it("binds a sensor only together with its claim and the vehicle's version", async () => {
    const { fleet, admin } = await setUpFleet();
    await expectAtomicWrites(admin, buildSensorAddition(fleet.admin.id, NEW_SENSOR));
  });

  it("unbinds a sensor only together with its claim and the vehicle's version", async () => {
    const { admin } = await setUpFleet();
    await expectAtomicWrites(admin, buildSensorRemoval({ "A1-L": "AA0001" }));
  });

  it("requires every write to unbind the sensor that lastChangedSensors already names", async () => {
    const { fleet, admin } = await setUpFleet();
    await admin.commitWrites(buildSensorAddition(fleet.admin.id, NEW_SENSOR));
    const removal = buildSensorRemoval(NEW_SENSOR);
    await expectAtomicWrites(
      admin,
      overrideFields(removal, "vehicles/tractor", { updatedAt: END_TIME }),
    );
  });

  it("replaces a sensor only together with both claims and the vehicle's version", async () => {
    const { fleet, admin } = await setUpFleet();
    await expectAtomicWrites(admin, {
      ...buildSensorRemoval({ "A1-L": "AA0001" }),
      ...buildSensorAddition(fleet.admin.id, { "A1-L": "F91C30D2" }),
      ...buildSensorChange({ "A1-L": "AA0001" }, { "A1-L": "F91C30D2" }),
    });
  });
});

describe("a vehicle with six dual axles", () => {
  const axles = buildAxles("D-D-D-D-D-D");
  const allSensors = buildSensors(axles);

  async function setUpVehicle(sensors: SensorMap) {
    const fleet = await createTestFleet();
    await fleet.addUnit("tractor", { axles }, sensors);
    return { fleet, admin: createClient(fleet, fleet.admin) };
  }

  it("takes nine new bindings in one commit", async () => {
    const { fleet, admin } = await setUpVehicle({});
    const sensors = Object.fromEntries(Object.entries(allSensors).slice(0, 9));
    expect(await admin.commitWrites(buildSensorAddition(fleet.admin.id, sensors))).toBe("allowed");
  });

  it("is deleted with its 24 sensors in one commit", async () => {
    const { admin } = await setUpVehicle(allSensors);
    const writes = { ...buildSensorRemoval(allSensors), ...buildVehicleDeletion("tractor") };
    expect(await admin.commitWrites(writes)).toBe("allowed");
  });

  it("releases 24 sensors in one layout change", async () => {
    const { admin } = await setUpVehicle(allSensors);
    const writes = { ...buildSensorRemoval(allSensors), ...buildLayoutChange("S-S") };
    expect(await admin.commitWrites(writes)).toBe("allowed");
  });
});

describe("invalid writes", () => {
  let fixture: FleetFixture;
  const buildAddition = (sensors: SensorMap) =>
    buildSensorAddition(fixture.fleet.admin.id, sensors);

  beforeAll(async () => {
    fixture = await setUpCoupledFleet();
    await fixture.fleet.addUnit("holder", {}, { "A1-L": "BB0001" });
  });

  it.each<[string, SensorMap]>([
    ["a sensor of another vehicle", { "A2-L-O": "BB0001" }],
    ["a sensor of another position", { "A2-L-O": "AA0001" }],
    ["one sensor to two positions", { "A2-L-O": "AB12CD", "A2-L-I": "AB12CD" }],
    ["a position outside the layout", { "A4-L": "AB12CD" }],
    ["a lower-case sensor ID", { "A2-L-O": "ab12cd" }],
    ["a sensor ID of five digits", { "A2-L-O": "AB12C" }],
    ["a sensor ID of nine digits", { "A2-L-O": "AB12CD345" }],
  ])("denies binding %s", async (_, sensors) => {
    expect(await fixture.admin.commitWrites(buildAddition(sensors))).toBe("denied");
  });

  it("denies a second binding under an existing claim", async () => {
    const writes = buildAddition({ "A2-L-O": "AA0001" });
    delete writes["sensorClaims/AA0001"];
    expect(await fixture.admin.commitWrites(writes)).toBe("denied");
  });

  it.each([
    ["bindings/tractor_A2-L-O", { extra: 1 }],
    ["bindings/tractor_A2-L-O", { position: "A2-L-I" }],
    ["bindings/tractor_A2-L-O", { boundBy: "other" }],
    ["bindings/tractor_A2-L-O", { boundAt: 0 }],
    ["sensorClaims/AB12CD", { extra: 1 }],
    ["sensorClaims/AB12CD", { vehicleId: "spare" }],
  ])("denies %s with %j", async (path, fields) => {
    const writes = overrideFields(buildAddition(NEW_SENSOR), path, fields);
    expect(await fixture.admin.commitWrites(writes)).toBe("denied");
  });

  it("denies a layout change that releases the sensors of a coupled vehicle", async () => {
    const writes = { ...buildSensorRemoval(STEER_SENSORS), ...buildLayoutChange("D-D") };
    expect(await fixture.admin.commitWrites(writes)).toBe("denied");
  });
});
