import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { formatFleetCsv } from "@/domain/csv/exportFleet";
import { BackendError } from "@/services/ports/backendError";
import { createStoredUnit, HEADER } from "@/tests/support/fleetCsv";
import { startSignedInApp } from "@/tests/support/TestApp";
import { FleetImporter } from "./FleetImporter";

const SMALL_FILE = [HEADER, "T-1,tractor,S-D,A1-L,AA0001", "T-1,,,A1-R,AA0002"].join("\n");
const LARGE_FILE = formatFleetCsv(createLargeFleet(20), { pressureUnit: "psi", tempUnit: "F" });

let app;
let importer;

beforeEach(async () => {
  app = await startSignedInApp(TEST_LOGINS.admin, { units: [] });
  importer = new FleetImporter(app.admin);
});

async function chooseFile(text, durationMs = 100) {
  app.phone.files.selectFile("fleet.csv", new TextEncoder().encode(text));
  await Promise.all([importer.chooseFile(), app.clock.advanceTime(durationMs)]);
}

function getProgress() {
  return importer.store.getState().run.store.getState();
}

function listServerSensors() {
  return [...app.server.units.values()].map((unit) => unit.sensors);
}

describe("choosing a file", () => {
  test("writes nothing before the import starts", async () => {
    await chooseFile(SMALL_FILE);
    expect(importer.store.getState().step).toBe("preview");
    expect(app.connection.writeCount).toBe(0);
  });

  test("keeps the preview when the picker is cancelled", async () => {
    await chooseFile(SMALL_FILE);
    jest.spyOn(app.phone.files, "pickFile").mockResolvedValue(null);
    await importer.chooseFile();
    expect(importer.store.getState().step).toBe("preview");
  });

  test("refuses an oversized file without reading it", async () => {
    const file = { name: "fleet.csv", sizeBytes: 11_000_000, readBytes: jest.fn() };
    jest.spyOn(app.phone.files, "pickFile").mockResolvedValue(file);
    await importer.chooseFile();
    expect(importer.store.getState().message).toMatch("larger than 10 MB");
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test("reports a file that cannot be read", async () => {
    jest.spyOn(app.phone.files, "pickFile").mockRejectedValue(new Error("Copy failed"));
    await importer.chooseFile();
    expect(importer.store.getState().message).toMatch("could not be opened");
  });

  test("yields to a timer in the checking step before it parses", async () => {
    app.phone.files.selectFile("fleet.csv", new Uint8Array([0]));
    const request = importer.chooseFile();
    await flushPromises();
    expect(importer.store.getState().step).toBe("checking");
    await Promise.all([request, app.clock.advanceTime(100)]);
    expect(importer.store.getState().step).toBe("fileRefused");
  });

  test("plans against a vehicle that the cache has not received", async () => {
    await app.updatePhone({ isForeground: false });
    app.server.saveUnit(createStoredUnit({}, { "A1-L": "AA0001" }));
    app.phone.files.selectFile("fleet.csv", new TextEncoder().encode(SMALL_FILE));
    const request = importer.chooseFile();
    await app.clock.advanceTime(100);
    expect(app.admin.fleet.getUnit("vehicle-1")).toBeUndefined();
    app.services.scheduler.processDeadlines();
    await request;
    expect(importer.store.getState().plan).toMatchObject({ newVehicles: [], newSensorCount: 1 });
  });

  test("makes no plan from the cache while offline", async () => {
    await app.updatePhone({ isOnline: false });
    await chooseFile(SMALL_FILE);
    expect(importer.store.getState()).toEqual({ step: "checkFailed", errorCode: "unavailable" });
  });

  test("makes no plan from the cache when the server does not answer", async () => {
    app.connection.setFault("unresponsive");
    await chooseFile(SMALL_FILE, 31_000);
    expect(importer.store.getState()).toEqual({ step: "checkFailed", errorCode: "unavailable" });
  });
});

describe("importing", () => {
  test("adds a vehicle with its sensors once when started twice", async () => {
    await chooseFile(SMALL_FILE);
    await Promise.all([importer.startImport(), importer.startImport()]);
    expect(listServerSensors()).toEqual([{ "A1-L": "AA0001", "A1-R": "AA0002" }]);
    expect(getProgress()).toMatchObject({
      addedVehicleCount: 1,
      addedSensorCount: 2,
      refusals: [],
    });
  });

  test("finishes only the 8 vehicles in flight after a stop", async () => {
    await chooseFile(LARGE_FILE);
    const request = importer.startImport();
    importer.stopImport();
    await request;
    expect(getProgress()).toMatchObject({ addedVehicleCount: 8, addedSensorCount: 74 });
  });

  test("plans only the missing vehicles after a stop", async () => {
    await chooseFile(LARGE_FILE);
    const request = importer.startImport();
    importer.stopImport();
    await request;
    await importer.previewFile();
    expect(importer.store.getState().plan.newVehicles).toHaveLength(12);
  });

  test("downloads a large import in one request", async () => {
    await chooseFile(formatFleetCsv(createLargeFleet(40), { pressureUnit: "psi", tempUnit: "F" }));
    const getSensorMaps = jest.spyOn(app.admin.fleetRepository, "getSensorMaps");
    await importer.startImport();
    await flushPromises();
    expect(getSensorMaps).toHaveBeenCalledTimes(1);
  });

  test("follows the fleet's changes again after an import", async () => {
    await chooseFile(SMALL_FILE);
    await importer.startImport();
    app.server.saveUnit(createStoredUnit({ unitNumber: "T-9" }));
    await flushPromises();
    expect(app.admin.fleet.getUnit("vehicle-1").vehicle.unitNumber).toBe("T-9");
  });

  test("starts no further vehicle after sign-out", async () => {
    await chooseFile(LARGE_FILE);
    const createVehicle = jest.spyOn(app.admin.adminRepository, "createVehicle");
    await Promise.all([importer.startImport(), app.signOut()]);
    expect(createVehicle).toHaveBeenCalledTimes(8);
  });

  test("repeats a write whose reply was lost without a duplicate", async () => {
    await chooseFile(SMALL_FILE);
    app.connection.setFault("replyLoss");
    const request = importer.startImport();
    app.connection.setFault("none");
    await Promise.all([request, app.clock.advanceTime(20_000)]);
    expect(listServerSensors()).toEqual([{ "A1-L": "AA0001", "A1-R": "AA0002" }]);
  });

  test("reports an unresponsive server as an interruption", async () => {
    await chooseFile(LARGE_FILE);
    app.connection.setFault("unresponsive");
    await Promise.all([importer.startImport(), app.clock.advanceTime(70_000)]);
    expect(getProgress()).toMatchObject({ interruptionCode: "unavailable", refusals: [] });
  });

  test("reports an exhausted quota as an interruption", async () => {
    await chooseFile(LARGE_FILE);
    const error = new BackendError("tooManyRequests", "Quota exceeded");
    jest.spyOn(app.admin.adminRepository, "createVehicle").mockRejectedValue(error);
    await importer.startImport();
    expect(getProgress()).toMatchObject({ interruptionCode: "tooManyRequests", refusals: [] });
  });

  test("names the row of a unit number that was claimed after the preview", async () => {
    await chooseFile(SMALL_FILE);
    app.server.saveUnit(createStoredUnit());
    await importer.startImport();
    expect(getProgress().refusals).toMatchObject([
      { row: 2, unitNumber: "T-1", error: { code: "duplicateUnitNumber" } },
    ]);
  });

  test("keeps a binding that was made after the preview", async () => {
    app.server.saveUnit(createStoredUnit());
    await chooseFile(SMALL_FILE);
    app.server.editUnit("vehicle-1", {}, { "A1-L": "BB0001" });
    await importer.startImport();
    expect(listServerSensors()).toEqual([{ "A1-L": "BB0001", "A1-R": "AA0002" }]);
    expect(getProgress().refusals).toMatchObject([{ row: 2, error: { code: "vehicleChanged" } }]);
  });
});
