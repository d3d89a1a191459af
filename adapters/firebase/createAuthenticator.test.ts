import { FirebaseError } from "firebase/app";
import { signInWithEmailAndPassword } from "firebase/auth";

import { createAuthenticator } from "./createAuthenticator";

// The Auth emulator has no rate limit and no email enumeration protection.
jest.mock("firebase/auth", () => ({ signInWithEmailAndPassword: jest.fn() }));

it.each([
  ["auth/too-many-requests", "tooManyRequests"],
  ["auth/invalid-credential", "invalidCredential"],
  ["auth/internal-error", "unavailable"],
  ["auth/timeout", "unavailable"],
  ["auth/operation-not-allowed", "unknown"],
])("converts the sign-in failure %s to %s", async (firebaseCode, expectedCode) => {
  signInWithEmailAndPassword.mockRejectedValue(new FirebaseError(firebaseCode, "failed"));
  const request = createAuthenticator({}).signIn("driver@example.com", "password");
  await expect(request).rejects.toMatchObject({ code: expectedCode });
});
