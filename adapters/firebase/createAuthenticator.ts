import { FirebaseError } from "firebase/app";
import type { Auth } from "firebase/auth";
import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from "firebase/auth";

import type { Authenticator } from "@/services/ports/backend";
import type { BackendErrorCode } from "@/services/ports/backendError";
import { BackendError } from "@/services/ports/backendError";

import { runRequest } from "./errors";

const SIGN_IN_ERROR_CODES: Record<string, BackendErrorCode> = {
  "auth/invalid-credential": "invalidCredential",
  "auth/invalid-email": "invalidCredential",
  "auth/missing-password": "invalidCredential",
  // The emulator, and a project without email enumeration protection, report these two instead.
  "auth/user-not-found": "invalidCredential",
  "auth/wrong-password": "invalidCredential",
  "auth/user-disabled": "userDisabled",
  "auth/too-many-requests": "tooManyRequests",
  "auth/internal-error": "unavailable",
  "auth/network-request-failed": "unavailable",
  "auth/timeout": "unavailable",
};

export function createAuthenticator(auth: Auth): Authenticator {
  return {
    async signIn(email, password) {
      try {
        return (await signInWithEmailAndPassword(auth, email, password)).user.uid;
      } catch (error) {
        const code = error instanceof FirebaseError ? SIGN_IN_ERROR_CODES[error.code] : undefined;
        throw new BackendError(code ?? "unknown", String(error));
      }
    },
    signOut: () => runRequest(() => signOut(auth)),
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
