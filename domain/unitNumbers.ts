export const MAX_UNIT_NUMBER_LENGTH = 20;

/** Returns the case-insensitive identity of `unitNumber`, which is also a valid document ID. */
export function getUnitNumberKey(unitNumber: string): string {
  // Pasted text can hold no-break or repeated spaces, which look like a single space.
  const normalizedText = unitNumber.trim().replace(/\s+/g, " ").normalize("NFC").toLowerCase();
  // The prefix rules out the reserved document IDs ".", ".." and "__name__".
  return `u-${encodeURIComponent(normalizedText)}`;
}

/** Returns a key whose code-unit order is the natural order: T-2 precedes T-10. */
export function getSortKey(unitNumber: string): string {
  return unitNumber
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(MAX_UNIT_NUMBER_LENGTH, "0"));
}

/** Returns `text` without the case, spaces and hyphens that a search ignores. */
export function getSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s-]/g, "");
}
