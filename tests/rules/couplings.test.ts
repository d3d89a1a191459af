import { Timestamp } from "firebase/firestore";

import { buildCoupling, END_TIME, START_TIME } from "@/tests/support/emulator/records";

import type { CoupledFleetFixture } from "./fixtures";
import { setUpCoupledFleet, setUpFleet } from "./fixtures";
import { expectAtomicWrites } from "./rulesClient";
import {
  buildCouplingChange,
  buildCouplingEnd,
  buildCouplingStart,
  buildCouplingWrite,
  buildHolderChange,
  overrideFields,
} from "./writes";

const TRAILER_IDS = ["trailer1", "trailer2"];

describe("valid writes", () => {
  it("couples three units only with every write", async () => {
    const { fleet, driver } = await setUpFleet();
    const coupling = buildCoupling(fleet.driver.id, { trailerIds: TRAILER_IDS });
    await expectAtomicWrites(driver, buildCouplingStart(coupling));
  });

  it("uncouples three units only with every write", async () => {
    const { driver, coupling } = await setUpCoupledFleet(TRAILER_IDS);
    await expectAtomicWrites(driver, buildCouplingEnd(coupling));
  });

  it.each([
    ["replaces both trailers", ["trailer3", "trailer4"]],
    ["reorders the trailers", ["trailer2", "trailer1"]],
    ["drops one trailer", ["trailer2"]],
  ])("%s only with every write", async (_, trailerIds) => {
    const { driver, coupling } = await setUpCoupledFleet(TRAILER_IDS);
    const next = buildCoupling(coupling.driverId, { trailerIds });
    await expectAtomicWrites(driver, buildCouplingChange(coupling, next));
  });

  it("replaces all three units in one commit", async () => {
    const { driver, coupling } = await setUpCoupledFleet(TRAILER_IDS);
    const selection = { tractorId: "spare", trailerIds: ["trailer3", "trailer4"] };
    const next = buildCoupling(coupling.driverId, selection);
    expect(await driver.commitWrites(buildCouplingChange(coupling, next))).toBe("allowed");
  });

  it("accepts an endedAt before startedAt from a clock that jumped", async () => {
    const { driver, coupling } = await setUpCoupledFleet();
    const fields = { endedAt: "2001-01-01T00:00:00.000Z" };
    const writes = overrideFields(buildCouplingEnd(coupling), `couplings/${coupling.id}`, fields);
    expect(await driver.commitWrites(writes)).toBe("allowed");
  });

  it("stores a lost attempt whose vehicles are held by another driver or deleted", async () => {
    const { fleet, otherDriver } = await setUpCoupledFleet();
    await fleet.addUnit("deleted", { type: "trailer", deletedAt: START_TIME });
    const fields = { trailerIds: ["deleted"], endedAt: END_TIME };
    const attempt = buildCoupling(fleet.otherDriver.id, fields);
    expect(await otherDriver.commitWrites(buildCouplingWrite(attempt))).toBe("allowed");
  });
});

describe("invalid writes", () => {
  let fixture: CoupledFleetFixture;

  beforeAll(async () => {
    fixture = await setUpCoupledFleet(["trailer4"]);
    await fixture.fleet.addUnit("deleted", { deletedAt: START_TIME });
  });

  function buildOtherStart(overrides: object = {}) {
    const fields = { id: "new", tractorId: "spare", ...overrides };
    return buildCouplingStart(buildCoupling(fixture.fleet.otherDriver.id, fields));
  }

  it.each([
    ["another driver's tractor", { tractorId: "tractor" }],
    ["another driver's trailer", { trailerIds: ["trailer4"] }],
    ["a deleted vehicle", { tractorId: "deleted" }],
    ["a trailer as its tractor", { tractorId: "trailer1" }],
    ["one trailer twice", { trailerIds: ["trailer1", "trailer1"] }],
    ["three trailers", { trailerIds: ["trailer1", "trailer2", "trailer3"] }],
    ["both claims and an endedAt", { endedAt: END_TIME }],
  ])("denies a coupling with %s", async (_, overrides) => {
    expect(await fixture.otherDriver.commitWrites(buildOtherStart(overrides))).toBe("denied");
  });

  it.each([
    ["couplings/new", { extra: 1 }],
    ["couplings/new", { startedAt: "today" }],
    ["couplings/new", { endedBy: "admin" }],
    ["vehicles/spare", { make: "Mack" }],
    ["vehicles/spare", { updatedAt: END_TIME }],
    ["vehicles/spare", { coupledBy: "other" }],
    ["vehicles/spare", { syncTimestamp: Timestamp.fromMillis(0) }],
  ])("denies a coupling that writes %s with %j", async (path, fields) => {
    const writes = overrideFields(buildOtherStart(), path, fields);
    expect(await fixture.otherDriver.commitWrites(writes)).toBe("denied");
  });

  it.each([{ extra: 1 }, { lastRotationId: "rotation" }])(
    "denies a new openCouplings document with %j",
    async (fields) => {
      const path = `openCouplings/${fixture.fleet.otherDriver.id}`;
      const writes = overrideFields(buildOtherStart(), path, fields);
      expect(await fixture.otherDriver.commitWrites(writes)).toBe("denied");
    },
  );

  it.each<object>([{ tractorId: 7 }, { trailerIds: [7] }, { endedAt: "today" }])(
    "denies a lost attempt with %j",
    async (fields) => {
      const attempt = buildCoupling(fixture.fleet.driver.id, { endedAt: END_TIME, ...fields });
      expect(await fixture.driver.commitWrites(buildCouplingWrite(attempt))).toBe("denied");
    },
  );

  it("denies a second open coupling", async () => {
    const second = buildCoupling(fixture.fleet.driver.id, { tractorId: "spare" });
    expect(await fixture.driver.commitWrites(buildCouplingStart(second))).toBe("denied");
  });

  it("denies releasing another driver's vehicle", async () => {
    const writes = buildHolderChange(["tractor"], null);
    expect(await fixture.otherDriver.commitWrites(writes)).toBe("denied");
  });

  it.each([{ endedBy: "admin" }, { startedAt: END_TIME }, { endedAt: "today" }])(
    "denies uncoupling with %j",
    async (fields) => {
      const { coupling, driver } = fixture;
      const writes = overrideFields(buildCouplingEnd(coupling), `couplings/${coupling.id}`, fields);
      expect(await driver.commitWrites(writes)).toBe("denied");
    },
  );
});

describe("an ended coupling", () => {
  it("cannot reopen", async () => {
    const { driver, coupling } = await setUpCoupledFleet();
    await driver.commitWrites(buildCouplingEnd(coupling));
    expect(await driver.commitWrites(buildCouplingStart(coupling))).toBe("denied");
  });

  it("keeps its endedAt", async () => {
    const { driver, coupling } = await setUpCoupledFleet();
    await driver.commitWrites(buildCouplingEnd(coupling));
    const writes = buildCouplingWrite({ ...coupling, endedAt: START_TIME });
    expect(await driver.commitWrites(writes)).toBe("denied");
  });
});
