import { getSeedUnit } from "@/dev/seed/units";
import { listUnavailableUnits } from "./unitAvailability";

const SELECTION = { tractorId: "t-101", trailerIds: ["tr-5307"] };

function listMessages(trailerChanges) {
  const trailer = getSeedUnit("TR-5307");
  const unitsById = new Map([
    ["t-101", getSeedUnit("T-101")],
    ["tr-5307", { ...trailer, vehicle: { ...trailer.vehicle, ...trailerChanges } }],
  ]);
  return listUnavailableUnits(SELECTION, unitsById, "driver").map((unit) => unit.message);
}

test.each([
  ["a free unit", { coupledBy: null }],
  ["the driver's own unit", { coupledBy: "driver" }],
])("accepts %s", (_name, changes) => {
  expect(listMessages(changes)).toEqual([]);
});

test.each([
  ["another driver's unit", { coupledBy: "driver2" }, "Another driver has TR-5307."],
  [
    "a deleted unit",
    { deletedAt: "2027-03-01T14:00:00.000Z" },
    "TR-5307 is no longer in your fleet.",
  ],
  ["a unit whose type changed", { type: "tractor" }, "TR-5307 is now a tractor."],
])("reports %s", (_name, changes, expectedMessage) => {
  expect(listMessages(changes)).toEqual([expectedMessage]);
});

test("reports a unit that is not in the cache", () => {
  const unitsById = new Map([["t-101", getSeedUnit("T-101")]]);
  expect(listUnavailableUnits(SELECTION, unitsById, "driver")).toEqual([
    { vehicleId: "tr-5307", reason: "deleted", message: "A unit is no longer in your fleet." },
  ]);
});
