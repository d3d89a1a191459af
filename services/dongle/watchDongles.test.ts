import { DONGLE_ADVERTISEMENT } from "@/dev/fakes/FakeDongle";
import { startSignedInApp } from "@/tests/support/TestApp";
import { watchDongles } from "./watchDongles";

let app;
let results;

beforeEach(async () => {
  app = await startSignedInApp();
  results = [];
  watchDongles(app.services, (dongles) => results.push(dongles));
});

it("reports a dongle once", () => {
  app.phone.scanner.emitAdvertisement(DONGLE_ADVERTISEMENT);
  app.phone.scanner.emitAdvertisement(DONGLE_ADVERTISEMENT);
  expect(results).toEqual([[{ deviceId: "C4:7C:8D:6A:4F:2A", name: "Dongle 4F2A", rssi: -48 }]]);
});

it("names a dongle without a localName after its device ID", () => {
  const advertisement = { ...DONGLE_ADVERTISEMENT, deviceId: "00:11:22:33:ab:cd", localName: null };
  app.phone.scanner.emitAdvertisement(advertisement);
  expect(results).toMatchObject([[{ name: "Dongle ABCD" }]]);
});

it("ignores a tire sensor", () => {
  app.emitSensorPacket({ sensorId: "AB12CD" });
  expect(results).toEqual([]);
});
