import { HEADER, LIMITS_HEADER, parseLines } from "@/tests/support/fleetCsv";

const DETAILS_HEADER = `${HEADER},VIN,Make,Model,Year`;

function expectRejectedVehicle(file, row, message) {
  expect(file).toMatchObject({
    vehicles: [],
    errors: [{ row, message: expect.stringContaining(message) }],
  });
}

describe("vehicle columns", () => {
  it("reads every setting", () => {
    const file = parseLines(DETAILS_HEADER, 'Ü-1,trailer,SD,,,1grAA0621kb000001,Kögel,"A, B",2019');
    expect(file.vehicles[0].settings).toEqual({
      type: "trailer",
      unitNumber: "Ü-1",
      vin: "1GRAA0621KB000001",
      make: "Kögel",
      model: "A, B",
      year: 2019,
      axles: [
        { index: 1, dual: false, limits: null },
        { index: 2, dual: true, limits: null },
      ],
      defaultLimits: { lowKpa: 620, highKpa: 830, highTempC: 75 },
    });
  });

  it.each([
    ["T-1,truck,S-D", "Type “truck”: Enter tractor or trailer."],
    ["T-1,,S-D", "Type is blank"],
    ["T-1,tractor", "Axles is blank"],
    ["T-1,tractor,S", "Axles “S”: Enter 2 to 6 axles"],
    ["T-1,tractor,SDDDDDD", "Axles “SDDDDDD”"],
    ["T-1,tractor,S-X", "Axles “S-X”"],
    ["T-1,tractor,S-D,,,123", "VIN “123”"],
    [`T-1,tractor,S-D,,,,${"M".repeat(41)}`, "Use 40 characters or fewer."],
    ["T-1,tractor,S-D,,,,,,22", "Year “22”"],
    ["T-1,tractor,S-D,,,,,,2022,extra", "more cells than the header"],
  ])("rejects the vehicle %j", (row, message) => {
    expectRejectedVehicle(parseLines(DETAILS_HEADER, row), 2, message);
  });

  it("rejects a vehicle whose rows contradict each other", () => {
    expectRejectedVehicle(
      parseLines(HEADER, "T-1,tractor,S-D", "T-1,trailer,sd"),
      3,
      "Type “trailer”: Row 2 says “tractor”. Make the rows agree. Unit “T-1” and its sensors are left out.",
    );
  });
});

describe("limits", () => {
  it("sets the default limits from a row without a position", () => {
    const { settings } = parseLines(LIMITS_HEADER, "T-1,tractor,S-D,,,650,900,80").vehicles[0];
    expect(settings.defaultLimits).toEqual({ lowKpa: 650, highKpa: 900, highTempC: 80 });
  });

  it("applies the limits on a sensor row to that axle only", () => {
    const { vehicles } = parseLines(LIMITS_HEADER, "T-1,tractor,S-D,A2-R-I,AA0001,650,900,80");
    expect(vehicles[0].settings).toMatchObject({
      defaultLimits: { lowKpa: 620, highKpa: 830, highTempC: 75 },
      axles: [{ limits: null }, { limits: { lowKpa: 650, highKpa: 900, highTempC: 80 } }],
    });
  });

  it("completes partial axle limits from the vehicle's default on a later row", () => {
    const { vehicles } = parseLines(LIMITS_HEADER, "T-1,tractor,S-D,A1-L,,850", "T-1,,,,,,950");
    expect(vehicles[0].settings.axles[0].limits).toEqual({
      lowKpa: 850,
      highKpa: 950,
      highTempC: 75,
    });
  });

  it.each([
    ['"1,034"', 1034],
    ['"900,5"', 900.5],
    ["900 KPA", 900],
    ["9.005E+02", 900.5],
  ])("reads the limit %s as %d kPa", (cell, expectedKpa) => {
    const { vehicles } = parseLines(LIMITS_HEADER, `T-1,tractor,S-D,,,,${cell}`);
    expect(vehicles[0].settings.defaultLimits.highKpa).toBe(expectedKpa);
  });

  it.each([
    ["an out-of-range limit", ",,90", "Low “90”: Enter a pressure from 100 to 1200 kPa."],
    ["a unit that differs from the header", ",,110 psi", "Low “110 psi”"],
    ["a low limit above the inherited high", ",,850", "Low would be 850 kPa and High 830 kPa."],
    ["limits on an unknown position", "A3-L,AA0001,650", "need a valid position"],
    ["limits on a sensor without a position", ",AA0001,650", "need a valid position"],
  ])("rejects a vehicle with %s", (_, cells, message) => {
    expectRejectedVehicle(parseLines(LIMITS_HEADER, `T-1,tractor,S-D,${cells}`), 2, message);
  });

  it("rejects a vehicle with two values for one axle's limit", () => {
    const file = parseLines(LIMITS_HEADER, "T-1,tractor,S-D,A1-L,,650", "T-1,,,A1-R,,660");
    expectRejectedVehicle(file, 3, "Low “660”: Row 2 says “650”.");
  });
});
