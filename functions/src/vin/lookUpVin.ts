import type { DecodedVin } from "@/services/ports/adminRepository";

import type { ModelRule } from "./manufacturer";
import { decodeModelYear } from "./modelYear";
import { TRACTOR_MANUFACTURERS } from "./tractorManufacturers";
import { TRAILER_MANUFACTURERS } from "./trailerManufacturers";

const MANUFACTURERS = [...TRACTOR_MANUFACTURERS, ...TRAILER_MANUFACTURERS];

/** Decodes a well-formed `vin`. Returns null if its manufacturer is not in the tables. */
export function lookUpVin(vin: string, currentYear: number): DecodedVin | null {
  const manufacturer = MANUFACTURERS.find(({ wmis }) => wmis.includes(vin.slice(0, 3)));
  if (!manufacturer) return null;
  const descriptor = vin.slice(3, 8);
  const year = decodeModelYear(vin.charAt(9), currentYear);
  const modelRule = manufacturer.models?.find(
    (rule) => rule.descriptor.test(descriptor) && isYearInRange(year, rule),
  );
  return { make: manufacturer.make, model: modelRule?.model ?? null, year };
}

function isYearInRange(year: number | null, { firstYear, lastYear }: ModelRule): boolean {
  if (year === null) return firstYear === undefined && lastYear === undefined;
  return year >= (firstYear ?? -Infinity) && year <= (lastYear ?? Infinity);
}
