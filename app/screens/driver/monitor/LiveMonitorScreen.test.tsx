import { screen } from "@testing-library/react-native";
import { TireTile } from "@/components/TireTile";
import { pressControl } from "@/tests/support/controlActions";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { startCoupledApp, TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

jest.mock("@/components/TireTile", () => ({ TireTile: jest.fn() }));

let app;

const emitPacket = (values) => runAction(() => app.emitPacket("A1-L", values));
const advanceTime = (durationMs) => runAction(() => app.clock.advanceTime(durationMs));
const updatePhone = (changes) => runAction(() => app.updatePhone(changes));

beforeEach(async () => {
  TireTile.mockImplementation(jest.requireActual("@/components/TireTile").TireTile);
  app = await startCoupledApp();
  await renderApp(app);
  TireTile.mockClear();
});

describe("tiles", () => {
  test("read Waiting before the first packet", () => {
    expect(screen.getAllByText("Waiting")).toHaveLength(18);
  });

  test("show the temperature and the seconds since the last packet", async () => {
    await emitPacket({ tempC: 40 });
    await advanceTime(12_000);
    expect(screen.getByText("104° · 12s")).toBeVisible();
  });

  test("keep the last reading under a NO SIGNAL flag after 10 minutes", async () => {
    await emitPacket();
    await advanceTime(600_000);
    expect(screen.getByLabelText("Tractor, axle 1, left: No signal, 102 psi, 86 °F")).toBeVisible();
  });

  test.each([
    ["NEAR LOW", { kpa: 650 }],
    ["LEAK", { leakFlag: true }],
    ["BATTERY", { batteryPct: 20 }],
  ])("show the flag %s for %j", async (flag, values) => {
    await emitPacket(values);
    expect(screen.getByText(flag)).toBeVisible();
  });

  test("are summarized as OK once all have reported", async () => {
    await runAction(() => [TRACTOR_ID, TRAILER_ID].forEach((id) => app.emitUnitPackets(id)));
    expect(screen.getByText("All tires OK")).toBeVisible();
    expect(screen.getByText("18 of 18 reporting")).toBeVisible();
  });

  test("give way to a blocking card while Bluetooth is off", async () => {
    await updatePhone({ isBluetoothOn: false });
    expect(screen.getByText("Bluetooth is off")).toBeVisible();
    expect(screen.queryByTestId("tire-map")).toBeNull();
  });
});

describe("rendering", () => {
  test("one packet renders one tile", async () => {
    await emitPacket();
    expect(TireTile).toHaveBeenCalledTimes(1);
  });

  test("a packet that raises an alarm renders one tile", async () => {
    await emitPacket({ kpa: 590 });
    expect(TireTile).toHaveBeenCalledTimes(1);
  });

  test("the age counter renders no tile", async () => {
    await emitPacket();
    await advanceTime(5000);
    expect(TireTile).toHaveBeenCalledTimes(1);
  });

  test("a packet in the background renders no tile", async () => {
    await updatePhone({ isForeground: false });
    await emitPacket({ kpa: 590 });
    expect(TireTile).not.toHaveBeenCalled();
  });

  test("a packet received in the background shows on return", async () => {
    await updatePhone({ isForeground: false });
    await emitPacket({ kpa: 650 });
    await updatePhone({ isForeground: true });
    expect(screen.getByText("94")).toBeVisible();
  });
});

describe("alarm banner", () => {
  test("counts the other open alarms", async () => {
    await runAction(() => app.emitUnitPackets(TRAILER_ID, { kpa: 590 }));
    expect(screen.getByText("+7 more")).toBeVisible();
  });

  test("stays visible after Acknowledge", async () => {
    await emitPacket({ kpa: 590 });
    await pressControl("Acknowledge");
    expect(screen.getByText("Low pressure · Acknowledged")).toBeVisible();
  });

  test("says that the tire is back in range before the alarm clears", async () => {
    await emitPacket({ kpa: 590 });
    await emitPacket({ kpa: 700 });
    expect(screen.getByText("Low pressure · Back in range")).toBeVisible();
  });

  test("warns against letting air out at high pressure", async () => {
    await emitPacket({ kpa: 860, tempC: 60 });
    expect(screen.getByText("140 °F · Do not let air out of a hot tire")).toBeVisible();
  });

  test.each([
    ["Settings", "tab"],
    ["Rotate tires", "button"],
  ])("also shows after opening %s", async (name, role) => {
    await pressControl(name, role);
    await emitPacket({ kpa: 590 });
    expect(screen.getByTestId("alarm-banner")).toBeVisible();
  });
});

describe("after a render error", () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, "error").mockImplementation();
    TireTile.mockImplementation(() => {
      throw new Error("Injected render error");
    });
    await emitPacket();
  });

  afterEach(() => consoleError.mockRestore());

  test("alarms are still spoken behind the recovery screen", async () => {
    await runAction(() => app.raiseAlarm());
    expect(screen.getByText("This screen ran into a problem")).toBeVisible();
    expect(app.listSpokenLines()).toEqual(["Tractor, axle one, left: low pressure, 86 psi"]);
  });

  test("the recovery screen acknowledges an alarm", async () => {
    await runAction(() => app.raiseAlarm());
    await pressControl("Acknowledge");
    expect(app.listServerAlarms()).toMatchObject([{ ackAt: "2027-03-01T14:00:05.000Z" }]);
  });

  test("Reload returns to Live Monitor", async () => {
    TireTile.mockImplementation(() => null);
    await pressControl("Reload");
    expect(screen.getByText("1 of 18 reporting")).toBeVisible();
  });
});
