import type { Vehicle } from "@/domain/model";
import { getErrorCode } from "@/services/ports/backendError";
import { connectUser } from "@/tests/support/emulator/connectBackend";
import { createTestFleet, TEST_PASSWORD } from "@/tests/support/emulator/createTestFleet";
import {
  buildAlarm,
  buildCoupling,
  END_TIME,
  STEER_SENSORS,
} from "@/tests/support/emulator/records";
import { recordValues } from "@/tests/support/emulator/recordValues";
import { startEmulatorProxy } from "@/tests/support/emulator/startEmulatorProxy";

async function setUpCoupledPhone() {
  const [fleet, proxy] = await Promise.all([createTestFleet(), startEmulatorProxy()]);
  await fleet.addUnit("tractor", {}, STEER_SENSORS);
  const phone = await connectUser(fleet.driver, proxy.ports);
  const coupling = buildCoupling(fleet.driver.id);
  await phone.driverRepository.openCoupling(coupling, null);

  /** Resolves once a read has failed, which shows that the SDK has switched to its cache. */
  async function cutNetwork() {
    proxy.cutConnection();
    await expect(phone.fleetRepository.getSensorMaps(["tractor"])).rejects.toHaveProperty(
      "code",
      "unavailable",
    );
  }

  function restoreNetwork() {
    proxy.restoreConnection();
    return phone.backend.resetConnection();
  }

  return { ...phone, fleet, proxy, coupling, cutNetwork, restoreNetwork };
}

it("rejects each kind of request with unavailable while offline", async () => {
  const phone = await setUpCoupledPhone();
  await phone.cutNetwork();

  const requests = [
    phone.backend.auth.signIn(phone.fleet.driver.email, TEST_PASSWORD),
    phone.backend.users.getUser(phone.fleet.driver.id),
    phone.fleetRepository.getUnit("tractor"),
    phone.driverRepository.getOpenCoupling(),
    phone.driverRepository.endCoupling(phone.coupling.id, END_TIME),
    phone.driverRepository.endActiveAlarms(["tractor"], END_TIME),
    phone.adminRepository.releaseCoupling(phone.coupling.id),
  ];

  const codes = await Promise.all(requests.map((request) => request.catch(getErrorCode)));
  expect(codes).toEqual(Array(7).fill("unavailable"));
});

it("delivers no empty result to watchers that start offline", async () => {
  const phone = await setUpCoupledPhone();
  const driverId = phone.fleet.driver.id;
  phone.proxy.cutConnection();

  const watchers = [
    recordValues((observer) => phone.backend.users.watchUser(driverId, observer)),
    recordValues((observer) => phone.fleetRepository.watchVehicles(0, observer)),
    recordValues((observer) => phone.fleetRepository.watchAlarms({ driverId }, 10, observer)),
    recordValues(phone.driverRepository.watchOpenCouplingId),
  ];
  await phone.cutNetwork();

  expect(watchers.flatMap((watcher): unknown[] => watcher.values)).toEqual([]);
});

it("delivers the server's value first to a watcher that started offline", async () => {
  const phone = await setUpCoupledPhone();
  await phone.cutNetwork();
  const couplingIds = recordValues(phone.driverRepository.watchOpenCouplingId);

  await phone.restoreNetwork();

  expect(await couplingIds.waitForValue()).toBe(phone.coupling.id);
});

it("delivers a vehicle that was added while offline after reconnecting", async () => {
  const phone = await setUpCoupledPhone();
  const vehicles = recordValues<Vehicle[]>((observer) =>
    phone.fleetRepository.watchVehicles(0, observer),
  );
  await vehicles.waitForValue();
  await phone.cutNetwork();
  await phone.fleet.addUnit("second");

  await phone.restoreNetwork();

  await vehicles.waitForValue((changed) => changed.some(({ id }) => id === "second"));
  expect(vehicles.values).toMatchObject([[{ id: "tractor" }], [{ id: "second" }]]);
});

it.each(["cutConnection", "stallConnection"] as const)(
  "commits the versions of an alarm in order after %s",
  async (interruption) => {
    const phone = await setUpCoupledPhone();
    phone.proxy[interruption]();
    const saves = [590, 500, 400].map((value) =>
      phone.driverRepository.saveAlarm(buildAlarm(phone.coupling, { id: "alarm", value })),
    );
    expect(await phone.fleet.readDocument("alarms/alarm")).toBeNull();

    await phone.restoreNetwork();
    await Promise.all(saves);

    expect(await phone.fleet.readDocument("alarms/alarm")).toHaveProperty("value", 400);
  },
);
