import { getSeedUnit } from "@/dev/seed/units";
import {
  DEFAULT_AXLES,
  duplicateSettings,
  hasDefaultAxles,
  listReleasedSensors,
  resizeAxles,
} from "./vehicleSettings";

const { vehicle } = getSeedUnit("T-102");

test("a duplicate has the layout and limits of its source, and none of its identity", () => {
  expect(duplicateSettings(vehicle)).toEqual({
    type: "tractor",
    unitNumber: "",
    vin: null,
    make: null,
    model: null,
    year: null,
    axles: [
      { index: 1, dual: false, limits: { lowKpa: 683, highKpa: 948, highTempC: 75 } },
      { index: 2, dual: true, limits: null },
      { index: 3, dual: true, limits: null },
    ],
    defaultLimits: { lowKpa: 620, highKpa: 830, highTempC: 75 },
  });
});

test.each([
  ["T-101", true],
  ["TR-5307", true],
  ["T-102", false],
  ["T-118", false],
  ["TR-4431", false],
])("hasDefaultAxles of %s is %s", (unitNumber, expected) => {
  expect(hasDefaultAxles(getSeedUnit(unitNumber).vehicle)).toBe(expected);
});

test("an added axle is dual and inherits the default limits", () => {
  expect(resizeAxles(vehicle.axles, 4)[3]).toEqual({ index: 4, dual: true, limits: null });
});

test("a lower axle count removes the rear axles", () => {
  expect(resizeAxles(vehicle.axles, 2).map((axle) => axle.index)).toEqual([1, 2]);
});

test("releases the sensors of a removed axle and of an axle that becomes dual", () => {
  const sensors = { "A3-R-O": "000003", "A2-L-O": "000002", "A1-L": "000001" };
  expect(listReleasedSensors({ vehicle, sensors }, DEFAULT_AXLES.trailer)).toEqual([
    { position: "A1-L", sensorId: "000001" },
    { position: "A3-R-O", sensorId: "000003" },
  ]);
});
