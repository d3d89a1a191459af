import { listSnapshots } from "@/services/monitor/TireStores";
import { TestApp } from "@/tests/support/TestApp";
import { UNITS } from "./fleet";

/** A `TestApp` that records a trace of inputs and observations for the oracles. */
export class TracedApp extends TestApp {
  /** Each event includes the alarms, tires and server bindings at that moment. */
  trace = [];
  /** Every sync operation that reached the phone's storage, in order. */
  storedOperations = [];
  /** True from a completed coupling command until the driver uncouples or storage loses it. */
  isTractorCoupled = false;
  /** The tractor's original sensors that no admin has moved or replaced. */
  tractorSensorIds = new Set(Object.values(UNITS[0].sensors));
  /** True once a session has started from outdated or unreadable storage. */
  hasLostState = false;

  constructor() {
    super({ units: UNITS });
    this.traceSessions();
    this.traceStorage();
    this.phone.outputs.subscribe((output) => {
      if (output.type === "speech") this.recordEvent(output);
    });
  }

  findDriver() {
    return this.services.store.getState().userServices;
  }

  listBoundTires() {
    const units = this.findDriver()?.monitoring.tires.store.getState().units ?? [];
    return units.flatMap(listSnapshots).filter((tire) => tire.sensorId !== null);
  }

  /** Reports whether the driver's commands, or else the displayed coupling, include `sensorId`. */
  isSensorCoupled(sensorId) {
    if (!this.findDriver()) return false;
    if (this.isTractorCoupled && this.tractorSensorIds.has(sensorId)) return true;
    const units = this.getCoupling()?.units ?? [];
    return units.some((unit) => Object.values(unit.sensors).includes(sensorId));
  }

  recordEvent(event) {
    const alarms = this.findDriver()?.monitoring.alarms.store.getState().alarms ?? [];
    this.trace.push({
      ...event,
      time: this.clock.getTime(),
      alarms: alarms.map(({ record, reading }) => ({ ...record, sensorId: reading.sensorId })),
      tires: this.listBoundTires(),
      serverUnits: [...this.server.units.values()],
    });
  }

  listEvents(type) {
    return this.trace.filter((event) => event.type === type);
  }

  async restartApp(downtimeMs) {
    if (this.services.localStore.store.getState().hasWriteError) this.recordStateLoss();
    this.recordEvent({ type: "kill" });
    await super.restartApp(downtimeMs);
    this.traceSessions();
  }

  recordStateLoss() {
    this.hasLostState = true;
    this.isTractorCoupled = false;
  }

  traceSessions() {
    this.traceDriver();
    this.services.store.subscribe(() => this.traceDriver());
  }

  traceDriver() {
    const driver = this.findDriver();
    if (!driver) return;
    if (this.phone.store.getState().storageFault === "unreadable") this.recordStateLoss();
    driver.monitoring.alarms.events.subscribe(({ transition, alarm: { record, reading } }) => {
      if (transition !== "cleared" && transition !== "ended") return;
      this.recordEvent({ type: transition, alarmId: record.id, sensorId: reading.sensorId });
    });
    const recordRefusals = ({ refusals }) => this.recordEvent({ type: "refusals", refusals });
    recordRefusals(driver.refusalLog.store.getState());
    driver.refusalLog.store.subscribe(recordRefusals);
  }

  traceStorage() {
    const { storage } = this.phone;
    const writeEntries = storage.multiSet.bind(storage);
    storage.multiSet = async (entries) => {
      await writeEntries(entries);
      const queueEntries = entries.filter(([key]) => key.includes("/queue/"));
      this.storedOperations.push(...queueEntries.map(([, json]) => JSON.parse(json).operation));
    };
  }
}
