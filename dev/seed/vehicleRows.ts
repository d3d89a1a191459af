import type { Limits, Position } from "@/domain/model";

export interface VehicleOptions {
  /** S (single) or D (dual) for each axle. Defaults to "S-D-D" on a tractor, "D-D" on a trailer. */
  layout?: string;
  defaultLimits?: Limits;
  steerLimits?: Limits;
  unboundPosition?: Position;
  /** Replaces the generated sensor ID of the front left tire. */
  firstSensorId?: string;
}

export type VehicleRow = [
  unitNumber: string,
  year: number,
  make: string,
  model: string | null,
  vin: string,
  options?: VehicleOptions,
];

/** 10 % under and 25 % over a cold pressure of 110 psi. */
const STEER_LIMITS: Limits = { lowKpa: 683, highKpa: 948, highTempC: 75 };

const HEAVY_HAUL: VehicleOptions = {
  layout: "D-D-D-D-D-D",
  defaultLimits: { lowKpa: 650, highKpa: 905, highTempC: 80 },
};

// Each VIN has a real manufacturer prefix, an invented serial number and a valid check digit.
export const TRACTOR_ROWS: VehicleRow[] = [
  ["T-101", 2022, "Freightliner", "Cascadia", "3AKJHHDR1NS900137", { firstSensorId: "AB12CD" }],
  ["T-102", 2023, "Kenworth", "T680", "1XKYD49X0PJ900274", { steerLimits: STEER_LIMITS }],
  ["T-103", 2021, "Volvo", "VNL", "4V4NC9EH9MN900411", { unboundPosition: "A3-R-O" }],
  ["T-104", 2024, "Peterbilt", "579", "1XPBD49X9RD900548", { steerLimits: STEER_LIMITS }],
  ["T-106", 2020, "Mack", "Anthem", "1M1AN4GY1LM900685"],
  ["T-107", 2022, "International", "LT", "3HSDZAPR5NN900822"],
  ["T-108", 2024, "Freightliner", "Cascadia", "3AKJHHDR2RS900959", { steerLimits: STEER_LIMITS }],
  ["T-109", 2025, "Western Star", "57X", "5KJJBZDR6SL901096", { steerLimits: STEER_LIMITS }],
  ["T-110", 2019, "Kenworth", "T680", "1XKYD49X1KJ901233"],
  ["T-112", 2023, "Volvo", "VNL", "4V4NC9EH9PN901370", { steerLimits: STEER_LIMITS }],
  ["T-114", 2020, "Peterbilt", "579", "1XPBD49X1LD901507"],
  ["T-115", 2021, "Freightliner", "Cascadia", "3AKJHHDR3MS901644"],
  ["T-118", 2023, "International", "LT", "3HSDZAPR7PN901781", { layout: "S-D" }],
  ["T-HEAVY-HAUL-WEST-01", 2024, "Kenworth", "T880", "1XKZP4TX2RJ901918", HEAVY_HAUL],
];

export const TRAILER_ROWS: VehicleRow[] = [
  ["TR-1102", 2019, "Great Dane", null, "1GR1P0620KK902055"],
  ["TR-1107", 2019, "Great Dane", null, "1GR1P062XKK902192"],
  ["TR-1126", 2020, "Great Dane", null, "1GR1P0629LK902329"],
  ["TR-1140", 2023, "Great Dane", null, "1GR1P0620PK902466"],
  ["TR-2809", 2020, "Utility", null, "1UYVS2531L2902603"],
  ["TR-2814", 2020, "Utility", null, "1UYVS2530L2902740", { unboundPosition: "A2-R-O" }],
  ["TR-2822", 2022, "Utility", null, "1UYVS2531N2902877"],
  ["TR-2835", 2024, "Utility", null, "1UYVS2538R2903014"],
  ["TR-3051", 2018, "Wabash", "DuraPlate", "1JJV532D9JL903151"],
  ["TR-3052", 2018, "Wabash", "DuraPlate", "1JJV532D3JL903288"],
  ["TR-3066", 2020, "Wabash", "DuraPlate", "1JJV532D5LL903425"],
  ["TR-4410", 2022, "Hyundai Translead", null, "3H3V532K5NS903562"],
  ["TR-4415", 2022, "Hyundai Translead", null, "3H3V532KXNS903699"],
  ["TR-4431", 2025, "Hyundai Translead", null, "3H3V532K0SS903836", { layout: "S-S" }],
  ["TR-5307", 2021, "Wabash", "DuraPlate", "1JJV532D1ML903973"],
  ["TR-5312", 2021, "Wabash", "DuraPlate", "1JJV532D5ML904110"],
  ["TR-5329", 2023, "Wabash", "DuraPlate", "1JJV532D4PL904247"],
  ["TR-6203", 2019, "Stoughton", null, "1DW1A5328KB904384"],
  ["TR-6218", 2021, "Stoughton", null, "1DW1A532XMB904521"],
  ["TR-6224", 2024, "Stoughton", null, "1DW1A5325RB904658"],
  ["TR-7045", 2020, "Vanguard", null, "5V8VC5321LM904795"],
  ["TR-7058", 2023, "Vanguard", null, "5V8VC532XPM904932"],
  ["TR-8116", 2021, "Fontaine", null, "13N153201M1905069"],
  ["TR-8120", 2022, "Fontaine", null, "13N153205N1905206"],
  ["TR-9004", 2022, "Manac", null, "2M5931618N1905343", { layout: "D-D-D" }],
  ["TR-9011", 2024, "Manac", null, "2M593161XR1905480", { layout: "D-D-D" }],
  ["TR-HEAVY-LOWBOY-0001", 2023, "Fontaine", null, "57JE53603P3905617", HEAVY_HAUL],
  ["TR-HEAVY-LOWBOY-0002", 2023, "Fontaine", null, "57JE53602P3905754", HEAVY_HAUL],
];
