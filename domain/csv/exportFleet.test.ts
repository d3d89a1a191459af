import fc from "fast-check";
import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { createStoredUnit, getSensorsByUnitNumber, parseLines } from "@/tests/support/fleetCsv";
import { formatFleetCsv, formatFleetTemplate } from "./exportFleet";
import { planImport } from "./planImport";

const PSI_UNITS = { pressureUnit: "psi", tempUnit: "F" };

function reimportFleet(fleet, displayUnits = PSI_UNITS) {
  return parseLines(formatFleetCsv(fleet, displayUnits));
}

it("writes a vehicle row followed by a row for each sensor", () => {
  const text = formatFleetCsv([createStoredUnit({ year: 2022 }, { "A1-R": "AB12CD" })], PSI_UNITS);
  expect(text.split("\r\n")).toEqual([
    "\uFEFFUnit number,Type,Axles,Position,Sensor ID,VIN,Make,Model,Year,Low (psi),High (psi),High temp (F)",
    "T-1,tractor,S-D,,,,,,2022,89.92,120.38,167",
    "T-1,,,A1-R,AB12CD,,,,,,,",
    "",
  ]);
});

it("orders vehicles naturally", () => {
  const fleet = ["T-10", "T-2"].map((unitNumber) => createStoredUnit({ unitNumber }));
  expect(Object.keys(getSensorsByUnitNumber(reimportFleet(fleet)))).toEqual(["T-2", "T-10"]);
});

it("omits deleted vehicles", () => {
  const fleet = [createStoredUnit({ deletedAt: "2026-01-02T00:00:00.000Z" })];
  expect(formatFleetCsv(fleet, PSI_UNITS)).not.toContain("T-1");
});

it.each(["=A1", "+1", "-1", "@home", "'=A1", "'57", "007", 'a,"b";=c', "拖车 Ü"])(
  "round-trips the text %j",
  (text) => {
    const details = { unitNumber: text, make: text, model: text };
    expect(reimportFleet([createStoredUnit(details)]).vehicles[0].settings).toMatchObject(details);
  },
);

it("round-trips numeric-looking sensor IDs", () => {
  const sensors = { "A1-L": "12E345", "A1-R": "001234" };
  const file = reimportFleet([createStoredUnit({}, sensors)]);
  expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": sensors });
});

it("plans no change when 1,200 exported vehicles are imported again", () => {
  const fleet = createLargeFleet(1200);
  const plan = planImport(reimportFleet(fleet), fleet);
  expect(plan).toMatchObject({
    newVehicles: [],
    newSensorCount: 0,
    existingSensorCount: 10_200,
    errors: [],
  });
  expect(plan.existingVehicles.flatMap(({ differingSettings }) => differingSettings)).toEqual([]);
});

describe.each([
  PSI_UNITS,
  { pressureUnit: "kPa", tempUnit: "C" },
  { pressureUnit: "bar", tempUnit: "C" },
])("in $pressureUnit and $tempUnit", (displayUnits) => {
  it("round-trips default limits and the limits of an axle without sensors", () => {
    const createTenths = (min, max) => fc.integer({ min, max }).map((tenths) => tenths / 10);
    const limitsArbitrary = fc.record({
      lowKpa: createTenths(1000, 6999),
      highKpa: createTenths(7000, 12_000),
      highTempC: createTenths(400, 1200),
    });
    const property = fc.property(limitsArbitrary, limitsArbitrary, (defaultLimits, limits) => {
      const axles = [
        { index: 1, dual: false, limits: null },
        { index: 2, dual: true, limits },
      ];
      const file = reimportFleet([createStoredUnit({ defaultLimits, axles })], displayUnits);
      expect(file.vehicles[0].settings).toMatchObject({ defaultLimits, axles });
    });
    fc.assert(property, { seed: 1 });
  });

  it("writes a template that imports without errors", () => {
    const plan = planImport(parseLines(formatFleetTemplate(displayUnits)), []);
    expect(plan).toMatchObject({ errors: [], ignoredColumns: [], newSensorCount: 4 });
  });
});
