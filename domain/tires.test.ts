import { getSeedUnit } from "@/dev/seed/units";
import { listTires } from "./tires";

it("gives each tire the limits of its axle", () => {
  const lowLimits = listTires(getSeedUnit("T-102"), 0).map((tire) => tire.limits.lowKpa);
  expect(lowLimits).toEqual([683, 683, 620, 620, 620, 620, 620, 620, 620, 620]);
});

it("lists an unbound position with a null sensorId", () => {
  const tire = listTires(getSeedUnit("T-103"), 0).at(-1);
  expect(tire).toMatchObject({ position: "A3-R-O", sensorId: null });
});
