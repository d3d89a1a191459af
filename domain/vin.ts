const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

/** Returns `text` in upper case, without whitespace and hyphens. */
export function normalizeVin(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

/**
 * Reports whether the normalized `vin` has 17 letters and digits, none of them I, O or Q.
 * The check digit is not verified, because it is optional outside North America.
 */
export function isVinFormatValid(vin: string): boolean {
  return VIN_PATTERN.test(vin);
}
