import { SEED_UNITS } from "@/dev/seed/units";
import { buildCoupling } from "@/tests/support/emulator/records";
import { listCoupledDrivers, searchCoupledDrivers } from "./coupledDrivers";

const COUPLINGS = [
  buildCoupling("second", { tractorId: "t-102" }),
  buildCoupling("first", { tractorId: "t-101", trailerIds: ["tr-5307", "tr-1102"] }),
];
const USER_NAMES = new Map([
  ["first", "Luis Ortega"],
  ["second", "Renee Calloway"],
]);
const UNITS_BY_ID = new Map(SEED_UNITS.map((unit) => [unit.vehicle.id, unit]));
const DRIVERS = listCoupledDrivers(COUPLINGS, USER_NAMES, UNITS_BY_ID);

test("orders drivers by name and their units from front to rear", () => {
  expect(DRIVERS).toMatchObject([
    { driverName: "Luis Ortega", unitNumbers: ["T-101", "TR-5307", "TR-1102"] },
    { driverName: "Renee Calloway", unitNumbers: ["T-102"] },
  ]);
});

test("lists a coupling whose driver and unit are not loaded", () => {
  expect(listCoupledDrivers([COUPLINGS[0]], new Map(), new Map())).toMatchObject([
    { driverName: "Unknown user", unitNumbers: ["Unknown unit"] },
  ]);
});

test.each([
  ["CALLO", ["Renee Calloway"]],
  ["tr 53", ["Luis Ortega"]],
  ["101tr", []],
])("the query %p matches %p", (query, expectedNames) => {
  const matches = searchCoupledDrivers(DRIVERS, query);
  expect(matches.map(({ driverName }) => driverName)).toEqual(expectedNames);
});
