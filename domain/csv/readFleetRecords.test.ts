import { getSensorsByUnitNumber, HEADER, parseLines } from "@/tests/support/fleetCsv";
import { parseFleetFile } from "./parseFleetFile";

const ROW = "T-1,tractor,S-D,A1-L,AB12CD";
const TEXT = `${HEADER}\n${ROW}\n`;

function expectRefusal(file, row, message) {
  expect(file).toMatchObject({
    vehicles: [],
    errors: [{ row, message: expect.stringContaining(message) }],
  });
}

describe("file variants", () => {
  it.each([
    ["semicolons", TEXT.replaceAll(",", ";")],
    ["tabs", TEXT.replaceAll(",", "\t")],
    ["a byte order mark", `\uFEFF${TEXT}`],
    ["mixed line endings", `Fleet\r${HEADER}\r\n${ROW}\n`],
    ["a delimiter hint", `sep=;\r\n${TEXT.replaceAll(",", ";")}`],
    ["a title with another delimiter", `North, South, East\n${TEXT.replaceAll(",", ";")}`],
    ["empty rows", `\n${HEADER}\n,,,,\n  \n${ROW}\n\n`],
    ["another column order", "SENSOR_ID, position,axles,TYPE,Unit #\nAB12CD,A1-L,S-D,tractor,T-1"],
    ["a repeated header", `${HEADER}\n${TEXT}${HEADER}`],
    ["quoted cells after spaces", `${HEADER}\n "T-1", "tractor", "S-D", "A1-L", "AB12CD"`],
    ["other case and spacing in cells", `${HEADER}\n T-1 , TRACTOR ,s – d,a1 l,ab 12 cd`],
    ["a trailing delimiter", `${HEADER}\n${ROW},`],
  ])("accepts %s", (_, text) => {
    const file = parseLines(text);
    expect(file.errors).toEqual([]);
    expect(getSensorsByUnitNumber(file)).toEqual({ "T-1": { "A1-L": "AB12CD" } });
  });

  it("lists unknown columns as ignored", () => {
    const file = parseLines(`${HEADER},Highway miles,Lowboy`, `${ROW},9000,no`);
    expect(file).toMatchObject({ errors: [], ignoredColumns: ["Highway miles", "Lowboy"] });
  });

  it("applies a repeated header's units to the rows below it", () => {
    const { vehicles } = parseLines(
      `${HEADER},Low (psi)`,
      "T-1,tractor,S-D,,,100",
      `${HEADER},Low (kPa)`,
      "T-2,tractor,S-D,,,100",
    );
    expect(vehicles.map(({ settings }) => settings.defaultLimits.lowKpa)).toEqual([689.5, 100]);
  });

  it.each([
    ["LOW ( PSI )", "100", { lowKpa: 689.5 }],
    ["low_kpa", "650", { lowKpa: 650 }],
    ["Max pressure [Bar]", "9", { highKpa: 900 }],
    ["High temp (°F)", "176", { highTempC: 80 }],
    ["high temperature ℃", "90", { highTempC: 90 }],
  ])("reads the unit of the header %j", (label, value, expected) => {
    const { vehicles } = parseLines(`${HEADER},${label}`, `T-1,tractor,S-D,,,${value}`);
    expect(vehicles[0].settings.defaultLimits).toMatchObject(expected);
  });
});

describe("row numbers", () => {
  const badRow = "T-1,,,A1-R,XYZ";

  it("counts title rows and empty rows", () => {
    expect(parseLines("Fleet", "", HEADER, ROW, "", badRow).errors).toMatchObject([{ row: 6 }]);
  });

  it("counts a multi-line cell as one row", () => {
    const { errors } = parseLines(`${HEADER},Notes`, `${ROW},"one\ntwo"`, badRow);
    expect(errors).toMatchObject([{ row: 3 }]);
  });

  it("does not count the delimiter hint", () => {
    expect(parseLines("sep=,", HEADER, ROW, badRow).errors).toMatchObject([{ row: 3 }]);
  });
});

describe("refusals", () => {
  it.each([
    ["Latin-1", Buffer.from(TEXT.replace("T-1", "Ü-1"), "latin1")],
    ["UTF-16 with a byte order mark", Buffer.from(`\uFEFF${TEXT}`, "utf16le")],
    ["UTF-16LE without a byte order mark", Buffer.from(TEXT, "utf16le")],
    ["UTF-16BE without a byte order mark", Buffer.from(TEXT, "utf16le").swap16()],
  ])("refuses %s", (_, bytes) => {
    expectRefusal(parseFleetFile(bytes), 0, "choose Save As, then “CSV UTF-8”");
  });

  it("refuses more than 10 MB", () => {
    expectRefusal(parseFleetFile(new Uint8Array(10_485_761)), 0, "larger than 10 MB");
  });

  it("accepts 5,000 vehicles", () => {
    const rows = Array.from({ length: 5000 }, (_, index) => `T-${index},tractor,S-D`);
    expect(parseLines(HEADER, ...rows).vehicles).toHaveLength(5000);
  });

  it("refuses 5,001 vehicles", () => {
    const rows = Array.from({ length: 5001 }, (_, index) => `T-${index},tractor,S-D`);
    expectRefusal(parseLines(HEADER, ...rows), 0, "more than 5,000 vehicles");
  });

  it.each(["", ROW])("refuses the headerless file %j", (text) => {
    expectRefusal(parseLines(text), 0, "no header row");
  });

  it("refuses a header without rows", () => {
    expectRefusal(parseLines(HEADER), 0, "no vehicles");
  });

  it.each(["T-2,trailer,D-D", "T-1,,,A1-R,AA0002"])(
    "refuses the row %j above the header",
    (row) => {
      expectRefusal(parseLines(row, HEADER, ROW), 1, "above the header");
    },
  );

  it("names the missing columns", () => {
    const file = parseLines("Fleet", "Unit number;Type;Position", "T-1;tractor;A1-L");
    expectRefusal(file, 2, "The header is missing Axles and Sensor ID.");
  });

  it("refuses a duplicate column", () => {
    expectRefusal(parseLines(`${HEADER},Low (psi),Low (bar)`, ROW), 1, "two Low columns");
  });

  it.each(["Low", "High (atm)", "High temp", "High temp (psi)"])(
    "refuses the limit header %j",
    (label) => {
      expectRefusal(parseLines(`${HEADER},${label}`, ROW), 1, `“${label}” column is unclear`);
    },
  );

  it("refuses an unclosed quote at the row that opens it", () => {
    expectRefusal(parseLines(HEADER, ROW, '"T-2,tractor,S-D', ROW), 3, "quotation mark");
  });
});
