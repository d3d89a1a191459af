import { randomUUID } from "node:crypto";

import { getFirestore } from "firebase-admin/firestore";

import { getAdminApp } from "@/tests/support/emulator/adminApp";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { buildAlarm, buildCoupling, buildRotation } from "@/tests/support/emulator/records";

import type { CoupledFleetFixture } from "./fixtures";
import { setUpCoupledFleet } from "./fixtures";
import type { RulesClient, Writes } from "./rulesClient";
import { createClient, getDecision } from "./rulesClient";
import * as writes from "./writes";

const MEMBERS = ["admin", "driver", "otherDriver"];

async function createActors(fleet: TestFleet) {
  const [otherFleet, disabledAdmin] = await Promise.all([
    createTestFleet(),
    fleet.addUser("admin"),
  ]);
  await fleet.disableUser(disabledAdmin);
  const users = {
    admin: fleet.admin,
    driver: fleet.driver,
    otherDriver: fleet.otherDriver,
    otherFleetAdmin: otherFleet.admin,
    disabledAdmin,
    selfRegistered: { id: randomUUID() },
    signedOut: null,
  };
  return Object.entries(users).map(([name, user]) => ({
    name,
    userId: user?.id ?? "none",
    client: createClient(fleet, user),
  }));
}

type Actors = Awaited<ReturnType<typeof createActors>>;
type Request = (client: RulesClient, userId: string) => Promise<string>;

async function listAllowedActors(actors: Actors, request: Request) {
  const names = [];
  for (const { name, client, userId } of actors) {
    if ((await request(client, userId)) === "allowed") names.push(name);
  }
  return names;
}

describe("requests that change nothing", () => {
  let fleet: TestFleet;
  let actors: Actors;
  let documentIds: Record<string, string>;

  beforeAll(async () => {
    const fixture = await setUpCoupledFleet();
    fleet = fixture.fleet;
    actors = await createActors(fleet);
    const alarm = buildAlarm(fixture.coupling);
    const rotation = buildRotation(fleet.driver.id);
    await fixture.driver.commitWrites(writes.buildAlarmWrite(alarm));
    await fixture.driver.commitWrites(writes.buildRotationWrites(rotation));
    documentIds = {
      vehicles: "tractor",
      bindings: "tractor_A1-L",
      sensorClaims: "AA0001",
      unitNumberClaims: "u-tractor",
      couplings: fixture.coupling.id,
      openCouplings: fleet.driver.id,
      alarms: alarm.id,
      rotationLogs: rotation.id,
      readings: "absent",
    };
  });

  function listAllowed(
    request: (firestore: RulesClient["firestore"], userId: string) => Promise<unknown>,
  ) {
    return listAllowedActors(actors, (client, id) => getDecision(request(client.firestore, id)));
  }

  describe.each([
    ["vehicles", MEMBERS, MEMBERS],
    ["bindings", MEMBERS, MEMBERS],
    ["sensorClaims", ["admin"], []],
    ["unitNumberClaims", ["admin"], []],
    ["couplings", ["admin", "driver"], ["admin"]],
    ["openCouplings", ["driver"], []],
    ["alarms", ["admin", "driver"], ["admin"]],
    ["rotationLogs", ["admin", "driver"], ["admin"]],
    ["readings", [], []],
  ])("%s", (collectionId, documentReaders, collectionReaders) => {
    const getPath = () => `${collectionId}/${documentIds[collectionId]}`;

    it(`allows a document read to [${documentReaders}]`, async () => {
      const request: Request = (client) => client.getDocument(getPath());
      expect(await listAllowedActors(actors, request)).toEqual(documentReaders);
    });

    it(`allows an unfiltered query to [${collectionReaders}]`, async () => {
      const request: Request = (client) => client.listDocuments(collectionId);
      expect(await listAllowedActors(actors, request)).toEqual(collectionReaders);
    });

    it("denies everyone the deletion of a single document", async () => {
      const request: Request = (client) => client.commitWrites({ [getPath()]: null });
      expect(await listAllowedActors(actors, request)).toEqual([]);
    });
  });

  it("allows a query for a driver's alarms to that driver and the admin", async () => {
    const names = await listAllowed((firestore) =>
      firestore
        .collection(`fleets/${fleet.id}/alarms`)
        .where("driverId", "==", fleet.driver.id)
        .get(),
    );
    expect(names).toEqual(["admin", "driver"]);
  });

  it("allows a profile read to its user and the fleet's admin", async () => {
    const names = await listAllowed((firestore) => firestore.doc(`users/${fleet.driver.id}`).get());
    expect(names).toEqual(["admin", "driver"]);
  });

  it("allows users to read their own profile even if it is disabled or absent", async () => {
    const names = await listAllowed((firestore, userId) => firestore.doc(`users/${userId}`).get());
    expect(names).toEqual([...MEMBERS, "otherFleetAdmin", "disabledAdmin", "selfRegistered"]);
  });

  it("allows a query for the fleet's users only to its admin", async () => {
    const names = await listAllowed((firestore) =>
      firestore.collection("users").where("fleetId", "==", fleet.id).get(),
    );
    expect(names).toEqual(["admin"]);
  });

  it.each(["users", "fleets"])("denies everyone a query for all %s", async (collectionId) => {
    expect(await listAllowed((firestore) => firestore.collection(collectionId).get())).toEqual([]);
  });

  it("denies everyone a query across fleets", async () => {
    const names = await listAllowed((firestore) => firestore.collectionGroup("vehicles").get());
    expect(names).toEqual([]);
  });

  it("denies everyone a write to their own role", async () => {
    const profile = { role: "admin", fleetId: fleet.id, disabled: false };
    const names = await listAllowed((firestore, userId) =>
      firestore.doc(`users/${userId}`).set(profile, { merge: true }),
    );
    expect(names).toEqual([]);
  });

  it("denies everyone a write to a driver's profile", async () => {
    const names = await listAllowed((firestore) =>
      firestore.doc(`users/${fleet.driver.id}`).update({ disabled: true }),
    );
    expect(names).toEqual([]);
  });

  it("allows a read of the fleet document to its members", async () => {
    const names = await listAllowed((firestore) => firestore.doc(`fleets/${fleet.id}`).get());
    expect(names).toEqual(MEMBERS);
  });

  it("denies everyone a write to the fleet document", async () => {
    const names = await listAllowed((firestore) =>
      firestore.doc(`fleets/${fleet.id}`).set({ name: "Renamed" }),
    );
    expect(names).toEqual([]);
  });
});

type BuildWrites = (fixture: CoupledFleetFixture, userId: string) => Writes;

describe.each<[string, "admin" | "driver", BuildWrites]>([
  ["creating a vehicle", "admin", ({ fleet }) => writes.buildVehicleCreation(fleet.id)],
  ["editing a vehicle", "admin", () => writes.buildVehicleUpdate("tractor", { make: "Volvo" })],
  ["deleting a vehicle", "admin", () => writes.buildVehicleDeletion("spare")],
  ["binding a sensor", "admin", (_, id) => writes.buildSensorAddition(id, { "A2-L-O": "AB12CD" })],
  ["unbinding a sensor", "admin", () => writes.buildSensorRemoval({ "A1-L": "AA0001" })],
  ["ending a coupling", "driver", ({ coupling }) => writes.buildCouplingEnd(coupling)],
  [
    "opening the next coupling",
    "driver",
    ({ coupling }) => writes.buildCouplingChange(coupling, buildCoupling(coupling.driverId)),
  ],
  ["saving an alarm", "driver", ({ coupling }) => writes.buildAlarmWrite(buildAlarm(coupling))],
  ["rotating sensors", "driver", (_, id) => writes.buildRotationWrites(buildRotation(id))],
])("%s", (_, owner, buildWrites) => {
  it(`is allowed only to the ${owner}`, async () => {
    const fixture = await setUpCoupledFleet();
    const actors = await createActors(fixture.fleet);
    // The owner goes last, because its commit invalidates the same writes for everyone else.
    actors.sort((left, right) => Number(left.name === owner) - Number(right.name === owner));

    const request: Request = (client, userId) => client.commitWrites(buildWrites(fixture, userId));
    expect(await listAllowedActors(actors, request)).toEqual([owner]);
  });

  it(`is denied once the ${owner} is disabled`, async () => {
    const fixture = await setUpCoupledFleet();
    const userId = fixture.fleet[owner].id;
    // disableUser would also end the coupling, which would deny the writes for another reason.
    await getFirestore(getAdminApp()).doc(`users/${userId}`).update({ disabled: true });

    expect(await fixture[owner].commitWrites(buildWrites(fixture, userId))).toBe("denied");
  });
});
