import { TEST_LOGINS } from "@/dev/seed/logins";
import { TRACTOR_ID } from "@/tests/support/TestApp";

const { driver: DRIVER_LOGIN, secondDriver: COMPETING_LOGIN } = TEST_LOGINS;

function emitPackets(app, { sensorId, packet, packetCount }) {
  for (let index = 0; index < packetCount; index += 1) {
    const isCoupled = app.isSensorCoupled(sensorId);
    app.emitSensorPacket({ sensorId, ...packet.values });
    if (isCoupled) app.recordEvent({ type: "packet", sensorId, reason: packet.reason });
  }
}

function acknowledgeAlarms(app) {
  const lastAudio = app.outputs.findLast(({ type }) => type === "tone" || type === "speech");
  const activeAudio = app.phone.audio.isPlaying() ? lastAudio.type : null;
  app.findDriver()?.announcer.acknowledgeAnnouncedAlarms();
  app.recordEvent({ type: "acknowledgement", activeAudio });
}

function rotateSensors(app, { vehicleId, fromPosition, toPosition }) {
  const isBound = app
    .listBoundTires()
    .some((tire) => tire.vehicleId === vehicleId && tire.position === fromPosition);
  if (!isBound || fromPosition === toPosition) return;
  app.driver.coupling.rotateSensors({ vehicleId, fromPosition, toPosition });
  app.recordEvent({ type: "rotation" });
}

/** Does not wait for the outcome, so that later steps can interrupt the request. */
function coupleUnits(app, { trailerIds }) {
  const driver = app.findDriver();
  driver?.coupling.coupleUnits({ tractorId: TRACTOR_ID, trailerIds }).then(
    () => {
      if (app.findDriver() === driver) app.isTractorCoupled = true;
    },
    (error) => app.recordEvent({ type: "couplingRefusal", code: error.code }),
  );
}

function uncoupleUnits(app) {
  if (!app.findDriver()) return;
  app.isTractorCoupled = false;
  app.driver.coupling.uncoupleUnits();
}

function releaseCoupling({ server, connection }) {
  const coupling = server.findOpenCoupling(DRIVER_LOGIN.user.id);
  if (coupling) server.releaseCoupling(coupling.id, connection.getTimestamp());
}

/** Another driver couples the tractor if it is free, or uncouples it if they hold it. */
function toggleCompetingCoupling({ server, connection }) {
  const driverId = COMPETING_LOGIN.user.id;
  const startedAt = connection.getTimestamp();
  const coupling = server.findOpenCoupling(driverId);
  if (coupling) return server.endCoupling(coupling.id, startedAt);
  if (server.getUnit(TRACTOR_ID).vehicle.coupledBy) return;
  const selection = { tractorId: TRACTOR_ID, trailerIds: [] };
  server.openCoupling({ ...selection, id: startedAt, driverId, startedAt, endedAt: null });
}

/** An admin unbinds the sensor and then binds it at `position`, replacing any sensor there. */
function rebindSensor({ server, tractorSensorIds }, { sensorId, vehicleId, position }) {
  for (const { vehicle, sensors } of [...server.units.values()]) {
    if (!Object.values(sensors).includes(sensorId)) continue;
    const otherBindings = Object.entries(sensors).filter(([, boundId]) => boundId !== sensorId);
    server.editUnit(vehicle.id, {}, Object.fromEntries(otherBindings));
  }
  const { sensors } = server.getUnit(vehicleId);
  server.editUnit(vehicleId, {}, { ...sensors, [position]: sensorId });
  tractorSensorIds.delete(sensorId);
  tractorSensorIds.delete(sensors[position]);
}

function shiftClock(app, { offsetMs }) {
  return app.updatePhone({ clockOffsetMs: app.phone.store.getState().clockOffsetMs + offsetMs });
}

function signIn(app) {
  if (app.services.session.isAuthConfirmed()) return;
  void app.services.session.signIn(DRIVER_LOGIN.user.email, DRIVER_LOGIN.password);
}

/** The action of each step type. A step that the screens would not offer does nothing. */
export const STEP_ACTIONS = {
  emitPackets,
  acknowledgeAlarms,
  rotateSensors,
  coupleUnits,
  uncoupleUnits,
  releaseCoupling,
  toggleCompetingCoupling,
  rebindSensor,
  shiftClock,
  signIn,
  signOut: (app) => app.findDriver()?.session.signOut(),
  advanceTime: (app, { durationMs }) => app.clock.advanceTime(durationMs),
  setForeground: (app, { isForeground }) => app.updatePhone({ isForeground }),
  setOnline: (app, { isOnline }) => app.updatePhone({ isOnline }),
  setLinkFault: (app, { fault }) => app.connection.setFault(fault),
  setStorageFault: (app, { storageFault }) => app.updatePhone({ storageFault }),
  restartApp: (app, { downtimeMs }) => app.restartApp(downtimeMs),
};
