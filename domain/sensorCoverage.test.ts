import { getSeedUnit } from "@/dev/seed/units";
import { describeMissingSensors } from "./sensorCoverage";

test("returns null if every tire is bound", () => {
  expect(describeMissingSensors(getSeedUnit("T-101"))).toBeNull();
});

test("counts the unbound tires", () => {
  const unit = { ...getSeedUnit("T-101"), sensors: { "A1-L": "AB12CD" } };
  expect(describeMissingSensors(unit)).toBe("9 sensors missing");
});

test("describes a unit without any sensor", () => {
  expect(describeMissingSensors({ ...getSeedUnit("T-101"), sensors: {} })).toBe("No sensors yet");
});
