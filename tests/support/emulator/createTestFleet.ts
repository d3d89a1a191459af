import { randomUUID } from "node:crypto";

import { getFirestore } from "firebase-admin/firestore";

import { writeUnits } from "@/dev/seed/writeUnits";
import type { SensorMap, User, Vehicle } from "@/domain/model";
import { createFleet, createUser, setUserDisabled } from "@/functions/src/accounts/accounts";

import { getAdminApp } from "./adminApp";
import { buildSettings, START_TIME } from "./records";

export const TEST_PASSWORD = "test-password";

export type TestFleet = Awaited<ReturnType<typeof createTestFleet>>;

/**
 * Creates a fleet with an admin, two drivers and no vehicles. Its IDs are unique, so tests share
 * the emulators without clearing them. Its methods act as the server, on paths under the fleet.
 */
export async function createTestFleet() {
  const app = getAdminApp();
  const fleetId = await createFleet(app, { name: "Test fleet" });
  const [admin, driver, otherDriver] = await Promise.all([
    addUser(fleetId, "admin", "Alex Admin"),
    addUser(fleetId, "driver", "Dana Driver"),
    addUser(fleetId, "driver", "Omar Driver"),
  ]);
  return {
    id: fleetId,
    admin,
    driver,
    otherDriver,
    addUser: (role: User["role"], displayName = "Test User") => addUser(fleetId, role, displayName),
    disableUser: (user: User) => setUserDisabled(app, user.id, true),
    /** Adds an S-D-D tractor whose unit number is `id`, unless `overrides` says otherwise. */
    async addUnit(id: string, overrides: Partial<Vehicle> = {}, sensors: SensorMap = {}) {
      const unit = { vehicle: { ...buildVehicle(fleetId, id), ...overrides }, sensors };
      await writeUnits(app, [unit], admin.id);
      return unit;
    },
    ...createServerAccess(`fleets/${fleetId}`),
  };
}

function addUser(fleetId: string, role: User["role"], displayName: string) {
  const email = `${randomUUID()}@example.com`;
  return createUser(getAdminApp(), { email, password: TEST_PASSWORD, displayName, role, fleetId });
}

function buildVehicle(fleetId: string, id: string): Vehicle {
  return {
    ...buildSettings({ unitNumber: id }),
    id,
    fleetId,
    coupledBy: null,
    updatedAt: START_TIME,
    deletedAt: null,
    syncTimestamp: 0,
  };
}

function createServerAccess(fleetPath: string) {
  const firestore = getFirestore(getAdminApp());
  const getReference = (path: string) => firestore.doc(`${fleetPath}/${path}`);
  return {
    readDocument: async (path: string) => (await getReference(path).get()).data() ?? null,
    /** Resolves to the documents by ID. */
    async readCollection(collectionId: string) {
      const { docs } = await firestore.collection(`${fleetPath}/${collectionId}`).get();
      return Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
    },
    /** Creates the document or merges `fields` into it. */
    writeDocument: (path: string, fields: object) =>
      getReference(path).set(fields, { merge: true }),
  };
}
