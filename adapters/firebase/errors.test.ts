import { FirebaseError } from "firebase/app";

import { convertError } from "./errors";

it.each([
  ["unavailable", "unavailable"],
  ["deadline-exceeded", "unavailable"],
  ["aborted", "unavailable"],
  ["resource-exhausted", "unavailable"],
  ["unauthenticated", "unavailable"],
  ["unknown", "unavailable"],
  ["auth/network-request-failed", "unavailable"],
  ["auth/too-many-requests", "unavailable"],
  ["functions/internal", "unavailable"],
  ["functions/not-found", "notFound"],
  ["permission-denied", "permissionDenied"],
  ["invalid-argument", "unknown"],
])("converts the request failure %s to %s", (firebaseCode, expectedCode) => {
  expect(convertError(new FirebaseError(firebaseCode, "failed")).code).toBe(expectedCode);
});

it("converts an internal SDK failure to unavailable, so that the write stays queued", () => {
  expect(convertError(new TypeError("failed"))).toMatchObject({
    name: "BackendError",
    code: "unavailable",
  });
});
