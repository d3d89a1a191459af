const YEAR_CODES = "ABCDEFGHJKLMNPRSTVWXY123456789";
const FIRST_CODED_YEAR = 1980;

/**
 * Returns the latest year with `yearCode` that is at most `currentYear` + 1, or null for an invalid
 * code. Codes repeat every 30 years, and position 7 selects the cycle only on light vehicles.
 */
export function decodeModelYear(yearCode: string, currentYear: number): number | null {
  const codeIndex = YEAR_CODES.indexOf(yearCode);
  if (codeIndex < 0) return null;
  const earliestYear = FIRST_CODED_YEAR + codeIndex;
  const cycleCount = Math.floor((currentYear + 1 - earliestYear) / YEAR_CODES.length);
  return earliestYear + cycleCount * YEAR_CODES.length;
}
