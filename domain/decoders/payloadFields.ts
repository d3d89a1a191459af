// A lithium coin cell holds about 3.0 V for most of its life and cannot drive a radio below 2.4 V.
export const BATTERY_RANGE_MILLIVOLTS = { empty: 2400, full: 3000 };

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads the three bytes at `offset` as six upper-case hexadecimal digits. */
export function readSensorId(view: DataView, offset: number, isLittleEndian = false): string {
  const id = isLittleEndian
    ? (view.getUint8(offset + 2) << 16) | view.getUint16(offset, true)
    : (view.getUint8(offset) << 16) | view.getUint16(offset + 1);
  return id.toString(16).toUpperCase().padStart(6, "0");
}

/** Converts `millivolts` linearly to a whole percentage from 0 to 100. */
export function convertToBatteryPct(millivolts: number): number {
  const { empty, full } = BATTERY_RANGE_MILLIVOLTS;
  const batteryPct = Math.round((100 * (millivolts - empty)) / (full - empty));
  return Math.min(100, Math.max(0, batteryPct));
}
