import { listPositions } from "@/domain/positions";
import { getUnitNumberKey } from "@/domain/unitNumbers";
import { isVinFormatValid } from "@/domain/vin";
import { isCheckDigitValid } from "@/functions/src/vin/checkDigit";
import { lookUpVin } from "@/functions/src/vin/lookUpVin";

import { getSeedUnit, SEED_UNITS } from "./units";

const vehicles = SEED_UNITS.map(({ vehicle }) => vehicle);
const sensorIds = SEED_UNITS.flatMap(({ sensors }) => Object.values(sensors));

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe("SEED_UNITS", () => {
  it.each([
    [14, "tractor"],
    [28, "trailer"],
  ])("has %i vehicles of type %s", (expectedCount, type) => {
    expect(vehicles.filter((vehicle) => vehicle.type === type)).toHaveLength(expectedCount);
  });

  it("has unique unit numbers", () => {
    expect(listDuplicates(vehicles.map(({ unitNumber }) => getUnitNumberKey(unitNumber)))).toEqual(
      [],
    );
  });

  it("binds each sensor once", () => {
    expect(listDuplicates(sensorIds)).toEqual([]);
  });

  it("has sensor IDs of six upper-case hex digits", () => {
    expect(sensorIds.filter((sensorId) => !/^[0-9A-F]{6}$/.test(sensorId))).toEqual([]);
  });

  it("binds AB12CD to A1-L of T-101", () => {
    expect(getSeedUnit("T-101").sensors["A1-L"]).toBe("AB12CD");
  });

  it("leaves 00FF10 unbound", () => {
    expect(sensorIds).not.toContain("00FF10");
  });

  it("gives T-101 the default limits on every axle", () => {
    expect(getSeedUnit("T-101").vehicle).toMatchObject({
      defaultLimits: { lowKpa: 620, highKpa: 830, highTempC: 75 },
      axles: [{ limits: null }, { limits: null }, { limits: null }],
    });
  });

  it("binds every position except one each on T-103 and TR-2814", () => {
    const unboundTires = SEED_UNITS.flatMap(({ vehicle, sensors }) =>
      listPositions(vehicle.axles)
        .filter((position) => !sensors[position])
        .map((position) => `${vehicle.unitNumber} ${position}`),
    );
    expect(unboundTires).toEqual(["T-103 A3-R-O", "TR-2814 A2-R-O"]);
  });

  it("has a 72-tire set with 20-character unit numbers", () => {
    const largestVehicles = vehicles.filter(({ axles }) => listPositions(axles).length === 24);
    expect(largestVehicles.map(({ type, unitNumber }) => [type, unitNumber.length])).toEqual([
      ["tractor", 20],
      ["trailer", 20],
      ["trailer", 20],
    ]);
  });

  it("has only valid VINs", () => {
    expect(vehicles.filter(({ vin }) => !isVinFormatValid(vin) || !isCheckDigitValid(vin))).toEqual(
      [],
    );
  });

  it("has VINs that decode to each vehicle's make, model and year", () => {
    expect(vehicles).toMatchObject(vehicles.map(({ vin }) => lookUpVin(vin, 2027)));
  });
});
