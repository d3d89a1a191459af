import type { Manufacturer } from "./manufacturer";

// Source: NHTSA vPIC, March 2026.
export const TRAILER_MANUFACTURERS: Manufacturer[] = [
  { make: "CIMC", wmis: ["527", "LJR"] },
  { make: "Dorsey", wmis: ["7KY"] },
  { make: "East", wmis: ["1E1"] },
  { make: "Fontaine", wmis: ["13N", "5TR", "57J"] },
  { make: "Great Dane", wmis: ["1GR"] },
  { make: "Heil", wmis: ["5HT", "1HL"] },
  { make: "Hyundai Translead", wmis: ["3H3"] },
  { make: "Kentucky", wmis: ["1KK"] },
  { make: "MAC Trailer", wmis: ["5MA"] },
  { make: "Manac", wmis: ["2M5", "5MC"] },
  { make: "Polar", wmis: ["1PM"] },
  { make: "Reitnouer", wmis: ["1RN"] },
  { make: "Stoughton", wmis: ["1DW"] },
  { make: "Strick", wmis: ["1S1"] },
  { make: "Timpte", wmis: ["1TD"] },
  { make: "Trailmobile", wmis: ["1PT"] },
  { make: "Transcraft", wmis: ["1TT"] },
  { make: "Utility", wmis: ["1UY", "3UT"] },
  { make: "Vanguard", wmis: ["5V8", "2SH"] },
  {
    make: "Wabash",
    wmis: ["1JJ"],
    models: [
      { model: "DuraPlate", descriptor: /D$/ },
      { model: "Sheet-and-post van", descriptor: /V$/ },
      { model: "Refrigerated van", descriptor: /B$/ },
      { model: "Platform", descriptor: /[AMS]$/ },
      { model: "Dolly", descriptor: /X$/ },
      { model: "Chassis", descriptor: /Y$/ },
    ],
  },
  { make: "Wilson", wmis: ["4WW"] },
];
