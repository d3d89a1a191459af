import { getSensorsByUnitNumber, HEADER, parseLines } from "@/tests/support/fleetCsv";

const FIRST_ROW = "T-1,tractor,S-D,A1-L,AA0001";

it.each([
  ["12E345", "12E345"],
  ["001234", "001234"],
  ["'123456", "123456"],
])("reads the numeric-looking ID %s", (cell, expected) => {
  const file = parseLines(HEADER, `T-1,tractor,S-D,A1-L,${cell}`);
  expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": { "A1-L": expected } });
});

it.each(["1.20E+45", '"1,2E+45"', "1E+100", "1234", "0", "123456.0"])(
  "reports the ID %s as converted by a spreadsheet",
  (cell) => {
    expect(parseLines(HEADER, `T-1,tractor,S-D,A1-L,${cell}`).errors).toEqual([
      { row: 2, message: expect.stringContaining("turned this ID into a number") },
    ]);
  },
);

describe.each([
  ["A1-R,AB12", "Sensor ID “AB12”: Enter 6 to 8 characters, using only 0–9 and A–F."],
  [",AA0002", "Position is blank: Enter a position such as A1-L or A2-R-O."],
  ["LF,AA0002", "Position “LF”: Enter a position such as A1-L or A2-R-O."],
  ["A3-L,AA0002", "Position A3-L does not exist on axles S-D."],
  ["A1-L-O,AA0002", "Position A1-L-O does not exist on axles S-D. That axle has A1-L and A1-R."],
  ["A1-L,AA0002", "Duplicate position: row 2 already puts AA0001 on T-1 at A1-L."],
  ["A1-R,00aa0001", "Duplicate sensor: row 2 already puts AA0001 on T-1 at A1-L."],
])("the bad binding %j", (cells, message) => {
  const file = parseLines(HEADER, FIRST_ROW, `T-1,,,${cells}`);

  it("is reported with its row and cause", () => {
    expect(file.errors).toEqual([{ row: 3, message }]);
  });

  it("does not affect the vehicle's other sensors", () => {
    expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": { "A1-L": "AA0001" } });
  });
});

it("ignores an exact repetition of a row", () => {
  const file = parseLines(HEADER, FIRST_ROW, FIRST_ROW);
  expect(file).toMatchObject({ errors: [], vehicles: [{ bindings: [{ row: 2 }] }] });
});

it("assigns a sensor that two vehicles list to the earlier row", () => {
  const file = parseLines(HEADER, "T-1,tractor,S-D", "T-2,tractor,S-D,A1-L,AA0001", FIRST_ROW);
  expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": {}, "T-2": { "A1-L": "AA0001" } });
});

it("joins the causes of one row into one error", () => {
  expect(parseLines(HEADER, "T-1,truck,S-D,A1-L,XYZ").errors).toEqual([
    { row: 2, message: expect.stringMatching(/^Type “truck”.* Sensor ID “XYZ”/) },
  ]);
});
