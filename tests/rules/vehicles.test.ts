import { Timestamp } from "firebase/firestore";

import { DEFAULT_LIMITS } from "@/domain/limits";
import { listPositions } from "@/domain/positions";
import { buildAxles, buildSettings, START_TIME } from "@/tests/support/emulator/records";

import type { FleetFixture } from "./fixtures";
import { setUpCoupledFleet, setUpFleet } from "./fixtures";
import { expectAtomicWrites } from "./rulesClient";
import {
  buildVehicleCreation,
  buildVehicleDeletion,
  buildVehicleUpdate,
  overrideFields,
} from "./writes";

const LARGEST_SETTINGS = buildSettings({
  type: "trailer",
  vin: "1AAAAAAA1NA000001",
  make: "Fontaine",
  model: "Lowboy",
  year: 2022,
  axles: buildAxles("D-D-D-D-D-D", { lowKpa: 689.5, highKpa: 900, highTempC: 80 }),
});

function buildRenaming(unitNumber: string, fields: object = {}) {
  const unitNumberKey = `u-${unitNumber}`;
  return {
    ...buildVehicleUpdate("spare", { ...fields, unitNumber, unitNumberKey }),
    "unitNumberClaims/u-spare": null,
    [`unitNumberClaims/${unitNumberKey}`]: { vehicleId: "spare" },
  };
}

describe("valid writes", () => {
  it("creates a vehicle only together with its unit number claim", async () => {
    const { fleet, admin } = await setUpFleet();
    await expectAtomicWrites(admin, buildVehicleCreation(fleet.id));
  });

  it("renames a vehicle only together with both claims", async () => {
    const { admin } = await setUpFleet();
    await expectAtomicWrites(admin, buildRenaming("renamed"));
  });

  it("deletes a vehicle only together with its unit number claim", async () => {
    const { admin } = await setUpFleet();
    await expectAtomicWrites(admin, buildVehicleDeletion("spare"));
  });

  it.each([
    ["six dual axles with their own limits", LARGEST_SETTINGS],
    ["two single axles", { axles: buildAxles("S-S") }],
    ["a unit number of 20 characters", { unitNumber: "Ж".repeat(20) }],
    ["the widest limits", { defaultLimits: { lowKpa: 100, highKpa: 1200, highTempC: 120 } }],
    ["the lowest highTempC", { defaultLimits: { ...DEFAULT_LIMITS, highTempC: 40 } }],
  ])("creates a vehicle with %s", async (_, settings) => {
    const { fleet, admin } = await setUpFleet();
    const writes = buildVehicleCreation(fleet.id, buildSettings(settings));
    expect(await admin.commitWrites(writes)).toBe("allowed");
  });

  it("changes every setting at once to six dual axles with their own limits", async () => {
    const { admin } = await setUpFleet();
    const fields = { ...LARGEST_SETTINGS, positions: listPositions(LARGEST_SETTINGS.axles) };
    expect(await admin.commitWrites(buildRenaming("renamed", fields))).toBe("allowed");
  });
});

describe("invalid writes", () => {
  let fixture: FleetFixture;

  beforeAll(async () => {
    fixture = await setUpCoupledFleet();
    await fixture.fleet.addUnit("deleted", { deletedAt: START_TIME });
  });

  function commitCreation(fields: object, settings = buildSettings()) {
    const writes = buildVehicleCreation(fixture.fleet.id, settings);
    return fixture.admin.commitWrites(overrideFields(writes, "vehicles/new", fields));
  }

  it.each([
    { extra: true },
    { fleetId: "other" },
    { type: "bus" },
    { unitNumber: "" },
    { unitNumber: "T".repeat(21) },
    { unitNumberKey: "u-unclaimed" },
    { vin: "1AAAAAAA1NA00001" },
    { make: 7 },
    { model: "M".repeat(101) },
    { year: 2022.5 },
    { year: 1899 },
    { year: 2101 },
    { positions: ["A1-L"] },
    { coupledBy: "driver" },
    { deletedAt: START_TIME },
    { updatedAt: "yesterday" },
    { syncTimestamp: Timestamp.fromMillis(0) },
  ])("denies a new vehicle with %j", async (fields) => {
    expect(await commitCreation(fields)).toBe("denied");
  });

  it.each([
    { lowKpa: 99.9 },
    { lowKpa: 830 },
    { lowKpa: "620" },
    { highKpa: 1200.1 },
    { highKpa: NaN },
    { highTempC: 39 },
    { highTempC: 121 },
    { extra: 1 },
  ])("denies default limits with %p", async (limits) => {
    expect(await commitCreation({ defaultLimits: { ...DEFAULT_LIMITS, ...limits } })).toBe(
      "denied",
    );
  });

  it.each(["S", "S-S-S-S-S-S-S"])("denies the axle count of layout %s", async (layout) => {
    expect(await commitCreation({}, buildSettings({ axles: buildAxles(layout) }))).toBe("denied");
  });

  it.each([
    { index: 5 },
    { dual: "yes" },
    { extra: 1 },
    { limits: { ...DEFAULT_LIMITS, lowKpa: 0 } },
  ])("denies a sixth axle with %j", async (fields) => {
    const settings = buildSettings({ axles: buildAxles("D-D-D-D-D-D") });
    const axles = [...settings.axles.slice(0, 5), { ...settings.axles[5], ...fields }];
    expect(await commitCreation({ axles }, settings)).toBe("denied");
  });

  it.each([
    ["keeps updatedAt", buildVehicleUpdate("spare", { make: "Mack", updatedAt: START_TIME })],
    ["sets invalid settings", buildVehicleUpdate("spare", { type: "bus" })],
    ["changes fleetId", buildVehicleUpdate("spare", { fleetId: "other" })],
    ["clears coupledBy", buildVehicleUpdate("tractor", { coupledBy: null })],
    ["changes a coupled vehicle's type", buildVehicleUpdate("tractor", { type: "trailer" })],
    ["deletes a coupled vehicle", buildVehicleDeletion("tractor")],
    ["restores a deleted vehicle", buildVehicleUpdate("deleted", { deletedAt: null })],
    ["edits a deleted vehicle", buildVehicleUpdate("deleted", { make: "Mack" })],
    ["overwrites another vehicle's claim", buildRenaming("tractor")],
    ["removes the document", { "vehicles/spare": null, "unitNumberClaims/u-spare": null }],
    [
      "adds a field to a claim",
      overrideFields(buildRenaming("a"), "unitNumberClaims/u-a", { extra: 1 }),
    ],
  ])("denies an admin's commit that %s", async (_, writes) => {
    expect(await fixture.admin.commitWrites(writes)).toBe("denied");
  });
});
