import "@/tests/support/native/installNativeFakes";
import type { Alert, AlertPlayer } from "@/services/alerts/AlertPlayer";
import { fakeAppState } from "@/tests/support/native/appState";
import { fakeAudio } from "@/tests/support/native/audio";
import { fakeLocation } from "@/tests/support/native/location";
import { flushNativeCalls, moveClock } from "@/tests/support/native/nativeCalls";
import { fakeSpeech } from "@/tests/support/native/speech";
import { startCoreServices } from "@/tests/support/native/startCoreServices";

const FIRST_ALERT: Alert = { tone: "alarm", getText: () => "Low pressure" };
const SECOND_ALERT: Alert = { tone: "alarm", getText: () => "High temperature" };

let alertPlayer: AlertPlayer;

async function finishTone() {
  fakeAudio.finishClips();
  await flushNativeCalls();
}

async function emitNextLocationEvent() {
  moveClock(15_000);
  await fakeLocation.emitStationaryFix();
  await flushNativeCalls();
}

describe("in the background, with the silent switch on and timers stopped", () => {
  beforeEach(async () => {
    ({ alertPlayer } = await startCoreServices());
    fakeAppState.setState("background");
    fakeAudio.isSilentSwitchOn = true;
    alertPlayer.enqueueAlert(FIRST_ALERT);
    await flushNativeCalls();
  });

  test("plays the tone and then the voice line", async () => {
    expect(fakeAudio.getAudibleClips()).toMatchObject([{ source: "alarm.wav" }]);

    await finishTone();

    expect(fakeSpeech.getAudibleText()).toBe("Low pressure");
  });

  test("speech that never calls back does not block the next alarm", async () => {
    await finishTone();
    alertPlayer.enqueueAlert(SECOND_ALERT);

    await emitNextLocationEvent();
    await finishTone();

    expect(fakeSpeech.getAudibleText()).toBe("High temperature");
  });

  test("a tone that never calls back does not block its voice line", async () => {
    await emitNextLocationEvent();

    expect(fakeSpeech.getAudibleText()).toBe("Low pressure");
  });

  test("plays the next alarm's tone after a cancellation", async () => {
    await finishTone();
    alertPlayer.enqueueAlert(SECOND_ALERT);

    alertPlayer.cancelAlert(FIRST_ALERT);
    await flushNativeCalls();

    expect(fakeAudio.getAudibleClips()).toMatchObject([{ source: "alarm.wav" }]);
  });

  test("stops ducking after the last alert", async () => {
    await finishTone();

    fakeSpeech.finishUtterance();
    await flushNativeCalls();

    expect(fakeAudio.isDucking()).toBe(false);
  });
});
