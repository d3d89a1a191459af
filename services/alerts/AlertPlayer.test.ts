import { startSignedInApp } from "@/tests/support/TestApp";

let app;

beforeEach(async () => {
  app = await startSignedInApp();
});

function enqueueAlert(tone, text) {
  const alert = { tone, getText: () => text };
  app.services.alertPlayer.enqueueAlert(alert);
  return alert;
}

it("plays the tone and then the voice line at the chosen volume", async () => {
  app.services.prefs.updatePrefs({ volume: 0.4 });
  enqueueAlert("alarm", "first");
  await app.clock.advanceTime(5000);
  expect(app.outputs).toEqual([
    { type: "tone", tone: "alarm", volume: 0.4 },
    { type: "speech", text: "first", volume: 0.4 },
  ]);
});

it("plays only the tone with voice off", async () => {
  app.services.prefs.updatePrefs({ voiceOn: false });
  enqueueAlert("alarm", "first");
  await app.clock.advanceTime(5000);
  expect(app.outputs).toEqual([{ type: "tone", tone: "alarm", volume: 1 }]);
});

it("starts no alert before the previous voice line has ended", async () => {
  enqueueAlert("alarm", "first");
  enqueueAlert("alarm", "second");
  await app.clock.advanceTime(4999);
  expect(app.outputs.map((output) => output.type)).toEqual(["tone", "speech"]);
});

it("plays an alarm before waiting notices", async () => {
  enqueueAlert("notice", "first notice");
  enqueueAlert("notice", "second notice");
  enqueueAlert("alarm", "alarm");
  await app.clock.advanceTime(15_000);
  expect(app.listSpokenLines()).toEqual(["first notice", "alarm", "second notice"]);
});

it("skips an alert that was cancelled while waiting", async () => {
  enqueueAlert("notice", "first");
  app.services.alertPlayer.cancelAlert(enqueueAlert("notice", "second"));
  await app.clock.advanceTime(15_000);
  expect(app.listSpokenLines()).toEqual(["first"]);
});

it("speaks although the tone never calls back", async () => {
  jest.spyOn(app.phone.audio, "playTone").mockReturnValue(undefined);
  enqueueAlert("alarm", "first");
  await app.clock.advanceTime(3000);
  expect(app.listSpokenLines()).toEqual(["first"]);
});

it("plays the next alert although speech never calls back", async () => {
  jest.spyOn(app.phone.audio, "speakText").mockReturnValueOnce(undefined);
  enqueueAlert("alarm", "first");
  enqueueAlert("alarm", "second");
  await app.clock.advanceTime(14_000);
  expect(app.listSpokenLines()).toEqual(["second"]);
});

it("ignores a test alert during another alert", async () => {
  enqueueAlert("alarm", "first");
  app.services.alertPlayer.playTestAlert();
  await app.clock.advanceTime(15_000);
  expect(app.listSpokenLines()).toEqual(["first"]);
});
