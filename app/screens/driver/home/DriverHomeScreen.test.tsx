import { screen } from "@testing-library/react-native";
import { completeSlide, pressControl } from "@/tests/support/controlActions";
import { assignToOtherDriver, startDriverApp } from "@/tests/support/driverScreens";
import { renderApp } from "@/tests/support/renderApp";
import { runAction } from "@/tests/support/runAction";
import { TRACTOR_ID, TRAILER_ID } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startDriverApp();
  await app.coupleUnits(TRACTOR_ID, TRAILER_ID);
});

describe("while coupled", () => {
  beforeEach(async () => {
    app.emitUnitPackets(TRACTOR_ID);
    app.emitUnitPackets(TRAILER_ID);
    await renderApp(app);
    await pressControl("Home", "tab");
  });

  test("summarizes the tires", () => {
    expect(screen.getByText("All tires OK")).toBeVisible();
    expect(screen.getByText("18 of 18 sensors reporting")).toBeVisible();
  });

  test("shows the status of each unit", async () => {
    await runAction(() => app.raiseAlarm());
    expect(screen.getByLabelText("T-101, Tractor, 1 alarm, 10 of 10 reporting")).toBeVisible();
    expect(
      screen.getByLabelText("TR-5307, Trailer 1, All tires OK, 8 of 8 reporting"),
    ).toBeVisible();
  });

  test("does not report tires as OK while scanning is blocked", async () => {
    await runAction(() => app.updatePhone({ isBluetoothOn: false }));
    expect(screen.queryByText("All tires OK")).toBeNull();
    expect(screen.getByLabelText("T-101, Tractor, not monitored")).toBeVisible();
  });

  test("uncouples after the slide", async () => {
    await pressControl("Uncouple");
    await completeSlide("Slide to uncouple");
    await runAction();
    expect(app.server.findOpenCoupling("driver")).toBeNull();
  });

  test("mentions an open alarm before uncoupling", async () => {
    await runAction(() => app.raiseAlarm());
    await pressControl("Uncouple");
    expect(screen.getByText("1 alarm is still open on T-101")).toBeVisible();
  });

  test("adds a trailer behind the current one", async () => {
    await pressControl("Change trailers");
    await pressControl(/^TR-1102,/, "checkbox");
    await pressControl("Save trailers");
    expect(app.server.findOpenCoupling("driver").trailerIds).toEqual(["tr-5307", "tr-1102"]);
  });

  test("mentions the open alarm of a trailer that is being removed", async () => {
    await runAction(() => app.raiseAlarm("A1-L-O", TRAILER_ID));
    await pressControl("Change trailers");
    await pressControl("Remove TR-5307");
    expect(screen.getByText("1 alarm is still open on TR-5307")).toBeVisible();
  });
});

describe("after uncoupling", () => {
  beforeEach(async () => {
    app.driver.coupling.uncoupleUnits();
    await renderApp(app);
  });

  test("couples the last units again in one tap", async () => {
    await pressControl("Couple again");
    expect(app.server.findOpenCoupling("driver")).toMatchObject({
      tractorId: "t-101",
      trailerIds: ["tr-5307"],
    });
  });

  test("opens Live Monitor after coupling again", async () => {
    await pressControl("Couple again");
    expect(screen.getByRole("heading", { name: "Live Monitor" })).toBeVisible();
  });

  test("explains why the last units cannot be coupled again", async () => {
    await runAction(() => assignToOtherDriver(app, TRAILER_ID));
    expect(screen.getByText("Another driver has TR-5307.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Couple again" })).toBeDisabled();
  });

  test("shows the race message after a conflict", async () => {
    assignToOtherDriver(app, TRACTOR_ID);
    await pressControl("Couple again");
    expect(screen.getByText("Unit just coupled by another driver")).toBeVisible();
  });
});
