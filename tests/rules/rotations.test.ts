import {
  buildCoupling,
  buildRotation,
  END_TIME,
  START_TIME,
} from "@/tests/support/emulator/records";

import type { CoupledFleetFixture } from "./fixtures";
import { setUpCoupledFleet } from "./fixtures";
import { expectAtomicWrites } from "./rulesClient";
import {
  buildBindingWrite,
  buildCouplingStart,
  buildRotationWrites,
  buildVehicleUpdate,
  overrideFields,
} from "./writes";

describe("valid writes", () => {
  it("swaps two sensors only with every write", async () => {
    const { fleet, driver } = await setUpCoupledFleet();
    await expectAtomicWrites(driver, buildRotationWrites(buildRotation(fleet.driver.id)));
  });

  it("moves a sensor to an empty position only with every write", async () => {
    const { fleet, driver } = await setUpCoupledFleet();
    const move = buildRotation(fleet.driver.id, { toPosition: "A2-L-O", swappedSensorId: null });
    await expectAtomicWrites(driver, buildRotationWrites(move));
  });
});

describe("invalid writes", () => {
  let fixture: CoupledFleetFixture;

  beforeAll(async () => {
    fixture = await setUpCoupledFleet();
  });

  function buildWrites(overrides: object = {}) {
    return buildRotationWrites(buildRotation(fixture.fleet.driver.id, { id: "new", ...overrides }));
  }

  it.each([
    ["adds a sensor", { sensorId: "AB12CD" }],
    ["drops the sensor at toPosition", { swappedSensorId: null }],
    ["duplicates a sensor", { swappedSensorId: "AA0001" }],
    ["leaves the layout", { toPosition: "A4-L", swappedSensorId: null }],
    ["names one position twice", { toPosition: "A1-L", swappedSensorId: "AA0001" }],
    ["starts at an empty position", { fromPosition: "A2-L-O", sensorId: null }],
  ])("denies a rotation that %s", async (_, overrides) => {
    expect(await fixture.driver.commitWrites(buildWrites(overrides))).toBe("denied");
  });

  it.each([
    ["rotationLogs/new", { extra: 1 }],
    ["rotationLogs/new", { by: "other" }],
    ["rotationLogs/new", { at: "today" }],
    ["bindings/tractor_A1-L", { sensorId: "AA0001" }],
    ["bindings/tractor_A1-L", { position: "A2-L-O" }],
    ["bindings/tractor_A1-L", { boundBy: "other" }],
    ["vehicles/tractor", { updatedAt: START_TIME }],
    ["vehicles/tractor", { make: "Mack" }],
  ])("denies a rotation that writes %s with %j", async (path, fields) => {
    const writes = overrideFields(buildWrites(), path, fields);
    expect(await fixture.driver.commitWrites(writes)).toBe("denied");
  });

  it("denies a rotation that also writes a third position", async () => {
    const thirdBinding = buildBindingWrite(fixture.fleet.driver.id, "A2-L-O", "AA0001");
    expect(await fixture.driver.commitWrites({ ...buildWrites(), ...thirdBinding })).toBe("denied");
  });

  it("denies a coupled driver a rotation on another driver's vehicle", async () => {
    const { fleet, otherDriver } = fixture;
    const coupling = buildCoupling(fleet.otherDriver.id, { tractorId: "spare" });
    await otherDriver.commitWrites(buildCouplingStart(coupling));
    const writes = buildRotationWrites(buildRotation(fleet.otherDriver.id));
    expect(await otherDriver.commitWrites(writes)).toBe("denied");
  });
});

describe("a stored rotation log", () => {
  it.each([
    ["is immutable", { "rotationLogs/stored": { at: END_TIME } }],
    ["does not authorize another binding write", { "bindings/tractor_A1-L": null }],
    [
      "does not authorize another vehicle write",
      buildVehicleUpdate("tractor", { updatedAt: END_TIME }),
    ],
  ])("%s", async (_, writes) => {
    const { fleet, driver } = await setUpCoupledFleet();
    await driver.commitWrites(
      buildRotationWrites(buildRotation(fleet.driver.id, { id: "stored" })),
    );
    expect(await driver.commitWrites(writes)).toBe("denied");
  });
});
