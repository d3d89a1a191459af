import { NEW_VEHICLE_SETTINGS } from "@/domain/vehicleSettings";
import { applyColdPressure, parseLimitsValues } from "./limitsValues";
import {
  createVehicleSchema,
  formatVehicleValues,
  mergeDecodedVin,
  parseVehicleValues,
} from "./vehicleValues";

const UNITS = { pressureUnit: "psi", tempUnit: "F" };
const SETTINGS = { ...NEW_VEHICLE_SETTINGS, unitNumber: "T-1" };
const VALUES = formatVehicleValues(SETTINGS, UNITS);

function listErrors({ limits, ...fields }) {
  const values = { ...VALUES, ...fields, limits: { ...VALUES.limits, ...limits } };
  return createVehicleSchema(UNITS)
    .validate(values, { abortEarly: false })
    .then(
      () => [],
      (error) => error.inner.map(({ path, message }) => `${path}: ${message}`),
    );
}

test.each(["psi", "kPa", "bar"])("unedited limits keep their values in %s", (pressureUnit) => {
  const units = { ...UNITS, pressureUnit };
  const defaultLimits = { lowKpa: 682.6, highKpa: 830, highTempC: 73.3 };
  const values = formatVehicleValues({ ...SETTINGS, defaultLimits }, units);
  expect(parseVehicleValues(values, units).defaultLimits).toEqual(defaultLimits);
});

test("converts only the edited limit, which may have a decimal comma", () => {
  expect(parseLimitsValues({ ...VALUES.limits, low: "95,5" }, UNITS)).toEqual({
    lowKpa: 658.4,
    highKpa: 830,
    highTempC: 75,
  });
});

test("a cold pressure sets both pressure limits and keeps the typed temperature", () => {
  const values = applyColdPressure(
    { ...VALUES.limits, coldPressure: "110", highTemp: "176" },
    UNITS,
  );
  expect(parseLimitsValues(values, UNITS)).toEqual({ lowKpa: 682.6, highKpa: 948, highTempC: 80 });
});

test("normalizes the unit number and the VIN", () => {
  const values = { ...VALUES, unitNumber: " T-1 ", vin: "3akjhhdr1 ns900137" };

  expect(parseVehicleValues(values, UNITS)).toMatchObject({
    unitNumber: "T-1",
    vin: "3AKJHHDR1NS900137",
  });
});

test("stores blank fields as null", () => {
  const values = { ...VALUES, make: " ", year: "" };

  expect(parseVehicleValues(values, UNITS)).toMatchObject({ make: null, year: null });
});

test.each([
  [{ unitNumber: " " }, "unitNumber: Enter a unit number."],
  [{ vin: "123" }, "vin: Enter 17 letters and digits. A VIN has no I, O or Q."],
  [{ make: "x".repeat(41) }, "make: Use 40 characters or fewer."],
  [{ model: "x".repeat(41) }, "model: Use 40 characters or fewer."],
  [{ year: "22" }, "year: Enter a year from 1900 to 2100."],
  [{ limits: { low: "" } }, "limits.low: Enter a pressure from 15 to 174 psi."],
  [{ limits: { high: "175" } }, "limits.high: Enter a pressure from 15 to 174 psi."],
  [{ limits: { high: "80" } }, "limits.high: The high limit must be above the low limit."],
  [{ limits: { low: "120" } }, "limits.high: The high limit must be above the low limit."],
  [{ limits: { highTemp: "500" } }, "limits.highTemp: Enter a temperature from 104 to 248 °F."],
  [{ limits: { coldPressure: "110" } }, "limits.coldPressure: Tap Apply, or clear this field."],
])("rejects %j at its field", async (changes, expected) => {
  expect(await listErrors(changes)).toEqual([expected]);
});

test.each([
  ["wabash", "DuraPlate"],
  ["Utility", ""],
])("decoding a Wabash VIN over make %s leaves model %j", (make, expected) => {
  const decodedVin = { make: "Wabash", model: null, year: 2021 };
  expect(mergeDecodedVin({ make, model: "DuraPlate", year: "" }, decodedVin).model).toBe(expected);
});
