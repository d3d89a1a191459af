import { FAKE_DONGLE } from "@/dev/fakes/FakeDongle";
import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { AppHarness } from "@/dev/harness/AppHarness";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { encodeAdvertisement } from "@/dev/sensors/encodeAdvertisement";

export const TRACTOR_ID = "t-101";
export const TRAILER_ID = "tr-5307";

const NORMAL_PACKET = { kpa: 700, tempC: 30, batteryPct: 90, leakFlag: false };

/** An `AppHarness` that records the phone's outputs and has shortcuts for assertions. */
export class TestApp extends AppHarness {
  outputs = [];

  constructor(options) {
    super(options);
    this.phone.outputs.subscribe((output) => this.outputs.push(output));
  }

  /** Emits a normal packet, with any `values` overridden, from the sensor now at `position`. */
  emitPacket(position, values = {}, vehicleId = TRACTOR_ID) {
    const { sensorId } = this.getTire(position, vehicleId);
    this.emitSensorPacket({ sensorId, ...values });
  }

  emitSensorPacket(values, options) {
    this.phone.scanner.emitAdvertisement(
      encodeAdvertisement({ ...NORMAL_PACKET, ...values }, options),
    );
  }

  /** Emits one packet from each sensor that the server has on `vehicleId`. */
  emitUnitPackets(vehicleId, values = {}) {
    for (const sensorId of Object.values(this.server.getUnit(vehicleId).sensors)) {
      this.emitSensorPacket({ sensorId, ...values });
    }
  }

  /** Emits `count` packets as `emitPacket` does. */
  emitPackets(count, position, values = {}) {
    for (let index = 0; index < count; index += 1) this.emitPacket(position, values);
  }

  /** Emits 590 kPa and advances the clock to the end of the tone and the voice line. */
  async raiseAlarm(position = "A1-L", vehicleId = TRACTOR_ID) {
    this.emitPacket(position, { kpa: 590 }, vehicleId);
    await this.clock.advanceTime(5000);
  }

  async acknowledgeAlarms() {
    this.driver.announcer.acknowledgeAnnouncedAlarms();
    await flushPromises();
  }

  /** Ends the driver's coupling on the server, as an admin does. */
  async releaseCoupling() {
    this.server.releaseCoupling(this.getCoupling().coupling.id, this.connection.getTimestamp());
    await flushPromises();
  }

  async signOut() {
    this.services.session.signOut();
    await flushPromises();
  }

  getTire(position, vehicleId = TRACTOR_ID) {
    const { units } = this.driver.monitoring.tires.store.getState();
    return units
      .find((unit) => unit.vehicle.id === vehicleId)
      .tireStores.get(position)
      .getState();
  }

  getCoupling() {
    return this.driver.coupling.store.getState().current;
  }

  listOpenAlarms() {
    return this.driver.monitoring.alarms.store.getState().alarms.map((alarm) => alarm.record);
  }

  listServerAlarms() {
    return [...this.server.alarms.values()];
  }

  listQueuedOperations() {
    return this.driver.syncQueue.store.getState().operations;
  }

  listRefusals() {
    return this.driver.refusalLog.store.getState().refusals;
  }

  listVisibleNotifications() {
    return this.phone.notifier.store.getState().visibleNotifications;
  }

  listOutputs(type) {
    return this.outputs.filter((output) => output.type === type);
  }

  listSpokenLines() {
    return this.listOutputs("speech").map((output) => output.text);
  }

  listDongleCodes() {
    return this.listOutputs("dongle").map((output) => output.code);
  }
}

export async function startSignedInApp(login = TEST_LOGINS.driver, options = {}) {
  const app = new TestApp(options);
  await app.signIn(login);
  return app;
}

/** Starts an app whose driver has a paired dongle and is coupled to T-101 and TR-5307. */
export async function startCoupledApp(options = {}) {
  const app = await startSignedInApp(TEST_LOGINS.driver, options);
  app.driver.dongle.pairDongle(FAKE_DONGLE);
  await app.coupleUnits(TRACTOR_ID, TRAILER_ID);
  await flushPromises();
  return app;
}
