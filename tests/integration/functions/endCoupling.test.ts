import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { END_TIME, START_TIME } from "@/tests/support/emulator/records";

import { ISO_TIME, writeAlarm, writeOpenCoupling } from "./serverRecords";
import { createSignedInClient } from "./testClient";

let fleet;
let client;

beforeEach(async () => {
  fleet = await createTestFleet();
  client = await createSignedInClient(fleet.admin);
  await writeOpenCoupling(fleet);
});

function endCoupling(couplingId = "current") {
  return client.callFunction("endCoupling", { couplingId });
}

describe("endCoupling", () => {
  it("records when and by whom the coupling was ended", async () => {
    await endCoupling();
    expect(await fleet.readDocument("couplings/current")).toMatchObject({
      endedAt: ISO_TIME,
      endedBy: fleet.admin.id,
    });
  });

  it.each(["tractor", "trailer"])("clears coupledBy on %s", async (vehicleId) => {
    await endCoupling();
    expect((await fleet.readDocument(`vehicles/${vehicleId}`)).coupledBy).toBeNull();
  });

  it("advances syncTimestamp but not updatedAt", async () => {
    const before = await fleet.readDocument("vehicles/tractor");
    await endCoupling();
    const after = await fleet.readDocument("vehicles/tractor");
    expect(after.syncTimestamp.toMillis()).toBeGreaterThan(before.syncTimestamp.toMillis());
    expect(after.updatedAt).toBe(START_TIME);
  });

  it("deletes the driver's openCouplings document", async () => {
    await endCoupling();
    expect(await fleet.readDocument(`openCouplings/${fleet.driver.id}`)).toBeNull();
  });

  it("keeps an openCouplings document that names another coupling", async () => {
    await fleet.writeDocument(`openCouplings/${fleet.driver.id}`, { couplingId: "next" });
    await endCoupling();
    expect((await fleet.readDocument(`openCouplings/${fleet.driver.id}`)).couplingId).toBe("next");
  });

  it("keeps a vehicle that another driver holds", async () => {
    await fleet.writeDocument("vehicles/trailer", { coupledBy: "other-driver" });
    await endCoupling();
    expect((await fleet.readDocument("vehicles/trailer")).coupledBy).toBe("other-driver");
  });

  it.each([
    ["of this coupling", { vehicleId: "trailer" }],
    ["raised before a trailer change", { couplingId: "previous" }],
  ])("ends an active alarm %s without clearing it", async (_description, fields) => {
    await writeAlarm(fleet, fields);
    await endCoupling();
    expect(await fleet.readDocument("alarms/alarm")).toMatchObject({
      endedAt: ISO_TIME,
      clearedAt: null,
    });
  });

  it.each([
    ["a cleared alarm", { clearedAt: END_TIME }],
    ["an ended alarm", { endedAt: END_TIME }],
    ["another driver's alarm", { driverId: "other-driver" }],
    ["an alarm on another vehicle", { vehicleId: "other-tractor" }],
  ])("does not change %s", async (_description, fields) => {
    await writeAlarm(fleet, fields);
    const before = await fleet.readDocument("alarms/alarm");
    await endCoupling();
    expect(await fleet.readDocument("alarms/alarm")).toEqual(before);
  });

  it("keeps the first endedAt when called twice", async () => {
    await endCoupling();
    const before = await fleet.readDocument("couplings/current");
    await endCoupling();
    expect(await fleet.readDocument("couplings/current")).toEqual(before);
  });

  it("does not release a tractor that the driver coupled again after the coupling ended", async () => {
    await fleet.writeDocument("couplings/current", { endedAt: END_TIME });
    await fleet.writeDocument(`openCouplings/${fleet.driver.id}`, { couplingId: "next" });
    await endCoupling();
    expect((await fleet.readDocument("vehicles/tractor")).coupledBy).toBe(fleet.driver.id);
  });

  it("does not find the coupling for another fleet's admin", async () => {
    const otherFleet = await createTestFleet();
    const otherClient = await createSignedInClient(otherFleet.admin);
    await expect(
      otherClient.callFunction("endCoupling", { couplingId: "current", fleetId: fleet.id }),
    ).rejects.toMatchObject({ code: "functions/not-found" });
    expect((await fleet.readDocument("couplings/current")).endedAt).toBeNull();
  });

  it.each(["", "current/alarms/alarm", "/current", "..", "__name__", 7, null])(
    "rejects couplingId %j",
    async (couplingId) => {
      await expect(endCoupling(couplingId)).rejects.toMatchObject({
        code: "functions/invalid-argument",
      });
    },
  );
});
