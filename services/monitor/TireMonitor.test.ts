import fc from "fast-check";
import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import { listSensorServiceUuids } from "@/domain/decoders/decodeAdvertisement";
import { startCoupledApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";
import { listSnapshots } from "./TireStores";

let app;

beforeEach(async () => {
  app = await startCoupledApp();
});

function listTires() {
  return app.driver.monitoring.tires.store.getState().units.flatMap(listSnapshots);
}

describe("packets", () => {
  it("shows the latest packet on its tire", () => {
    app.emitPacket("A2-L-O", { kpa: 700 }, TRAILER_ID);
    app.emitPacket("A2-L-O", { kpa: 712.5, tempC: 41, batteryPct: 77 }, TRAILER_ID);
    const { reading } = app.getTire("A2-L-O", TRAILER_ID);
    expect(reading).toMatchObject({ kpa: 712.5, tempC: 41, batteryPct: 77 });
  });

  it("ignores the sensors of a unit that is not coupled", () => {
    app.emitUnitPackets("t-102", { kpa: 0 });
    expect(app.listOpenAlarms()).toEqual([]);
  });

  it.each([{ kpa: 0 }, { tempC: 180 }])("treats the extreme reading %j as an alarm", (values) => {
    app.emitSensorPacket({ sensorId: "AB12CD", ...values }, { hasServiceUuid: false });
    expect(app.getTire("A1-L").state).toBe("alarm");
  });

  it("counts a sensor that a background scan would miss", () => {
    app.emitSensorPacket({ sensorId: "AB12CD" }, { hasServiceUuid: false });
    app.emitPacket("A1-R");
    expect(app.driver.monitoring.tires.store.getState().summary.foregroundOnlyCount).toBe(1);
  });

  it("keeps 30 minutes of readings", async () => {
    for (const kpa of [701, 702, 703]) {
      app.emitPacket("A1-L", { kpa });
      await app.clock.advanceTime(11 * 60_000);
    }
    const readings = app.driver.monitoring.monitor.listReadings("AB12CD");
    expect(readings.map((reading) => reading.kpa)).toEqual([702, 703]);
  });

  it("never changes a tire whose sensor ID is absent from random bytes", () => {
    const prefixHex = fc.constantFrom("", "AB12CD", "FFFFAB12CD", "AB12", "3C91");
    const suffix = fc.oneof(
      fc.uint8Array({ maxLength: 26, size: "max" }),
      fc.uint8Array({ minLength: 5, maxLength: 6 }),
    );
    const uuids = fc.subarray(listSensorServiceUuids(DEFAULT_BLUETOOTH_CONFIG));
    const property = fc.property(prefixHex, suffix, uuids, (prefix, bytes, serviceUuids) => {
      const manufacturerData = Buffer.concat([Buffer.from(prefix, "hex"), bytes]);
      const listOtherTires = () =>
        listTires()
          .filter((tire) => !manufacturerData.includes(tire.sensorId, 0, "hex"))
          .map(({ state, reading, hasOpenAlarm }) => ({ state, reading, hasOpenAlarm }));
      const expectedTires = listOtherTires();
      const device = { deviceId: "random", localName: null, rssi: -70, serviceData: {} };
      app.phone.scanner.emitAdvertisement({ ...device, manufacturerData, serviceUuids });
      expect(listOtherTires()).toEqual(expectedTires);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe("staleness", () => {
  it("is waiting before the first packet", () => {
    expect(app.getTire("A1-L")).toMatchObject({ state: "stale", isWaiting: true });
  });

  it("stops waiting after 10 minutes without a first packet", async () => {
    await app.clock.advanceTime(600_000);
    expect(app.getTire("A1-L")).toMatchObject({ state: "stale", isWaiting: false });
  });

  it.each([
    [599_999, "ok"],
    [600_000, "stale"],
  ])("at %i ms after the latest packet is %s", async (ageMs, state) => {
    app.emitPacket("A1-L");
    await app.clock.advanceTime(30_000);
    app.emitPacket("A1-L");
    await app.clock.advanceTime(ageMs);
    expect(app.getTire("A1-L").state).toBe(state);
  });

  it("produces no sound or notification in the foreground", async () => {
    app.emitUnitPackets(TRACTOR_ID);
    await app.clock.advanceTime(700_000);
    expect(app.outputs).toEqual([]);
  });

  it("keeps the alarm of a stale tire open", async () => {
    await app.raiseAlarm();
    await app.clock.advanceTime(600_000);
    expect(app.getTire("A1-L")).toMatchObject({ state: "stale", hasOpenAlarm: true });
  });
});

describe("an admin's changes", () => {
  async function setFrontAxleLowLimit(lowKpa) {
    const [frontAxle, ...rearAxles] = app.server.getUnit(TRACTOR_ID).vehicle.axles;
    const limits = { lowKpa, highKpa: 900, highTempC: 75 };
    app.server.editUnit(TRACTOR_ID, { axles: [{ ...frontAxle, limits }, ...rearAxles] });
    await flushPromises();
  }

  async function replaceFrontLeftSensor(sensorId) {
    const { sensors } = app.server.getUnit(TRACTOR_ID);
    app.server.editUnit(TRACTOR_ID, {}, { ...sensors, "A1-L": sensorId });
    await flushPromises();
  }

  it("alarms only on axle 1 when its low limit is 720 kPa and every tire has 700 kPa", async () => {
    await setFrontAxleLowLimit(720);
    app.emitUnitPackets(TRACTOR_ID, { kpa: 700 });
    app.emitUnitPackets(TRAILER_ID, { kpa: 700 });
    expect(app.listOpenAlarms()).toMatchObject([
      { vehicleId: "t-101", position: "A1-L" },
      { vehicleId: "t-101", position: "A1-R" },
    ]);
  });

  it("applies a changed limit to the current reading, also in the background", async () => {
    await app.updatePhone({ isForeground: false });
    app.emitPacket("A1-L", { kpa: 700 });
    await setFrontAxleLowLimit(720);
    expect(app.listOpenAlarms()).toMatchObject([{ position: "A1-L", value: 700 }]);
  });

  it("does not apply a changed limit to a stale reading", async () => {
    app.emitPacket("A1-L", { kpa: 700 });
    await app.clock.advanceTime(600_000);
    await setFrontAxleLowLimit(720);
    expect(app.listOpenAlarms()).toEqual([]);
  });

  it("does not count a changed limit as a normal packet", async () => {
    await app.raiseAlarm();
    for (const lowKpa of [500, 510, 520]) await setFrontAxleLowLimit(lowKpa);
    expect(app.listOpenAlarms()).toHaveLength(1);
  });

  it("monitors a replacement sensor", async () => {
    await replaceFrontLeftSensor("00FF10");
    app.emitSensorPacket({ sensorId: "00FF10", kpa: 590 });
    expect(app.getTire("A1-L").state).toBe("alarm");
  });

  it("ends the alarm of a replaced sensor without clearing it", async () => {
    await app.raiseAlarm();
    await replaceFrontLeftSensor("00FF10");
    expect(app.listServerAlarms()).toMatchObject([
      { endedAt: "2027-03-01T14:00:05.000Z", clearedAt: null },
    ]);
  });

  it("monitors a moved sensor on its new unit before the old unit's update arrives", async () => {
    const { sensorId } = app.getTire("A1-L-O", TRAILER_ID);
    await replaceFrontLeftSensor(sensorId);
    const tires = listTires().filter((tire) => tire.sensorId === sensorId);
    expect(tires).toMatchObject([{ vehicleId: "t-101", position: "A1-L" }]);
  });
});
