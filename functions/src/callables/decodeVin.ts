import { HttpsError } from "firebase-functions/https";
import { z } from "zod";

import { isVinFormatValid, normalizeVin } from "@/domain/vin";
import { isCheckDigitValid } from "@/functions/src/vin/checkDigit";
import { lookUpVin } from "@/functions/src/vin/lookUpVin";

import { defineAdminCallable } from "./defineAdminCallable";

const vinSchema = z
  .string()
  .overwrite(normalizeVin)
  .refine(isVinFormatValid, { error: "expected 17 characters without I, O or Q", abort: true })
  // A mistyped VIN would otherwise decode to a plausible but wrong model or year.
  .refine(isCheckDigitValid, "the check digit in position 9 does not match");

export const decodeVin = defineAdminCallable(z.object({ vin: vinSchema }), ({ vin }) => {
  const decodedVin = lookUpVin(vin, new Date().getUTCFullYear());
  if (!decodedVin) throw new HttpsError("not-found", `vin "${vin}" has an unknown manufacturer.`);
  return decodedVin;
});
