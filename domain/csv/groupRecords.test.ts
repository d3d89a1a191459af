import { getSensorsByUnitNumber, HEADER, parseLines } from "@/tests/support/fleetCsv";

it("continues the previous vehicle on a blank unit number", () => {
  const file = parseLines(HEADER, "T-1,tractor,S-D", ",,,A1-R,AA0002");
  expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": { "A1-R": "AA0002" } });
});

it("merges non-adjacent rows without regard to letter case", () => {
  const file = parseLines(HEADER, "T-1,tractor,S-D", "T-2,tractor,S-D", "t-1,,,A1-R,AA0002");
  expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": { "A1-R": "AA0002" }, "T-2": {} });
});

it("accepts a vehicle's own columns after its sensor rows", () => {
  const file = parseLines(HEADER, "T-1,,,A1-R,AA0002", "T-1,tractor,S-D");
  expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": { "A1-R": "AA0002" } });
});

it.each(["T-2,truck,S-D", ",tractor,S-D", "T-2", `${"T".repeat(21)},tractor,S-D`])(
  "does not attach the sensors below the bad row %j to the previous vehicle",
  (badRow) => {
    const file = parseLines(HEADER, "T-1,tractor,S-D", badRow, ",,,A1-R,AA0002");
    expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": {} });
  },
);

it("reports each row of a vehicle without a unit number", () => {
  expect(parseLines(HEADER, ",tractor,S-D", ",,,A1-R,AA0002").errors).toEqual([
    { row: 2, message: "This row describes a vehicle but has no unit number." },
    { row: 3, message: "Enter a unit number to show which vehicle this row is for." },
  ]);
});
