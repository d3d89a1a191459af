import { DEFAULT_BLUETOOTH_CONFIG } from "@/domain/advertisement";
import { decodeAdvertisement } from "@/domain/decoders/decodeAdvertisement";
import { encodeAdvertisement } from "./encodeAdvertisement";

const PACKET = { sensorId: "0B12CD", kpa: 849, tempC: -7, batteryPct: 50, leakFlag: false };

function transmitPacket(packet, format) {
  return decodeAdvertisement(encodeAdvertisement(packet, { format }), DEFAULT_BLUETOOTH_CONFIG);
}

it.each(["standard", "sysgration", "wicarlink", "hrtpms", "tc-tpms", "fobo-0126"])(
  "round-trips a packet in the %s format",
  (format) => {
    expect(transmitPacket(PACKET, format)).toEqual({ ...PACKET, kpa: expect.closeTo(849, 0) });
  },
);

it("saturates a value outside the range of its field", () => {
  expect(transmitPacket({ ...PACKET, kpa: 1100 }, "fobo-0126").kpa).toBe(1023);
});

it("omits the service UUID on request", () => {
  expect(encodeAdvertisement(PACKET, { hasServiceUuid: false }).serviceUuids).toEqual([]);
});

it("rejects a sensor ID longer than three bytes", () => {
  expect(() => encodeAdvertisement({ ...PACKET, sensorId: "11AB12CD" })).toThrow(
    'sensorId "11AB12CD"',
  );
});
