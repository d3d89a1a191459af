import { AdvisoryHarness, POSITIONS, SENSORS } from "@/tests/support/AdvisoryHarness";

let harness;

beforeEach(() => {
  harness = new AdvisoryHarness();
  harness.reportMinutes(30);
});

const assignValues = (sensorIds, values) => Object.fromEntries(sensorIds.map((id) => [id, values]));

function reportLeak(minuteCount, kpaPerMinute, sensorIds = ["A1-L"], startKpa = 760) {
  harness.reportMinutes(minuteCount, (minute) =>
    assignValues(sensorIds, { kpa: startKpa - kpaPerMinute * minute }),
  );
}

/** Cools the air by 30 °C, of which the sensors report `temperatureFraction`. */
function reportCooling(sensorIds, temperatureFraction) {
  harness.reportMinutes(60, (minute) => {
    const dropC = 30 * (1 - Math.exp(-minute / 15));
    const tempC = Math.round(40 - dropC * temperatureFraction);
    return assignValues(sensorIds, { kpa: 760 - 2.75 * dropC, tempC });
  });
}

describe("pressureLoss starts", () => {
  it("within 25 minutes at 0.1 psi a minute", () => {
    reportLeak(25, 0.69);
    expect(harness.pressureLossStarts).toEqual(["A1-L"]);
  });

  it("on the first reading that is 3 psi lower", () => {
    harness.advanceMinutes(0.1);
    expect(harness.addReading("A1-L", { kpa: 739.3 })).toEqual(["A1-L"]);
  });

  it("with the rate of a fast leak that is reported every 6 s", () => {
    for (let index = 1; index <= 80; index += 1) {
      harness.advanceMinutes(0.1);
      harness.addReading("A1-R", { kpa: 760 });
      harness.addReading("A1-L", { kpa: 760 - 1.4 * index });
    }
    expect(harness.tracker.getAdvisories("A1-L")).toEqual([
      { type: "pressureLoss", kpaPerMinute: expect.closeTo(14, 0) },
    ]);
  });

  it("with the loss rate", () => {
    reportLeak(20, 2);
    expect(harness.tracker.getAdvisories("A1-L")).toEqual([
      { type: "pressureLoss", kpaPerMinute: expect.closeTo(2, 1) },
    ]);
  });

  it("on both tires of a pair that leak together", () => {
    reportLeak(15, 5, ["A2-L-O", "A2-L-I"]);
    expect(harness.pressureLossStarts).toEqual(["A2-L-O", "A2-L-I"]);
  });

  it("on a tire whose pressure stays constant during warm-up", () => {
    harness.reportMinutes(15, (minute) => ({
      ...assignValues(POSITIONS, { kpa: 760 + 2.75 * minute, tempC: 40 + minute }),
      "A1-L": { kpa: 760, tempC: 40 + minute },
    }));
    expect(harness.pressureLossStarts).toEqual(["A1-L"]);
  });

  it("on a tire without peers", () => {
    harness.tracker.setUnits([{ sensors: { "A1-L": "A1-L" } }]);
    reportLeak(15, 2);
    expect(harness.pressureLossStarts).toEqual(["A1-L"]);
  });

  it("once for a leak of three hours", () => {
    reportLeak(180, 0.69);
    expect(harness.pressureLossStarts).toEqual(["A1-L"]);
  });

  it("within 10 minutes at 0.3 psi a minute on a tire that was just inflated", () => {
    reportLeak(2, 0, ["A1-L"], 810);
    reportLeak(10, 2, ["A1-L"], 810);
    expect(harness.pressureLossStarts).toEqual(["A1-L"]);
  });

  it("on a sensor's second reading", () => {
    harness = new AdvisoryHarness();
    reportLeak(2, 21);
    expect(harness.pressureLossStarts).toEqual(["A1-L"]);
  });

  it("again if the tire leaks after a refill", () => {
    reportLeak(20, 3);
    harness.reportMinutes(2);
    reportLeak(20, 3);
    expect(harness.pressureLossStarts).toEqual(["A1-L", "A1-L"]);
  });
});

describe("pressureLoss does not start", () => {
  it.each([
    ["at a stop", POSITIONS, 1],
    ["at a stop of which the sensors report a quarter", POSITIONS, 0.25],
    ["when one wheel cools", ["A1-L"], 1],
    ["when one side cools", ["A1-L", "A2-L-O", "A2-L-I"], 0.25],
  ])("%s", (_name, sensorIds, temperatureFraction) => {
    reportCooling(sensorIds, temperatureFraction);
    expect(harness.pressureLossStarts).toEqual([]);
  });

  it("on the first tire to report after a stop", () => {
    harness.advanceMinutes(5);
    expect(harness.addReading("A1-L", { kpa: 732, tempC: 39 })).toEqual([]);
  });

  it("when the only other tire of the axle is inflated", () => {
    harness.reportMinutes(40, () => ({ "A1-R": { kpa: 810 } }));
    expect(harness.pressureLossStarts).toEqual([]);
  });

  it("for noise on a low-pressure tire", () => {
    harness = new AdvisoryHarness();
    harness.reportMinutes(40, (minute) => ({ "A1-R": { kpa: minute % 8 < 4 ? 203.5 : 196.5 } }));
    expect(harness.pressureLossStarts).toEqual([]);
  });

  it("for noise of ±8 kPa on a sensor with a history of noise", () => {
    for (const amplitudeKpa of [4, 8]) {
      harness.reportMinutes(60, (minute) => ({
        "A1-R": { kpa: minute % 4 < 2 ? 760 + amplitudeKpa : 760 - amplitudeKpa },
      }));
    }
    expect(harness.pressureLossStarts).toEqual([]);
  });

  it("when a tire loses brake heat before its thermometer responds", () => {
    harness.reportMinutes(20, (minute) => ({
      "A1-L": { kpa: 760 + 2.75 * minute, tempC: 40 + Math.round(minute / 2) },
    }));
    harness.reportMinutes(4, (minute) => ({ "A1-L": { kpa: 815 - 5 * minute, tempC: 50 } }));
    expect(harness.pressureLossStarts).toEqual([]);
  });

  it("on the second tire of an axle that cools abruptly", () => {
    reportLeak(1, 20, ["A1-L", "A1-R"]);
    expect(harness.listTypes("A1-R")).toEqual([]);
  });

  it("on a tire in alarm", () => {
    harness.reportMinutes(10, (minute) => ({ "A1-L": { kpa: 600 - 5 * minute, isInAlarm: true } }));
    expect(harness.pressureLossStarts).toEqual([]);
  });

  it("when an alarm clears below the earlier pressure", () => {
    for (const kpa of [590, 700, 700]) harness.addReading("A1-L", { kpa, isInAlarm: true });
    harness.reportMinutes(40, () => ({ "A1-L": { kpa: 700 } }));
    expect(harness.pressureLossStarts).toEqual([]);
  });
});

describe("an active pressureLoss", () => {
  beforeEach(() => reportLeak(20, 3));

  it("ends when the tire is refilled", () => {
    harness.reportMinutes(1);
    expect(harness.listTypes("A1-L")).toEqual([]);
  });

  it("continues through an hour of stable pressure", () => {
    reportLeak(60, 0, ["A1-L"], 700);
    expect(harness.listTypes("A1-L")).toEqual(["pressureLoss"]);
  });

  it("ends after two hours of stable pressure", () => {
    reportLeak(120, 0, ["A1-L"], 700);
    expect(harness.listTypes("A1-L")).toEqual([]);
  });

  it("continues when the tire goes into alarm", () => {
    harness.reportMinutes(1, () => ({ "A1-L": { kpa: 610, isInAlarm: true } }));
    expect(harness.listTypes("A1-L")).toEqual(["pressureLoss"]);
  });

  it("continues while the tire is stale", () => {
    harness.tracker.expireSensor("A1-L");
    expect(harness.listTypes("A1-L")).toEqual(["pressureLoss"]);
  });

  it("follows the sensor through a rotation", () => {
    harness.tracker.setUnits([{ sensors: { ...SENSORS, "A1-L": "A1-R", "A1-R": "A1-L" } }]);
    expect(harness.listTypes("A1-L")).toEqual(["pressureLoss"]);
  });
});
