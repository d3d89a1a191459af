import { randomUUID } from "node:crypto";

import { clock } from "@/adapters/device/clock";
import { EMULATOR_PORTS } from "@/dev/emulatorConfig";
import { FakePhone } from "@/dev/fakes/FakePhone";
import { flushPromises } from "@/dev/fakes/SimulatedClock";
import type { User } from "@/domain/model";
import { createServices } from "@/services/createServices";
import { waitForState } from "@/tests/support/waitForState";

import { registerCleanup } from "./cleanup";
import { connectBackend } from "./connectBackend";
import { TEST_PASSWORD } from "./createTestFleet";

/** Starts the production services on a fake phone with the real clock and the Firebase backend. */
export async function startSignedInPhone(user: User, ports = EMULATOR_PORTS) {
  const phone = new FakePhone("android", clock);
  const { backend } = connectBackend(ports);
  const services = createServices({ ...phone.createAdapters(), backend, createId: randomUUID });
  registerCleanup(async () => {
    // A watcher that outlives its Firebase app would retry forever.
    services.session.signOut();
    await flushPromises();
    phone.killApp();
  });
  await waitForState(services.store, ({ isStarted }) => isStarted);
  await services.session.signIn(user.email, TEST_PASSWORD);
  const { userServices } = await waitForState(services.store, (state) => state.userServices);
  return { phone, services: userServices };
}
