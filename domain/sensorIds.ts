/** Every supported sensor format carries a three-byte ID. */
export const BROADCAST_ID_LENGTH = 6;

export const INVALID_SENSOR_ID_MESSAGE = "Enter 6 to 8 characters, using only 0–9 and A–F.";

/**
 * Returns the canonical form of a typed sensor ID: upper-case hexadecimal without separators or
 * leading zeros beyond six digits. Returns null unless `text` holds 6 to 8 hexadecimal digits.
 */
export function parseSensorId(text: string): string | null {
  const digits = text.toUpperCase().replace(/\b0X|[\s:-]/g, "");
  return /^[0-9A-F]{6,8}$/.test(digits) ? digits.replace(/^0+(?=.{6})/, "") : null;
}

/** Returns each distinct delimited run of 6 to 8 hexadecimal digits in `qrContent`, in order. */
export function extractSensorIds(qrContent: string): string[] {
  const sensorIds = qrContent.split(/[^0-9a-z]+/i).flatMap((token) => parseSensorId(token) ?? []);
  return [...new Set(sensorIds)];
}
