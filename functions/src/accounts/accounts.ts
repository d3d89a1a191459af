import type { App } from "firebase-admin/app";
import { FirebaseAuthError, getAuth } from "firebase-admin/auth";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { getFirestore } from "firebase-admin/firestore";

import type { User } from "@/domain/model";
import { userSchema } from "@/domain/model";
import { releaseCoupling } from "@/functions/src/fleet/releaseCoupling";

import type { NewFleet, NewUser } from "./accountInput";
import { newFleetSchema, newUserSchema, parseInput } from "./accountInput";

/** The `endedBy` of a coupling that was released because its driver was disabled. */
const OPERATOR_ID = "operator";

/** Creates a fleet and returns its ID, which is generated unless `newFleet` has one. */
export async function createFleet(app: App, newFleet: NewFleet): Promise<string> {
  const { id, name } = parseInput(newFleetSchema, newFleet);
  const fleets = getFirestore(app).collection("fleets");
  const fleet = id ? fleets.doc(id) : fleets.doc();
  if ((await fleet.get()).exists) throw new Error(`Fleet "${fleet.id}" already exists.`);
  await fleet.create({ name });
  return fleet.id;
}

/** Creates an Auth account and its profile. If the profile write fails, it deletes the account. */
export async function createUser(app: App, newUser: NewUser): Promise<User> {
  const validUser = parseInput(newUserSchema, newUser);
  const { email, role, fleetId, displayName } = validUser;
  if (!(await getFleetReference(app, fleetId).get()).exists) {
    throw new Error(`Fleet "${fleetId}" does not exist.`);
  }
  const id = await createAuthAccount(app, validUser);
  const profile = { email, role, fleetId, displayName, disabled: false };
  try {
    await getProfileReference(app, id).create(profile);
  } catch (error) {
    await getAuth(app).deleteUser(id);
    throw error;
  }
  return { id, ...profile };
}

/** Refuses to promote a coupled driver, who may be on the road and would lose Live Monitor. */
export async function changeRole(app: App, userId: string, role: User["role"]): Promise<void> {
  await getFirestore(app).runTransaction(async (transaction) => {
    const { user, couplingId } = await readAccount(app, transaction, userId);
    if (couplingId && role !== "driver") {
      throw new Error(
        `${user.email} has open coupling "${couplingId}". Uncouple or release it first.`,
      );
    }
    transaction.update(getProfileReference(app, userId), { role });
  });
}

/** Disabling also releases the user's open coupling, which that user could no longer end. */
export async function setUserDisabled(app: App, userId: string, disabled: boolean): Promise<void> {
  // The profile changes first: rules and callables read it, while an issued ID token stays valid.
  await getFirestore(app).runTransaction(async (transaction) => {
    const { user, couplingId } = await readAccount(app, transaction, userId);
    if (disabled && couplingId) {
      const fleet = getFleetReference(app, user.fleetId);
      await releaseCoupling(transaction, fleet, { couplingId, endedBy: OPERATOR_ID });
    }
    transaction.update(getProfileReference(app, userId), { disabled });
  });
  await getAuth(app).updateUser(userId, { disabled });
}

export async function findUserId(app: App, email: string): Promise<string> {
  const [account] = (await getAuth(app).getUsers([{ email }])).users;
  if (!account) throw new Error(`No account has email "${email}".`);
  return account.uid;
}

async function createAuthAccount(app: App, newUser: NewUser): Promise<string> {
  const { id, email, password, displayName } = newUser;
  try {
    return (await getAuth(app).createUser({ uid: id, email, password, displayName })).uid;
  } catch (error) {
    // An existing account is never adopted: whoever registered it knows its password.
    if (error instanceof FirebaseAuthError && error.code === "auth/email-already-exists") {
      throw new Error(`An account with email "${email}" already exists.`, { cause: error });
    }
    throw error;
  }
}

async function readAccount(
  app: App,
  transaction: Transaction,
  userId: string,
): Promise<{ user: User; couplingId: string | undefined }> {
  const profile = await transaction.get(getProfileReference(app, userId));
  if (!profile.exists) throw new Error(`User "${userId}" has no profile in the users collection.`);
  const user = userSchema.parse({ ...profile.data(), id: userId });
  const openCoupling = await transaction.get(
    getFleetReference(app, user.fleetId).collection("openCouplings").doc(userId),
  );
  return { user, couplingId: openCoupling.get("couplingId") as string | undefined };
}

function getProfileReference(app: App, userId: string): DocumentReference {
  return getFirestore(app).collection("users").doc(userId);
}

function getFleetReference(app: App, fleetId: string): DocumentReference {
  return getFirestore(app).collection("fleets").doc(fleetId);
}
