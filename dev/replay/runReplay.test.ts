import { formatReplayFile, LOW_ADVERTISEMENT, TRACTOR } from "@/tests/support/replayFiles";
import { parseReplay } from "./replayFile";
import { runReplay } from "./runReplay";

const LOW_LINE = "Tractor, axle one, left: low pressure, 86 psi";
const FRONT_LEFT_TIRE = { unitNumber: "T-101", position: "A1-L" };
const PACKET_HEX = {
  kpa300: "ab12cdb80b465a00",
  kpa700: "ab12cd581b465a00",
  lowBattery: "ab12cd581b460a00",
};

async function replayEvents(events, vehicles) {
  return runReplay(parseReplay(formatReplayFile(events, vehicles)));
}

async function listLines(type, events, vehicles) {
  return (await replayEvents(events, vehicles)).filter((line) => line.type === type);
}

function createAdvertisementEvent(elapsedMs, manufacturerDataHex) {
  return { ...LOW_ADVERTISEMENT, elapsedMs, manufacturerDataHex };
}

it("prints the tone, dongle code and alarm of a packet, and ends at the last event", async () => {
  expect(await replayEvents([LOW_ADVERTISEMENT])).toEqual([
    { elapsedMs: 1000, type: "tone" },
    { elapsedMs: 1000, type: "dongle", code: 1 },
    {
      elapsedMs: 1000,
      type: "alarm",
      transition: "raised",
      ...FRONT_LEFT_TIRE,
      reason: "low",
      value: 590,
    },
  ]);
});

it("gives a tone 1 s and a voice line 4 s", async () => {
  const events = [
    LOW_ADVERTISEMENT,
    createAdvertisementEvent(3000, PACKET_HEX.kpa300),
    { elapsedMs: 20_000, type: "snapshot" },
  ];
  expect(await listLines("speech", events)).toEqual([
    { elapsedMs: 2000, type: "speech", text: LOW_LINE },
    { elapsedMs: 7000, type: "speech", text: "Tractor, axle one, left: low pressure, 44 psi" },
  ]);
});

it("prints the four alarm transitions", async () => {
  const lines = await listLines("alarm", [
    LOW_ADVERTISEMENT,
    { elapsedMs: 10_000, type: "acknowledge" },
    createAdvertisementEvent(20_000, PACKET_HEX.kpa300),
    ...[30_000, 31_000, 32_000].map((time) => createAdvertisementEvent(time, PACKET_HEX.kpa700)),
  ]);
  expect(lines.map((line) => line.transition)).toEqual([
    "raised",
    "acknowledged",
    "escalated",
    "cleared",
  ]);
});

it("prints every position in a snapshot, with null for unknown values", async () => {
  const line = { elapsedMs: 1000, type: "tire", unitNumber: "T-101" };
  const noReading = { kpa: null, tempC: null, batteryPct: null, leakFlag: null };
  const reading = { kpa: 590, tempC: 20, batteryPct: 90, leakFlag: false };
  expect(
    await listLines("tire", [LOW_ADVERTISEMENT, { elapsedMs: 1000, type: "snapshot" }]),
  ).toEqual([
    { ...line, position: "A1-L", state: "alarm", reason: "low", ...reading },
    { ...line, position: "A1-R", state: "stale", reason: "noSignal", ...noReading },
    { ...line, position: "A2-L", state: "unbound", reason: null, ...noReading },
    { ...line, position: "A2-R", state: "unbound", reason: null, ...noReading },
  ]);
});

it("prints an advisory only when it starts", async () => {
  const events = [
    createAdvertisementEvent(1000, PACKET_HEX.lowBattery),
    { elapsedMs: 70_000, type: "restart" },
    createAdvertisementEvent(80_000, PACKET_HEX.lowBattery),
  ];
  expect(await listLines("advisory", events)).toEqual([
    { elapsedMs: 1000, type: "advisory", advisoryType: "lowBattery", ...FRONT_LEFT_TIRE },
  ]);
});

it("applies the limits in the file", async () => {
  const limits = { lowKpa: 720, highKpa: 900, highTempC: 75 };
  const vehicles = [{ ...TRACTOR, axles: [{ dual: false, limits }, { dual: false }] }];
  const lines = await listLines(
    "alarm",
    [createAdvertisementEvent(0, PACKET_HEX.kpa700)],
    vehicles,
  );
  expect(lines).toMatchObject([{ reason: "low", value: 700 }]);
});

it("continues an alarm across a restart", async () => {
  const lines = await listLines("alarm", [
    LOW_ADVERTISEMENT,
    { elapsedMs: 1000, type: "restart" },
    { ...LOW_ADVERTISEMENT, elapsedMs: 10_000 },
    { elapsedMs: 20_000, type: "acknowledge" },
  ]);
  expect(lines.map((line) => line.transition)).toEqual(["raised", "acknowledged"]);
});

describe("in the background", () => {
  const BACKGROUND = { elapsedMs: 0, type: "background" };

  it("prints a posted notification but not a scheduled one", async () => {
    expect(
      await listLines("notification", [
        BACKGROUND,
        { elapsedMs: 500, type: "restart" },
        LOW_ADVERTISEMENT,
      ]),
    ).toEqual([
      { elapsedMs: 1000, type: "notification", title: "Low pressure on T-101", body: LOW_LINE },
    ]);
  });

  it("receives a packet without a service UUID only after returning to the foreground", async () => {
    const advertisement = { ...LOW_ADVERTISEMENT, serviceUuids: [] };
    const events = [
      BACKGROUND,
      advertisement,
      { elapsedMs: 2000, type: "foreground" },
      { ...advertisement, elapsedMs: 3000 },
    ];
    expect(await listLines("alarm", events)).toMatchObject([{ elapsedMs: 3000 }]);
  });

  it("repeats on the location event after the deadline", async () => {
    const events = [BACKGROUND, LOW_ADVERTISEMENT, { elapsedMs: 80_000, type: "snapshot" }];
    expect((await listLines("tone", events)).map((line) => line.elapsedMs)).toEqual([1000, 75_000]);
  });
});
