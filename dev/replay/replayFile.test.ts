import { formatReplayFile, LOW_ADVERTISEMENT, TRACTOR } from "@/tests/support/replayFiles";
import { createAdvertisement, parseReplay } from "./replayFile";

const LIMITS = { lowKpa: 620, highKpa: 830, highTempC: 75 };

it.each([
  ["vehicles[0].unitNumber", { unitNumber: "" }],
  ["vehicles[0].type", { type: "trailer" }],
  ["vehicles[0].axles", { axles: [{ dual: false }] }],
  ["vehicles[0].axles[1].dual", { axles: [{ dual: false }, { dual: "yes" }] }],
  ["vehicles[0].defaultLimits.lowKpa", { defaultLimits: { ...LIMITS, lowKpa: 830 } }],
  ['vehicles[0].sensors["A1-L"]', { sensors: { "A1-L": "XYZ" } }],
  ['vehicles[0].sensors["A3-L"]', { sensors: { "A3-L": "AB12CD" } }],
  ['vehicles[0].sensors["A1-R"]', { sensors: { "A1-L": "AB12CD", "A1-R": "ab12cd" } }],
])("names %s in an invalid vehicle", (field, changes) => {
  expect(() => parseReplay(formatReplayFile([], [{ ...TRACTOR, ...changes }]))).toThrow(
    `${field}: `,
  );
});

it.each([
  ["events[0].elapsedMs", { elapsedMs: -1 }],
  ["events[0].type", { type: "reboot" }],
  ["events[0].manufacturerDataHex", { manufacturerDataHex: "ab1" }],
  ["events[0].serviceUuids[0]", { serviceUuids: ["tire"] }],
  ["events[0].serviceDataHex.fff0", { serviceDataHex: { fff0: "zz" } }],
  ["events[0].rssi", { rssi: "strong" }],
])("names %s in an invalid event", (field, changes) => {
  expect(() => parseReplay(formatReplayFile([{ ...LOW_ADVERTISEMENT, ...changes }]))).toThrow(
    `${field}: `,
  );
});

it.each([
  ["vehicles", { events: [] }],
  ["events", { vehicles: [TRACTOR] }],
])("names a missing %s field", (field, file) => {
  expect(() => parseReplay(JSON.stringify(file))).toThrow(`${field}: `);
});

it("orders events by time and keeps the file order for equal times", () => {
  const json = formatReplayFile([
    { elapsedMs: 2, type: "snapshot" },
    { elapsedMs: 2, type: "acknowledge" },
    { elapsedMs: 1, type: "restart" },
  ]);
  expect(parseReplay(json).events.map((event) => event.type)).toEqual([
    "restart",
    "snapshot",
    "acknowledge",
  ]);
});

it("accepts null for every optional field of an advertisement", () => {
  const fields = {
    manufacturerDataHex: null,
    serviceUuids: null,
    serviceDataHex: null,
    localName: null,
    rssi: null,
  };
  const [event] = parseReplay(formatReplayFile([{ ...LOW_ADVERTISEMENT, ...fields }])).events;
  expect(createAdvertisement(event)).toMatchObject({
    manufacturerData: null,
    serviceUuids: [],
    rssi: -60,
  });
});

it("expands 16-bit UUIDs", () => {
  expect(
    createAdvertisement({ serviceUuids: ["FFF0"], serviceDataHex: { "0126": "01ff" } }),
  ).toMatchObject({
    serviceUuids: ["0000fff0-0000-1000-8000-00805f9b34fb"],
    serviceData: { "00000126-0000-1000-8000-00805f9b34fb": Buffer.from([1, 255]) },
  });
});
