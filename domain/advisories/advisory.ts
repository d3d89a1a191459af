/** An early hint about a tire. It never changes the tire's state and is never uploaded. */
export type Advisory =
  | { type: "pressureLoss"; kpaPerMinute: number }
  | { type: "wheelOverTemperature"; excessC: number }
  | { type: "dualMismatch"; differenceKpa: number }
  | { type: "lowBattery"; batteryPct: number };

export type AdvisoryType = Advisory["type"];
