import type { Manufacturer } from "./manufacturer";

// Source: NHTSA vPIC, March 2026. The name ProStar comes from dealer listings.
export const TRACTOR_MANUFACTURERS: Manufacturer[] = [
  {
    make: "Freightliner",
    wmis: ["1FU", "2FU", "3AK", "1FV", "2FV", "3AL"],
    models: [
      { model: "Cascadia", descriptor: /^.(G[A-L]|H[ABG-U])/ },
      { model: "Cascadia", descriptor: /^.J[A-M]/, firstYear: 2025 },
      { model: "eCascadia", descriptor: /^.H4/ },
      { model: "Coronado", descriptor: /^.(CR|F4|FB|GM)/ },
      { model: "Coronado", descriptor: /^.GN/, lastYear: 2015 },
      { model: "122SD", descriptor: /^.G[NY]/ },
      { model: "114SD", descriptor: /^.G[349]/ },
      { model: "Columbia", descriptor: /^.A[5-7]/ },
      { model: "M2", descriptor: /^.C[S-Z1-8]/ },
    ],
  },
  {
    make: "Western Star",
    wmis: ["5KJ", "2WK", "5CK", "3BH", "5KK", "2WL", "3BJ"],
    models: [
      { model: "4900", descriptor: /^.A[A-M]/ },
      { model: "4700", descriptor: /^.A[U-Z]/ },
      { model: "4800", descriptor: /^.B[A-F]/ },
      { model: "5700", descriptor: /^.B[G-M]/ },
      { model: "47X", descriptor: /^.B[NPR]/ },
      { model: "49X", descriptor: /^.B[V-X]/ },
      { model: "57X", descriptor: /^.B[YZ1]/ },
    ],
  },
  {
    make: "Kenworth",
    wmis: ["1XK", "2XK", "3WK", "1NK", "2NK", "3BK"],
    models: [
      { model: "T680", descriptor: /^Y/ },
      { model: "T880", descriptor: /^Z/ },
      { model: "W990", descriptor: /^1/ },
      { model: "W900", descriptor: /^W/ },
      { model: "T800", descriptor: /^D/ },
      { model: "T6 series", descriptor: /^A/ },
      { model: "T7 series", descriptor: /^F/ },
    ],
  },
  {
    make: "Peterbilt",
    wmis: ["1XP", "2XP", "3WP", "1NP", "2NP", "3BP"],
    models: [
      { model: "579", descriptor: /^B/ },
      { model: "567", descriptor: /^C/ },
      { model: "589", descriptor: /^E/ },
      { model: "389", descriptor: /^X/ },
      { model: "388", descriptor: /^W/ },
      { model: "386", descriptor: /^H/ },
      { model: "384", descriptor: /^V/ },
      { model: "367", descriptor: /^T/ },
      { model: "365", descriptor: /^S/ },
      { model: "587", descriptor: /^4/ },
      { model: "379", descriptor: /^5/ },
      { model: "387", descriptor: /^7/ },
    ],
  },
  {
    make: "Volvo",
    wmis: ["4V4", "4VG", "4V5"],
    models: [
      { model: "VNL", descriptor: /^[NB]/ },
      { model: "VNR", descriptor: /^[WC]/ },
      { model: "VNM", descriptor: /^M/ },
      { model: "VHD", descriptor: /^K/ },
      { model: "VNX", descriptor: /^X/ },
      { model: "VAH", descriptor: /^R/ },
    ],
  },
  {
    make: "Mack",
    wmis: ["1M1", "2M1", "1M2", "2M2"],
    models: [
      { model: "Anthem", descriptor: /^AN.[A-Z]/ },
      { model: "Pinnacle", descriptor: /^(AN|AW|PN)/ },
      { model: "Granite", descriptor: /^(AX|GR)/ },
      { model: "Pioneer", descriptor: /^PR/ },
      { model: "Titan", descriptor: /^BD/ },
    ],
  },
  {
    make: "International",
    wmis: ["1HS", "2HS", "3HS", "3HC", "1HT", "2HT", "3HA", "3HT"],
    models: [
      { model: "ProStar", descriptor: /^(CT|DJ)/ },
      { model: "LT", descriptor: /^(DY|DZ|KZ)/, firstYear: 2017 },
      { model: "RH", descriptor: /^(DW|DX|KX)/, firstYear: 2017 },
      { model: "HX", descriptor: /^(D[PRTV]|P[A-D])/, firstYear: 2017 },
    ],
  },
];
