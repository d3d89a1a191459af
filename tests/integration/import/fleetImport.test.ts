import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { formatFleetCsv } from "@/domain/csv/exportFleet";
import { exportFleet } from "@/services/transfer/csvExports";
import { FleetImporter } from "@/services/transfer/FleetImporter";
import { createTestFleet } from "@/tests/support/emulator/createTestFleet";
import { startEmulatorProxy } from "@/tests/support/emulator/startEmulatorProxy";
import { startSignedInPhone } from "@/tests/support/emulator/startSignedInPhone";
import { HEADER } from "@/tests/support/fleetCsv";
import { waitForState } from "@/tests/support/waitForState";

const DEFAULT_VEHICLE_COUNT = 20;
const VEHICLE_COUNT = Number(process.env.IMPORT_VEHICLE_COUNT ?? DEFAULT_VEHICLE_COUNT);
const IMPORT_TIMEOUT_MS = 120_000 + VEHICLE_COUNT * 1000;

function createFleetCsv(vehicleCount) {
  return formatFleetCsv(createLargeFleet(vehicleCount), { pressureUnit: "psi", tempUnit: "F" });
}

async function previewCsv({ phone, services }, text) {
  const importer = new FleetImporter(services);
  phone.files.selectFile("fleet.csv", new TextEncoder().encode(text));
  await importer.chooseFile();
  return importer;
}

/** Exports from a new phone, which has nothing cached. */
async function readFleetCsv(fleet) {
  const { phone, services } = await startSignedInPhone(fleet.admin);
  const shareCsv = jest.spyOn(phone.files, "shareCsv");
  await exportFleet(services);
  return shareCsv.mock.calls[0][1];
}

// These tests run in order on one fleet, because the import is the expensive step.
describe(`a file of ${VEHICLE_COUNT} vehicles`, () => {
  const text = createFleetCsv(VEHICLE_COUNT);
  let fleet;
  let admin;
  let exportedText;

  beforeAll(async () => {
    fleet = await createTestFleet();
    admin = await startSignedInPhone(fleet.admin);
  });

  test(
    "imports without a refusal",
    async () => {
      const importer = await previewCsv(admin, text);
      await importer.startImport();
      const { plan, run } = importer.store.getState();
      expect(run.store.getState()).toMatchObject({
        addedVehicleCount: VEHICLE_COUNT,
        addedSensorCount: plan.newSensorCount,
        refusals: [],
        interruptionCode: null,
      });
    },
    IMPORT_TIMEOUT_MS,
  );

  test("exports as the same text", async () => {
    exportedText = await readFleetCsv(fleet);
    expect(exportedText).toBe(text);
  });

  test("changes nothing when its export is imported", async () => {
    const vehicles = await fleet.readCollection("vehicles");
    const importer = await previewCsv(admin, exportedText);
    await importer.startImport();
    expect(importer.store.getState().plan).toMatchObject({
      newVehicles: [],
      newSensorCount: 0,
      errors: [],
    });
    // Every write to a binding also changes its vehicle's syncTimestamp.
    expect(await fleet.readCollection("vehicles")).toEqual(vehicles);
  });
});

test("adds only what is missing after the connection is cut", async () => {
  const text = createFleetCsv(DEFAULT_VEHICLE_COUNT);
  const [fleet, proxy] = await Promise.all([createTestFleet(), startEmulatorProxy()]);
  const admin = await startSignedInPhone(fleet.admin, proxy.ports);
  const importer = await previewCsv(admin, text);
  const firstImport = importer.startImport();
  const firstRun = importer.store.getState().run;
  await waitForState(firstRun.store, ({ finishedTaskCount }) => finishedTaskCount > 0);
  proxy.cutConnection();
  admin.phone.store.setState({ isOnline: false });
  // Restored at once, because the SDK would otherwise retry the cut requests for a minute.
  proxy.restoreConnection();
  await firstImport;
  expect(firstRun.store.getState().interruptionCode).toBe("unavailable");

  admin.phone.store.setState({ isOnline: true });
  await importer.previewFile();
  await importer.startImport();
  expect(importer.store.getState().run.store.getState().refusals).toEqual([]);
  expect(await readFleetCsv(fleet)).toBe(text);
});

test("adds a vehicle's other sensors when one is claimed after the preview", async () => {
  const fleet = await createTestFleet();
  const lines = [HEADER, "T-1,tractor,S-D,A1-L,AA0001", "T-1,,,A1-R,AA0002"];
  const importer = await previewCsv(await startSignedInPhone(fleet.admin), lines.join("\n"));
  await fleet.addUnit("T-2", {}, { "A1-R": "AA0001" });
  await importer.startImport();
  expect(importer.store.getState().run.store.getState()).toMatchObject({
    addedSensorCount: 1,
    refusals: [{ row: 2, error: { holder: { unitNumber: "T-2", position: "A1-R" } } }],
  });
});
