import type { Coupling } from "@/domain/model";
import { getErrorCode } from "@/services/ports/backendError";
import type { DriverRepository } from "@/services/ports/driverRepository";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import type { TestFleet } from "@/tests/support/emulator/createTestFleet";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { buildCoupling, END_TIME, LATER_TIME, START_TIME } from "@/tests/support/emulator/records";
import { recordValues } from "@/tests/support/emulator/recordValues";

let fleet: TestFleet;
let repository: DriverRepository;
let coupling: Coupling;

beforeEach(async () => {
  fleet = await createTestFleet();
  await Promise.all([
    fleet.addUnit("tractor"),
    fleet.addUnit("trailer1", { type: "trailer" }),
    fleet.addUnit("trailer2", { type: "trailer" }),
  ]);
  repository = (await connectUser(fleet.driver)).driverRepository;
  coupling = buildCoupling(fleet.driver.id, { trailerIds: ["trailer1"], startedAt: LATER_TIME });
});

async function listHeldVehicleIds(driver = fleet.driver) {
  const vehicles = await fleet.readCollection("vehicles");
  return Object.keys(vehicles).filter((id) => vehicles[id]?.coupledBy === driver.id);
}

async function readEndedAt() {
  return (await fleet.readDocument(`couplings/${coupling.id}`))?.endedAt;
}

describe("openCoupling", () => {
  it("holds the vehicles and becomes the open coupling", async () => {
    await repository.openCoupling(coupling, null);
    expect(await listHeldVehicleIds()).toEqual(["tractor", "trailer1"]);
    expect(await repository.getOpenCoupling()).toEqual(coupling);
  });

  it("gives a tractor to exactly one of 20 racing drivers", async () => {
    const drivers = await Promise.all(Array.from({ length: 20 }, () => fleet.addUser("driver")));
    const phones = await Promise.all(
      drivers.map(async (driver) => ({ driver, ...(await connectUser(driver)) })),
    );

    const results = await Promise.all(
      phones.map(({ driver, driverRepository }) =>
        driverRepository
          .openCoupling(buildCoupling(driver.id), null)
          .then(() => "opened", getErrorCode),
      ),
    );

    expect(results.sort()).toEqual([...Array(19).fill("couplingConflict"), "opened"]);
    expect(Object.keys(await fleet.readCollection("couplings"))).toHaveLength(1);
  });

  it("accepts concurrent replays of one coupling", async () => {
    await Promise.all([1, 2, 3].map(() => repository.openCoupling(coupling, null)));
    expect(await repository.getOpenCoupling()).toEqual(coupling);
  });

  it("does not reopen an ended coupling on a replay", async () => {
    await repository.openCoupling(coupling, null);
    await repository.endCoupling(coupling.id, END_TIME);
    await repository.openCoupling(coupling, null);
    expect(await listHeldVehicleIds()).toEqual([]);
  });

  it("changes trailers even after the clock has jumped back", async () => {
    await repository.openCoupling(coupling, null);
    const next = buildCoupling(fleet.driver.id, {
      trailerIds: ["trailer2"],
      startedAt: START_TIME,
    });
    await repository.openCoupling(next, coupling.id);
    expect(await listHeldVehicleIds()).toEqual(["tractor", "trailer2"]);
    expect(await readEndedAt()).toBe(START_TIME);
  });

  it("ends an earlier coupling that the caller does not name", async () => {
    await repository.openCoupling(coupling, null);
    await repository.openCoupling(buildCoupling(fleet.driver.id, { startedAt: END_TIME }), null);
    expect(await readEndedAt()).toBe(END_TIME);
  });

  it("is superseded by a later coupling that the caller does not name", async () => {
    await repository.openCoupling(coupling, null);
    const earlier = buildCoupling(fleet.driver.id, { startedAt: START_TIME });
    await expect(repository.openCoupling(earlier, null)).rejects.toHaveProperty(
      "code",
      "couplingSuperseded",
    );
  });

  it.each([{ deletedAt: START_TIME }, { type: "tractor" }])(
    "rejects a trailer with %j",
    async (fields) => {
      await fleet.writeDocument("vehicles/trailer1", fields);
      await expect(repository.openCoupling(coupling, null)).rejects.toHaveProperty(
        "code",
        "notFound",
      );
    },
  );

  it("is denied to a disabled driver", async () => {
    await fleet.disableUser(fleet.driver);
    await expect(repository.openCoupling(coupling, null)).rejects.toHaveProperty(
      "code",
      "permissionDenied",
    );
  });

  it("stays retryable when the driver has signed out", async () => {
    const { backend, driverRepository } = await connectUser(fleet.driver);
    await backend.auth.signOut();
    await expect(driverRepository.openCoupling(coupling, null)).rejects.toHaveProperty(
      "code",
      "unavailable",
    );
  });
});

describe("endCoupling", () => {
  beforeEach(() => repository.openCoupling(coupling, null));

  it("releases the vehicles", async () => {
    await repository.endCoupling(coupling.id, END_TIME);
    expect(await listHeldVehicleIds()).toEqual([]);
    expect(await repository.getOpenCoupling()).toBeNull();
  });

  it("reaches the driver's watcher", async () => {
    const couplingIds = recordValues(repository.watchOpenCouplingId);
    await couplingIds.waitForValue();
    await repository.endCoupling(coupling.id, END_TIME);
    await couplingIds.waitForValue((couplingId) => couplingId === null);
    expect(couplingIds.values).toEqual([coupling.id, null]);
  });

  it("reaches the admin's watcher", async () => {
    const couplings = recordValues(
      (await connectUser(fleet.admin)).adminRepository.watchOpenCouplings,
    );
    await couplings.waitForValue();
    await repository.endCoupling(coupling.id, END_TIME);
    await couplings.waitForValue(({ length }) => length === 0);
    expect(couplings.values).toEqual([[coupling], []]);
  });

  it("keeps the first endedAt on a replay", async () => {
    await repository.endCoupling(coupling.id, END_TIME);
    await repository.endCoupling(coupling.id, START_TIME);
    expect(await readEndedAt()).toBe(END_TIME);
  });

  it("does nothing for an absent coupling", async () => {
    await repository.endCoupling("absent", END_TIME);
    expect(await repository.getOpenCoupling()).toEqual(coupling);
  });

  it("does not release a tractor that another driver coupled after an admin's release", async () => {
    await (await connectUser(fleet.admin)).adminRepository.releaseCoupling(coupling.id);
    const otherPhone = await connectUser(fleet.otherDriver);
    await otherPhone.driverRepository.openCoupling(buildCoupling(fleet.otherDriver.id), null);

    await repository.endCoupling(coupling.id, END_TIME);

    expect(await listHeldVehicleIds(fleet.otherDriver)).toEqual(["tractor"]);
  });

  it("does not release a tractor that the driver's next coupling holds", async () => {
    await repository.openCoupling(buildCoupling(fleet.driver.id), coupling.id);
    await repository.endCoupling(coupling.id, END_TIME);
    expect(await listHeldVehicleIds()).toEqual(["tractor"]);
  });
});

describe("saveEndedCoupling", () => {
  it("stores the coupling without holding its vehicles", async () => {
    await repository.saveEndedCoupling({ ...coupling, endedAt: END_TIME });
    expect(await readEndedAt()).toBe(END_TIME);
    expect(await listHeldVehicleIds()).toEqual([]);
  });

  it("keeps the stored coupling on a replay", async () => {
    await repository.saveEndedCoupling({ ...coupling, endedAt: END_TIME });
    await repository.saveEndedCoupling({ ...coupling, endedAt: START_TIME });
    expect(await readEndedAt()).toBe(END_TIME);
  });
});
