import "@/tests/support/native/installNativeFakes";
import { fakeAppState } from "@/tests/support/native/appState";
import { expoAudio, fakeAudio } from "@/tests/support/native/audio";
import { flushNativeCalls } from "@/tests/support/native/nativeCalls";
import { describePlatform } from "@/tests/support/native/platform";
import { fakeSpeech } from "@/tests/support/native/speech";
import { createAudioSession } from "./audioSession";
import { createSpeaker } from "./speaker";
import { createTonePlayer } from "./tonePlayer";

const logger = { logError: jest.fn() };
const onDone = jest.fn();
let speaker: ReturnType<typeof createSpeaker>;
let tonePlayer: ReturnType<typeof createTonePlayer>;

async function speakText(text: string) {
  speaker.speakText(text, 0.7, onDone);
  await flushNativeCalls();
}

async function speakAfterTone(text: string) {
  tonePlayer.playTone("alarm", 1, () => speaker.speakText(text, 1, onDone));
  await flushNativeCalls();
  fakeAudio.finishClips();
  await flushNativeCalls();
}

beforeEach(() => {
  const session = createAudioSession(logger);
  speaker = createSpeaker(session, logger);
  tonePlayer = createTonePlayer(session, logger);
});

test("speaks the text at the requested volume", async () => {
  await speakText("Low pressure");

  expect(fakeSpeech.queue).toMatchObject([{ text: "Low pressure", volume: 0.7 }]);
});

test("speaks in the background with the silent switch on", async () => {
  fakeAppState.setState("background");
  fakeAudio.isSilentSwitchOn = true;

  await speakText("Low pressure");

  expect(fakeSpeech.getAudibleText()).toBe("Low pressure");
});

test("ducks other audio until the speech ends", async () => {
  await speakText("Low pressure");
  expect(fakeAudio.isDucking()).toBe(true);

  fakeSpeech.finishUtterance();
  await flushNativeCalls();

  expect(fakeAudio.isDucking()).toBe(false);
});

test("keeps the session active between a tone and its speech", async () => {
  await speakAfterTone("Low pressure");

  expect(expoAudio.setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test.each([
  ["ends", () => fakeSpeech.finishUtterance()],
  ["is interrupted by the system", () => fakeSpeech.interruptUtterance()],
  ["fails", () => fakeSpeech.failUtterance(new Error("No speech engine"))],
])("calls onDone when the speech %s", async (_, endSpeech) => {
  await speakText("Low pressure");

  endSpeech();

  expect(onDone).toHaveBeenCalledTimes(1);
});

test("stops without calling onDone", async () => {
  await speakText("Low pressure");

  speaker.stopSpeech();
  await flushNativeCalls();

  expect(fakeSpeech.queue).toEqual([]);
  expect(onDone).not.toHaveBeenCalled();
});

test("stops ducking when speech that never called back is stopped", async () => {
  await speakText("Low pressure");

  speaker.stopSpeech();
  await flushNativeCalls();

  expect(fakeAudio.isDucking()).toBe(false);
});

test("replaces speech that never called back", async () => {
  await speakText("Low pressure");

  await speakText("High temperature");

  expect(fakeSpeech.getAudibleText()).toBe("High temperature");
});

describePlatform("ios", () => {
  test("is still audible 100 ms after the tone", async () => {
    await speakAfterTone("Low pressure");

    jest.advanceTimersByTime(100);

    expect(fakeSpeech.getAudibleText()).toBe("Low pressure");
  });
});

describePlatform("android", () => {
  test("passes a language code without a region", async () => {
    await speakText("Low pressure");

    expect(fakeSpeech.queue[0]?.language).toBe("en");
  });

  test("holds audio focus without an audible clip", async () => {
    await speakText("Low pressure");

    expect(fakeAudio.getAudibleClips()).toEqual([]);
  });

  test("keeps speaking if audio focus is unavailable", async () => {
    fakeAudio.playError = new Error("Player failed");

    await speakText("Low pressure");

    expect(fakeSpeech.getAudibleText()).toBe("Low pressure");
    expect(onDone).not.toHaveBeenCalled();
  });
});
