import type { Page } from "@playwright/test";
import { SEED_UNITS } from "@/dev/seed/units";
import { writeUnits } from "@/dev/seed/writeUnits";
import { getAdminApp } from "@/tests/support/emulator/adminApp";
import { TEST_PASSWORD, type TestFleet } from "@/tests/support/emulator/createTestFleet";

/** The development entry in a browser page, on a fleet of its own in the emulators. */
export class BrowserApp {
  constructor(
    readonly page: Page,
    readonly fleet: TestFleet,
  ) {}

  async addUnits(units = SEED_UNITS) {
    const fleetUnits = units.map(({ vehicle, sensors }) => ({
      vehicle: { ...vehicle, fleetId: this.fleet.id },
      sensors,
    }));
    await writeUnits(getAdminApp(), fleetUnits, this.fleet.admin.id);
  }

  async signIn(user, password = TEST_PASSWORD) {
    await this.page.getByLabel("Email").fill(user.email);
    await this.page.getByLabel("Password", { exact: true }).fill(password);
    await this.pressButton("Sign in");
  }

  async pressButton(name) {
    await this.page.getByRole("button", { name, exact: true }).click();
  }

  async openTab(name) {
    await this.page.getByRole("tab", { name }).click();
  }

  /** Couples through the service instead of the picker. */
  async coupleUnits(tractorId, ...trailerIds) {
    await this.page.waitForFunction(
      (vehicleId) =>
        globalThis.simulator.services.store.getState().userServices?.fleet.getUnit(vehicleId),
      tractorId,
    );
    await this.page.evaluate(
      (selection) =>
        globalThis.simulator.services.store.getState().userServices.coupling.coupleUnits(selection),
      { tractorId, trailerIds },
    );
  }

  /** Makes the simulated sensor `sensorId` report `values` from now on. */
  async overrideSensor(sensorId, values) {
    await this.page.evaluate(
      ([id, overrides]) => globalThis.simulator.sensors.getSensor(id).overrideValues(overrides),
      [sensorId, values],
    );
  }

  /** Calls `methodName` on each simulated sensor in `sensorIds`. */
  async callSensorMethod(methodName, ...sensorIds) {
    await this.page.evaluate(
      ([name, ids]) => ids.forEach((id) => globalThis.simulator.sensors.getSensor(id)[name]()),
      [methodName, sensorIds],
    );
  }

  /** Changes the fake phone's state. `changes.permissions` may list only some permissions. */
  async updatePhone(changes) {
    await this.page.evaluate((phoneChanges) => {
      const { simulator } = globalThis;
      const permissions = {
        ...simulator.phone.store.getState().permissions,
        ...phoneChanges.permissions,
      };
      simulator.changeSystemSettings({ ...phoneChanges, permissions });
    }, changes);
  }
}
