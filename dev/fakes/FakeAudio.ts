import type { Speaker, Tone, TonePlayer } from "@/services/ports/audio";
import type { Unsubscribe } from "@/services/ports/subscription";
import type { PhoneEnvironment, PhoneOutput } from "./phoneEnvironment";

const TONE_DURATION_MS = 1000;
const SPEECH_DURATION_MS = 4000;

export class FakeAudio implements TonePlayer, Speaker {
  private playback: { cancelTimeout: Unsubscribe; onDone: () => void } | null = null;

  constructor(private readonly environment: PhoneEnvironment) {}

  isPlaying(): boolean {
    return this.playback !== null;
  }

  playTone(tone: Tone, volume: number, onDone: () => void): void {
    this.startPlayback({ type: "tone", tone, volume }, TONE_DURATION_MS, onDone);
  }

  speakText(text: string, volume: number, onDone: () => void): void {
    this.startPlayback({ type: "speech", text, volume }, SPEECH_DURATION_MS, onDone);
  }

  stopTone(): void {
    this.stopPlayback();
  }

  stopSpeech(): void {
    this.stopPlayback();
  }

  stopPlayback(): void {
    if (!this.playback) return;
    this.playback.cancelTimeout();
    this.playback = null;
    this.environment.outputs.emit({ type: "audioStop" });
  }

  /** Completes the current tone or voice line now. */
  finishPlayback(): void {
    const { playback } = this;
    this.playback = null;
    playback?.cancelTimeout();
    playback?.onDone();
  }

  private startPlayback(output: PhoneOutput, durationMs: number, onDone: () => void): void {
    this.environment.outputs.emit(output);
    const cancelTimeout = this.environment.systemClock.startTimeout(
      () => this.finishPlayback(),
      durationMs,
    );
    this.playback = { cancelTimeout, onDone };
  }
}
