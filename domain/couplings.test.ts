import { formatUnitRole, listVehicleIds } from "./couplings";

it("lists the vehicles from front to rear", () => {
  expect(listVehicleIds({ tractorId: "c", trailerIds: ["b", "a"] })).toEqual(["c", "b", "a"]);
});

it("names each unit by its index", () => {
  expect([0, 1, 2].map(formatUnitRole)).toEqual(["Tractor", "Trailer 1", "Trailer 2"]);
});
