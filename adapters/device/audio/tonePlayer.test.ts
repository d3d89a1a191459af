import "@/tests/support/native/installNativeFakes";
import { fakeAppState } from "@/tests/support/native/appState";
import { expoAudio, fakeAudio } from "@/tests/support/native/audio";
import { flushNativeCalls } from "@/tests/support/native/nativeCalls";
import { createAudioSession } from "./audioSession";
import { createTonePlayer } from "./tonePlayer";

const ALARM_CLIP = { source: "alarm.wav", volume: 1 };

const logger = { logError: jest.fn() };
const onDone = jest.fn();
let tonePlayer: ReturnType<typeof createTonePlayer>;

async function playAlarm() {
  tonePlayer.playTone("alarm", 1, onDone);
  await flushNativeCalls();
}

beforeEach(() => {
  tonePlayer = createTonePlayer(createAudioSession(logger), logger);
});

test("plays the requested tone at the requested volume", async () => {
  tonePlayer.playTone("notice", 0.4, onDone);
  await flushNativeCalls();

  expect(fakeAudio.getAudibleClips()).toEqual([{ source: "notice.wav", volume: 0.4 }]);
});

test("plays with the silent switch on", async () => {
  fakeAudio.isSilentSwitchOn = true;

  await playAlarm();

  expect(fakeAudio.getAudibleClips()).toEqual([ALARM_CLIP]);
});

test("plays in the background", async () => {
  fakeAppState.setState("background");

  await playAlarm();

  expect(fakeAudio.getAudibleClips()).toEqual([ALARM_CLIP]);
});

test("ducks other audio until the tone ends", async () => {
  await playAlarm();
  expect(fakeAudio.isDucking()).toBe(true);

  fakeAudio.finishClips();
  await flushNativeCalls();

  expect(fakeAudio.isDucking()).toBe(false);
});

test.each([
  ["ends", { didJustFinish: true }],
  ["fails", { error: "Decoder failed" }],
])("calls onDone and frees the player when the tone %s", async (_, status) => {
  await playAlarm();

  fakeAudio.finishClips(status);

  expect(onDone).toHaveBeenCalledTimes(1);
  expect(fakeAudio.players).toEqual([]);
});

test("calls onDone and frees the player if playback cannot start", async () => {
  fakeAudio.playError = new Error("Session activation failed");

  await playAlarm();

  expect(onDone).toHaveBeenCalledTimes(1);
  expect(fakeAudio.players).toEqual([]);
});

test("stops without calling onDone", async () => {
  await playAlarm();

  tonePlayer.stopTone();

  expect(fakeAudio.getAudibleClips()).toEqual([]);
  expect(onDone).not.toHaveBeenCalled();
});

test("never starts a tone that is stopped while the session activates", async () => {
  tonePlayer.playTone("alarm", 1, onDone);
  tonePlayer.stopTone();
  await flushNativeCalls();

  expect(fakeAudio.players).toEqual([]);
});

test("replaces a tone that is still playing", async () => {
  tonePlayer.playTone("notice", 1, onDone);
  await flushNativeCalls();

  await playAlarm();

  expect(fakeAudio.getAudibleClips()).toEqual([ALARM_CLIP]);
});

test("plays a tone that is requested while the session deactivates", async () => {
  await playAlarm();
  tonePlayer.stopTone();
  await Promise.resolve();
  expect(expoAudio.setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);

  await playAlarm();

  expect(fakeAudio.getAudibleClips()).toEqual([ALARM_CLIP]);
});

test.each(["setAudioModeAsync", "setIsAudioActiveAsync"] as const)(
  "plays although %s fails",
  async (functionName) => {
    expoAudio[functionName].mockRejectedValueOnce(new Error("Session is busy"));

    await playAlarm();

    expect(fakeAudio.getAudibleClips()).toEqual([ALARM_CLIP]);
  },
);

test("sets the audio mode for the next tone after a failure", async () => {
  fakeAudio.isSilentSwitchOn = true;
  expoAudio.setAudioModeAsync.mockRejectedValueOnce(new Error("Session is busy"));
  await playAlarm();

  await playAlarm();

  expect(fakeAudio.mode.playsInSilentMode).toBe(true);
});
