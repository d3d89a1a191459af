import { initializeApp } from "firebase-admin/app";

// Google's auth library otherwise probes the cloud metadata server. The emulator's function
// discovery process does not inherit this variable from the shell.
if (process.env.FUNCTIONS_EMULATOR) process.env.METADATA_SERVER_DETECTION = "none";

initializeApp();

export { decodeVin } from "./callables/decodeVin";
export { endCoupling } from "./callables/endCoupling";
export { resolveAlarm } from "./callables/resolveAlarm";
