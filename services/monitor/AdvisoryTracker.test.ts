import { AdvisoryHarness, POSITIONS, SENSORS } from "@/tests/support/AdvisoryHarness";

let harness;
let tracker;

beforeEach(() => {
  harness = new AdvisoryHarness();
  tracker = harness.tracker;
});

function reportMismatch(kpa = 690) {
  harness.reportMinutes(1, () => ({ "A2-L-O": { kpa } }));
}

function reportHotWheel(tempC) {
  harness.reportMinutes(1, () => ({ "A2-L-O": { tempC }, "A2-L-I": { tempC } }));
}

const listAdvisedIds = () => POSITIONS.filter((id) => harness.listTypes(id).length > 0);

describe("dualMismatch", () => {
  it("starts above 10 psi", () => {
    reportMismatch(691);
    expect(tracker.getAdvisories("A2-L-O")).toEqual([{ type: "dualMismatch", differenceKpa: 69 }]);
  });

  it("does not start at 10 psi", () => {
    reportMismatch(691.1);
    expect(listAdvisedIds()).toEqual([]);
  });

  it("belongs to the lower tire, even if the higher one reports last", () => {
    harness.addReading("A2-L-O", { kpa: 690 });
    expect(harness.addReading("A2-L-I")).toEqual(["A2-L-O"]);
  });

  it("continues just under the start threshold", () => {
    reportMismatch();
    reportMismatch(700);
    expect(harness.listTypes("A2-L-O")).toEqual(["dualMismatch"]);
  });

  it("ends under 8 psi", () => {
    reportMismatch();
    reportMismatch(706);
    expect(listAdvisedIds()).toEqual([]);
  });

  it("does not compare a warm tire with its mate's old cold reading", () => {
    reportMismatch(730);
    harness.advanceMinutes(9);
    harness.addReading("A2-L-I", { kpa: 805, tempC: 57 });
    expect(listAdvisedIds()).toEqual([]);
  });

  it.each(["A2-L-O", "A2-L-I"])("continues while %s is stale", (sensorId) => {
    reportMismatch();
    tracker.expireSensor(sensorId);
    expect(listAdvisedIds()).toEqual(["A2-L-O"]);
  });

  it("does not start while the mate is stale", () => {
    harness.addReading("A2-L-I");
    tracker.expireSensor("A2-L-I");
    expect(harness.addReading("A2-L-O", { kpa: 690 })).toEqual([]);
  });

  it("ends 31 minutes after a refill if the mate stays stale", () => {
    reportMismatch();
    tracker.expireSensor("A2-L-I");
    for (const minutes of [1, 10, 10, 10]) {
      harness.advanceMinutes(minutes);
      harness.addReading("A2-L-O");
    }
    expect(listAdvisedIds()).toEqual([]);
  });

  it("ends when a rotation moves the tire to a single position", () => {
    reportMismatch();
    tracker.setUnits([{ sensors: { ...SENSORS, "A1-L": "A2-L-O", "A2-L-O": "A1-L" } }]);
    expect(listAdvisedIds()).toEqual([]);
  });
});

describe("wheelOverTemperature", () => {
  it("starts 20 °C above the rest of the unit", () => {
    reportHotWheel(60);
    expect(tracker.getAdvisories("A2-L-O")).toEqual([
      { type: "wheelOverTemperature", excessC: 20 },
    ]);
  });

  it("marks both tires of the hot wheel end", () => {
    reportHotWheel(60);
    expect(listAdvisedIds()).toEqual(["A2-L-O", "A2-L-I"]);
  });

  it("does not start at 19 °C", () => {
    reportHotWheel(59);
    expect(listAdvisedIds()).toEqual([]);
  });

  it("starts if the hot tire reports before the others", () => {
    harness.reportMinutes(1, () => ({ "A1-L": { tempC: 65 } }));
    expect(listAdvisedIds()).toEqual(["A1-L"]);
  });

  it("does not start if a cold tire reports before the others", () => {
    harness.addReading("A1-L", { tempC: 19 });
    expect(harness.addReading("A1-R")).toEqual([]);
  });

  it("starts on a unit with two sensors", () => {
    tracker.setUnits([{ sensors: { "A1-L": "A1-L", "A1-R": "A1-R" } }]);
    harness.addReading("A1-L");
    expect(harness.addReading("A1-R", { tempC: 60 })).toEqual(["A1-R"]);
  });

  it("continues while the tire is stale", () => {
    reportHotWheel(60);
    tracker.expireSensor("A2-L-O");
    expect(harness.listTypes("A2-L-O")).toEqual(["wheelOverTemperature"]);
  });

  it("continues at 15 °C", () => {
    reportHotWheel(60);
    reportHotWheel(55);
    expect(harness.listTypes("A2-L-O")).toEqual(["wheelOverTemperature"]);
  });

  it("ends under 15 °C", () => {
    reportHotWheel(60);
    reportHotWheel(54);
    expect(listAdvisedIds()).toEqual([]);
  });

  it("does not compare a warm tire with old cold readings", () => {
    harness.reportMinutes(1);
    harness.advanceMinutes(9);
    harness.addReading("A1-L", { kpa: 815, tempC: 61 });
    expect(listAdvisedIds()).toEqual([]);
  });

  it("does not compare a warm tractor with a cold trailer", () => {
    tracker.setUnits([{ sensors: SENSORS }, { sensors: { "A1-L": "trailer" } }]);
    harness.addReading("trailer", { tempC: 5 });
    expect(harness.addReading("A1-L")).toEqual([]);
  });
});

describe("lowBattery", () => {
  it.each([
    ["starts at 20 percent", [20], ["lowBattery"]],
    ["does not start at 21 percent", [21], []],
    ["continues while the voltage recovers by one step", [17, 33], ["lowBattery"]],
    ["ends with a new battery", [20, 100], []],
  ])("%s", (_name, percentages, expectedTypes) => {
    for (const batteryPct of percentages) harness.addReading("A1-L", { batteryPct });
    expect(harness.listTypes("A1-L")).toEqual(expectedTypes);
  });
});

describe("the advisory list", () => {
  it("has the most important advisory first", () => {
    harness.reportMinutes(5);
    harness.addReading("A2-L-O", { kpa: 660, tempC: 65, batteryPct: 5 });
    expect(harness.listTypes("A2-L-O")).toEqual([
      "pressureLoss",
      "wheelOverTemperature",
      "dualMismatch",
      "lowBattery",
    ]);
  });

  it("is the same array while unchanged", () => {
    reportMismatch();
    const advisories = tracker.getAdvisories("A2-L-O");
    reportMismatch();
    expect(tracker.getAdvisories("A2-L-O")).toBe(advisories);
  });

  it("does not change for noise in the mate's reading", () => {
    reportMismatch();
    expect(harness.addReading("A2-L-I", { kpa: 762 })).toEqual([]);
  });

  it("is dropped for a sensor that left", () => {
    harness.addReading("A1-L", { batteryPct: 5 });
    tracker.setUnits([]);
    tracker.setUnits([{ sensors: SENSORS }]);
    expect(listAdvisedIds()).toEqual([]);
  });

  it("ignores an unknown sensor", () => {
    expect(harness.addReading("unknown", { batteryPct: 5 })).toEqual([]);
  });
});
