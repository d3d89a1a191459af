export const TRACTOR = {
  unitNumber: "T-101",
  type: "tractor",
  axles: [{ dual: false }, { dual: false }],
  sensors: { "A1-L": "AB12CD", "A1-R": "00FF10" },
};

/** Sensor AB12CD at 590 kPa, 20 °C and 90 % battery. */
export const LOW_ADVERTISEMENT = {
  elapsedMs: 1000,
  type: "advertisement",
  manufacturerDataHex: "ab12cd0c17465a00",
  serviceUuids: ["0000fff0-0000-1000-8000-00805f9b34fb"],
};

export function formatReplayFile(events, vehicles = [TRACTOR]) {
  return JSON.stringify({ vehicles, events });
}
