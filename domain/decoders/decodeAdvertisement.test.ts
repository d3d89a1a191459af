import * as fc from "fast-check";
import { DEFAULT_BLUETOOTH_CONFIG as CONFIG, expandUuid } from "@/domain/advertisement";
import {
  decodeAdvertisement,
  decodeUnboundAdvertisement,
  listSensorServiceUuids,
} from "./decodeAdvertisement";

// Spaces separate the fields of each layout.
const parseHex = (hex) => Buffer.from(hex.replaceAll(" ", ""), "hex");

function createAdvertisement(uuid, hex) {
  const isFobo = uuid === "FAF0";
  return {
    deviceId: "device",
    localName: null,
    rssi: -60,
    manufacturerData: isFobo ? null : parseHex(hex),
    serviceUuids: uuid ? [expandUuid(uuid)] : [],
    serviceData: isFobo ? { [expandUuid("0126")]: parseHex(hex) } : {},
  };
}

const decodeHex = (uuid, hex) => decodeAdvertisement(createAdvertisement(uuid, hex), CONFIG);
const decodeUnboundHex = (uuid, hex) =>
  decodeUnboundAdvertisement(createAdvertisement(uuid, hex), CONFIG);

describe.each([
  ["standard", "FFF0", "00FF10 581B 4B 32 00", 700],
  ["standard with a company ID", "FFF0", "FFFF 00FF10 581B 4B 32 00", 700],
  ["sysgration", "FBB0", "0001 82 EACA 00FF10 60AE0A00 C4090000 32 00", 700],
  ["wicarlink", "FBB0", "AC00 94 FA 50 00 00 00 00 00 00 000000 10FF00", 786],
  ["hrtpms", "A827", "0200 94 4B 0320 00FF10 0000", 700],
  ["tc-tpms", "A828", "00 1B 19 047A 112233 00FF10", expect.closeTo(689.47)],
  ["fobo-0126", "FAF0", "112233 00FF10 23 41 02BC", 700],
])("%s", (_format, uuid, hex, kpa) => {
  const expected = { sensorId: "00FF10", kpa, tempC: 25, batteryPct: 50, leakFlag: false };

  it("decodes for monitoring", () => {
    expect(decodeHex(uuid, hex)).toEqual(expected);
  });

  it("decodes for auto-learn", () => {
    expect(decodeUnboundHex(uuid, hex)).toEqual(expected);
  });
});

describe("decodeAdvertisement", () => {
  it.each([
    ["3818", 620],
    ["6C20", 830],
    ["3B18", 620.3],
  ])("reads pressure bytes %s as exactly %d kPa", (bytes, kpa) => {
    expect(decodeHex(null, `AB12CD ${bytes} 4B 32 00`).kpa).toBe(kpa);
  });

  it("keeps an implausible reading", () => {
    expect(decodeHex(null, "AB12CD 0000 E6 32 00")).toMatchObject({ kpa: 0, tempC: 180 });
  });

  it.each([
    ["sysgration", "FBB0", "0001 80 EACA AB12CD 60AE0A00 9CFFFFFF 32 00"],
    ["wicarlink", "FBB0", "AC00 94 FA 36 00 00 00 00 00 00 000000 CD12AB"],
    ["hrtpms", "A827", "0200 94 31 0320 AB12CD 0000"],
    ["tc-tpms", "A828", "00 1B FF 047A 112233 AB12CD"],
    ["fobo-0126", "FAF0", "112233 AB12CD 23 27 02BC"],
  ])("reads -1 °C from %s", (_format, uuid, hex) => {
    expect(decodeHex(uuid, hex).tempC).toBe(-1);
  });

  it.each([
    ["hrtpms at sea level", "A827", "0200 94 4B 0064 AB12CD 0000"],
    ["hrtpms at altitude", "A827", "0200 94 4B 0050 AB12CD 0000"],
    ["tc-tpms at sea level", "A828", "00 1B 19 0092 112233 AB12CD"],
    ["tc-tpms at altitude", "A828", "00 1B 19 0078 112233 AB12CD"],
  ])("reads atmospheric pressure as 0 kPa from %s", (_format, uuid, hex) => {
    expect(decodeHex(uuid, hex).kpa).toBe(0);
  });

  it.each([
    ["sysgration", "FBB0", "0001 85 EACA AB12CD 60AE0A00 C4090000 32 00"],
    ["hrtpms", "A827", "0600 94 4B 0320 AB12CD 0000"],
    ["tc-tpms", "A828", "02 1E 19 047A 112233 AB12CD"],
  ])("recognizes %s after its first bytes change", (_format, uuid, hex) => {
    expect(decodeHex(uuid, hex).sensorId).toBe("AB12CD");
  });

  it.each([
    [3.3, 100, "21"],
    [2.0, 0, "14"],
  ])("reads %d V as %d percent", (_volts, batteryPct, byte) => {
    expect(decodeHex("A828", `00 ${byte} 19 047A 112233 AB12CD`).batteryPct).toBe(batteryPct);
  });

  it("does not wrap a wicarlink pressure above 805 kPa", () => {
    expect(decodeHex("FBB0", "AC00 94 0E 50 00 00 00 01 00 00 000000 CD12AB").kpa).toBe(848.88);
  });

  it("does not read the constant byte of a TP630 as a pressure carry", () => {
    expect(decodeHex("FBB0", "AC00 94 FA 50 00 00 00 0C 00 00 000000 CD12AB").kpa).toBe(786);
  });

  it("ignores the high bits of the fobo-0126 fields", () => {
    expect(decodeHex("FAF0", "112233 AB12CD A3 C1 FEBC")).toMatchObject({
      kpa: 700,
      tempC: 25,
      batteryPct: 50,
    });
  });

  it.each([
    [true, "standard bit 0", "AB12CD 581B 4B 32 01"],
    [false, "standard bit 1", "AB12CD 581B 4B 32 02"],
    [true, "a sysgration alarm", "0001 80 EACA AB12CD 60AE0A00 C4090000 32 01"],
    [true, "a wicarlink pressure drop", "AC00 94 FA 50 01 00 00 00 00 00 000000 CD12AB"],
    [false, "a wicarlink rotation start", "AC00 94 FA 50 03 00 00 00 00 00 000000 CD12AB"],
  ])("sets leakFlag to %s for %s", (leakFlag, _status, hex) => {
    expect(decodeHex(null, hex).leakFlag).toBe(leakFlag);
  });

  it("rejects 10 bytes with another company ID", () => {
    expect(decodeHex(null, "4C00 AB12CD 581B 4B 32 00")).toBeNull();
  });

  it("rejects 11 bytes with neither a known service UUID nor a known name", () => {
    expect(decodeHex(null, "0600 94 4B 0320 AB12CD 0000")).toBeNull();
  });
});

describe("decodeUnboundAdvertisement", () => {
  it("accepts a plausible packet without the service UUID", () => {
    expect(decodeUnboundHex(null, "AB12CD 581B AF 64 01").sensorId).toBe("AB12CD");
  });

  it("accepts an implausible packet with the service UUID", () => {
    expect(decodeUnboundHex("FFF0", "AB12CD 581B E6 32 00").tempC).toBe(180);
  });

  it.each([
    ["126 °C", "AB12CD 581B B0 32 00"],
    ["a battery over 100 percent", "AB12CD 581B 4B 65 00"],
    ["an undefined flag", "AB12CD 581B 4B 32 02"],
  ])("rejects %s without the service UUID", (_field, hex) => {
    expect(decodeUnboundHex(null, hex)).toBeNull();
  });

  it("never throws on random bytes", () => {
    const uuids = fc.constantFrom(null, "FFF0", "FBB0", "A827", "A828", "FAF0");
    const headers = fc.constantFrom("", "FFFF", "AC00", "000180EACA");
    const bodies = fc.uint8Array({ maxLength: 20, size: "max" });
    fc.assert(
      fc.property(uuids, headers, bodies, (uuid, header, body) => {
        expect(() =>
          decodeUnboundHex(uuid, header + Buffer.from(body).toString("hex")),
        ).not.toThrow();
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

it("lists the service UUID of each format once", () => {
  expect(listSensorServiceUuids(CONFIG)).toEqual(
    ["FFF0", "FBB0", "A827", "A828", "FAF0"].map(expandUuid),
  );
});
