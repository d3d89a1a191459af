import type { SpeechOptions } from "expo-speech";
import { fakeAudio } from "./audio";
import { createFake } from "./createFake";
import { isAndroid } from "./platform";

interface Utterance extends Pick<SpeechOptions, "language" | "volume"> {
  text: string;
  onDone?: () => void;
  onStopped?: () => void;
  onError?: (error: Error) => void;
}

/** The engine speaks its queue in order. An utterance ends only when a test or `stop` ends it. */
export const fakeSpeech = createFake(() => ({ queue: [] as Utterance[] }), {
  getAudibleText() {
    // iOS speaks through the app's audio session; Android's engine is a separate process.
    return isAndroid || fakeAudio.isOutputAllowed() ? (this.queue[0]?.text ?? null) : null;
  },
  finishUtterance() {
    this.queue.shift()?.onDone?.();
  },
  interruptUtterance() {
    this.queue.shift()?.onStopped?.();
  },
  failUtterance(error: Error) {
    this.queue.shift()?.onError?.(error);
  },
});

export const expoSpeech = {
  speak(text: string, options: Omit<Utterance, "text">) {
    fakeSpeech.queue.push({ text, ...options });
  },
  async stop() {
    const utterances = fakeSpeech.queue.splice(0);
    await Promise.resolve();
    for (const utterance of utterances) utterance.onStopped?.();
  },
};
