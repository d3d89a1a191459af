import { createStoredUnit, HEADER, LIMITS_HEADER, parseLines } from "@/tests/support/fleetCsv";
import { planImport } from "./planImport";

const file = parseLines(HEADER, "t-1,tractor,S-D,A1-L,AA0001", ",,,A1-R,AA0002");

it("adds a vehicle that the fleet lacks", () => {
  expect(planImport(file, [])).toMatchObject({
    newVehicles: [
      {
        row: 2,
        settings: { unitNumber: "t-1" },
        newBindings: [
          { row: 2, position: "A1-L", sensorId: "AA0001" },
          { row: 3, position: "A1-R", sensorId: "AA0002" },
        ],
      },
    ],
    newSensorCount: 2,
  });
});

it("adds only the missing bindings after an interruption", () => {
  const plan = planImport(file, [createStoredUnit({}, { "A1-L": "AA0001" })]);
  expect(plan).toMatchObject({
    newVehicles: [],
    newSensorCount: 1,
    existingSensorCount: 1,
    errors: [],
  });
  expect(plan.existingVehicles[0].newBindings).toMatchObject([
    { position: "A1-R", sensorId: "AA0002" },
  ]);
});

it("reuses the unit number of a deleted vehicle", () => {
  const plan = planImport(file, [createStoredUnit({ deletedAt: "2026-01-02T00:00:00.000Z" })]);
  expect(plan.newVehicles).toHaveLength(1);
});

it("does not overwrite an occupied position", () => {
  expect(planImport(file, [createStoredUnit({}, { "A1-L": "BB0001" })])).toMatchObject({
    newSensorCount: 1,
    errors: [
      { row: 2, message: "T-1 already has sensor BB0001 at A1-L. Replace it on the tire map." },
    ],
  });
});

it("does not move a sensor from another vehicle", () => {
  const fleet = [createStoredUnit({ unitNumber: "T-9" }, { "A2-L-O": "AA0002" })];
  expect(planImport(file, fleet)).toMatchObject({
    newSensorCount: 1,
    errors: [{ row: 3, message: "Sensor AA0002 is already on T-9 at A2-L-O." }],
  });
});

it("does not undo a rotation", () => {
  const plan = planImport(file, [createStoredUnit({}, { "A2-L-O": "AA0001" })]);
  expect(plan.existingVehicles[0].newBindings).toMatchObject([
    { position: "A1-R", sensorId: "AA0002" },
  ]);
});

it("checks positions against the stored layout", () => {
  const longerFile = parseLines(HEADER, "T-1,tractor,S-D-D,A3-L-O,AA0001");
  expect(planImport(longerFile, [createStoredUnit()])).toMatchObject({
    newSensorCount: 0,
    errors: [{ row: 2, message: "T-1 has axles S-D in your fleet, so it has no A3-L-O." }],
  });
});

it("adds no sensors to a stored vehicle of another type", () => {
  expect(planImport(file, [createStoredUnit({ type: "trailer" })])).toMatchObject({
    existingVehicles: [],
    errors: [
      {
        row: 2,
        message: "T-1 is a trailer in your fleet, not a tractor. Its sensors are left out.",
      },
    ],
  });
});

it("adds no sensors to a stored vehicle with another VIN", () => {
  const vinFile = parseLines(`${HEADER},VIN`, "T-1,tractor,S-D,A1-L,AA0001,3AKJHHDR0NS000002");
  expect(planImport(vinFile, [createStoredUnit({ vin: "3AKJHHDR0NS000001" })])).toMatchObject({
    existingVehicles: [],
    errors: [{ row: 2, message: expect.stringContaining("T-1 has VIN 3AKJHHDR0NS000001") }],
  });
});

it("lists the settings in which the file differs", () => {
  const otherFile = parseLines(`${LIMITS_HEADER},Make`, "T-1,tractor,S-S,A1-L,,700,,,Volvo");
  const { existingVehicles } = planImport(otherFile, [createStoredUnit({ make: "Mack" })]);
  expect(existingVehicles[0].differingSettings).toEqual(["Make", "Axles", "Limits"]);
});

it("does not list a setting that the file omits", () => {
  const defaultLimits = { lowKpa: 700, highKpa: 900, highTempC: 80 };
  const plan = planImport(file, [createStoredUnit({ make: "Mack", defaultLimits })]);
  expect(plan.existingVehicles[0].differingSettings).toEqual([]);
});

it("merges file errors and fleet conflicts in row order", () => {
  const badFile = parseLines(HEADER, "T-1,tractor,S-D,A1-L,AA0001", ",,,A1-R,XYZ");
  const plan = planImport(badFile, [createStoredUnit({}, { "A1-L": "BB0001" })]);
  expect(plan.errors.map(({ row }) => row)).toEqual([2, 3]);
});
