import { createFakeBackend } from "@/dev/fakes/backend/createFakeBackend";
import { FakeConnection } from "@/dev/fakes/backend/FakeConnection";
import { FakeServer } from "@/dev/fakes/backend/FakeServer";
import { FakePhone } from "@/dev/fakes/FakePhone";
import type { PhoneState } from "@/dev/fakes/phoneEnvironment";
import { flushPromises, SimulatedClock } from "@/dev/fakes/SimulatedClock";
import { TEST_LOGINS, type TestLogin } from "@/dev/seed/logins";
import { SEED_UNITS } from "@/dev/seed/units";
import type { Unit } from "@/domain/model";
import type { AdminServices } from "@/services/createAdminServices";
import type { DriverServices } from "@/services/createDriverServices";
import { createServices, type Services } from "@/services/createServices";
import type { PhonePlatform } from "@/services/ports/adapters";
import type { Backend } from "@/services/ports/backend";

export const START_TIME = Date.parse("2027-03-01T14:00:00.000Z");

interface HarnessOptions {
  /** The fleet of a new server. Defaults to the seed fleet. */
  units?: readonly Unit[];
  /** An existing server, for a second phone. */
  server?: FakeServer;
  platform?: PhonePlatform;
  /** Replaces the fake server, for example with the emulators. */
  backend?: Backend;
}

let idCount = 0;

/** The production services on a fake phone, a fake server and a simulated clock. */
export class AppHarness {
  readonly clock = new SimulatedClock(START_TIME);
  readonly phone: FakePhone;
  readonly server: FakeServer;
  readonly connection: FakeConnection;
  private readonly backend: Backend;
  services: Services;

  constructor({ units = SEED_UNITS, server, platform = "android", backend }: HarnessOptions = {}) {
    const users = Object.values(TEST_LOGINS).map((login) => login.user);
    this.phone = new FakePhone(platform, this.clock);
    this.server = server ?? new FakeServer(users, units);
    this.connection = new FakeConnection(this.server, this.phone);
    this.backend = backend ?? createFakeBackend(this.connection);
    this.services = this.launchApp();
  }

  get driver(): DriverServices {
    const { userServices } = this.services.store.getState();
    if (userServices?.role !== "driver") throw new Error("No driver is signed in");
    return userServices;
  }

  get admin(): AdminServices {
    const { userServices } = this.services.store.getState();
    if (userServices?.role !== "admin") throw new Error("No admin is signed in");
    return userServices;
  }

  async signIn({ user, password }: TestLogin): Promise<void> {
    await flushPromises();
    await this.services.session.signIn(user.email, password);
    await flushPromises();
  }

  async coupleUnits(tractorId: string, ...trailerIds: string[]): Promise<void> {
    await this.driver.coupling.coupleUnits({ tractorId, trailerIds });
    await flushPromises();
  }

  async updatePhone(changes: Partial<PhoneState>): Promise<void> {
    this.phone.store.setState(changes);
    await flushPromises();
  }

  /** Kills the app and launches it again on the same storage after `downtimeMs`. */
  async restartApp(downtimeMs = 0): Promise<void> {
    await flushPromises();
    this.phone.killApp();
    await this.clock.advanceTime(downtimeMs);
    this.services = this.launchApp();
    await flushPromises();
  }

  launchApp(): Services {
    return createServices({
      ...this.phone.createAdapters(),
      backend: this.backend,
      createId: () => `id-${++idCount}`,
    });
  }
}
