import type { DocumentReference } from "firebase-admin/firestore";
import { getFirestore } from "firebase-admin/firestore";
import type { CallableFunction } from "firebase-functions/https";
import { HttpsError, onCall } from "firebase-functions/https";
import { z } from "zod";

import type { User } from "@/domain/model";
import { userSchema } from "@/domain/model";

interface AdminContext {
  adminId: string;
  /** The caller's own fleet. Handlers derive every path from it. */
  fleet: DocumentReference;
}

/** Defines a callable that runs `handler` only for an enabled admin and valid input. */
export function defineAdminCallable<Input, Output>(
  inputSchema: z.ZodType<Input>,
  handler: (input: Input, context: AdminContext) => Output | Promise<Output>,
): CallableFunction<unknown, Promise<Output>> {
  return onCall<unknown, Promise<Output>>(async (request) => {
    const admin = await authorizeAdmin(request.auth?.uid);
    const input = inputSchema.safeParse(request.data);
    if (!input.success) throw new HttpsError("invalid-argument", z.prettifyError(input.error));
    const fleet = getFirestore().collection("fleets").doc(admin.fleetId);
    return handler(input.data, { adminId: admin.id, fleet });
  });
}

async function authorizeAdmin(uid: string | undefined): Promise<User> {
  if (!uid) throw new HttpsError("unauthenticated", "The request has no ID token.");
  // An ID token stays valid after its account is disabled, so every call reads the profile.
  const snapshot = await getFirestore().collection("users").doc(uid).get();
  const user = userSchema.safeParse({ ...snapshot.data(), id: uid }).data;
  if (user?.role !== "admin" || user.disabled) {
    throw new HttpsError("permission-denied", `User "${uid}" is not an enabled admin.`);
  }
  return user;
}
