// The values and weights of 49 CFR 565.15. A character's value is its index in this array.
const CHARACTERS_BY_VALUE = "0 1AJ 2BKS 3CLT 4DMU 5ENV 6FW 7GPX 8HY 9RZ".split(" ");
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGIT_INDEX = 8;

/** Computes position 9 of `vin`. The character now in that position does not affect the result. */
export function computeCheckDigit(vin: string): string {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * getCharacterValue(vin.charAt(index)),
    0,
  );
  return "0123456789X".charAt(weightedSum % 11);
}

export function isCheckDigitValid(vin: string): boolean {
  return vin[CHECK_DIGIT_INDEX] === computeCheckDigit(vin);
}

function getCharacterValue(character: string): number {
  return CHARACTERS_BY_VALUE.findIndex((characters) => characters.includes(character));
}
