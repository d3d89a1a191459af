import { createStore } from "zustand/vanilla";
import type { CoreServices } from "@/services/createCoreServices";
import type { Tone } from "@/services/ports/audio";
import type { Timer } from "@/services/runtime/Scheduler";

const TONE_TIMEOUT_MS = 3000;
const SPEECH_TIMEOUT_MS = 12_000;

export interface Alert {
  tone: Tone;
  /** Called when the tone has ended, so that the text is current. Null skips the speech. */
  getText: () => string | null;
  onStart?: () => void;
  /** Called once the alert has finished or was cancelled. */
  onEnd?: () => void;
}

interface Playback {
  alert: Alert;
  stage: "tone" | "speech";
}

const TEST_ALERT: Alert = {
  tone: "alarm",
  getText: () => "This is a test. Tire alerts will sound like this.",
};

/** Plays alerts one at a time, each as a tone and then a voice line. Alarms precede notices. */
export class AlertPlayer {
  /** `isSpeechFailing` is true from a voice line that times out until one that finishes. */
  readonly store = createStore(() => ({ isSpeechFailing: false }));
  private queue: Alert[] = [];
  private playback: Playback | null = null;
  private readonly stageTimer: Timer;

  constructor(private readonly core: Pick<CoreServices, "adapters" | "scheduler" | "prefs">) {
    this.stageTimer = core.scheduler.createTimer(() => this.handleStageTimeout());
  }

  enqueueAlert(alert: Alert): void {
    if (alert.tone === "alarm") this.queue.unshift(alert);
    else this.queue.push(alert);
    this.playNextAlert();
  }

  cancelAlert(alert: Alert): void {
    if (this.playback?.alert === alert) {
      this.stopOutput();
      this.finishAlert(alert);
    } else if (this.queue.includes(alert)) {
      this.queue = this.queue.filter((queuedAlert) => queuedAlert !== alert);
      alert.onEnd?.();
    }
  }

  /** Does nothing during another alert, so that repeated taps never delay an alarm. */
  playTestAlert(): void {
    if (!this.playback) this.enqueueAlert(TEST_ALERT);
  }

  private playNextAlert(): void {
    if (this.playback) return;
    const alert = this.queue.shift();
    if (!alert) return;
    const onDone = this.beginStage({ alert, stage: "tone" }, TONE_TIMEOUT_MS);
    alert.onStart?.();
    this.core.adapters.tonePlayer.playTone(
      alert.tone,
      this.core.prefs.store.getState().volume,
      onDone,
    );
  }

  private speakAlert(alert: Alert): void {
    const { voiceOn, volume } = this.core.prefs.store.getState();
    const text = alert.getText();
    if (!voiceOn || text === null) return this.finishAlert(alert);
    const onDone = this.beginStage({ alert, stage: "speech" }, SPEECH_TIMEOUT_MS);
    this.core.adapters.speaker.speakText(text, volume, () => {
      this.store.setState({ isSpeechFailing: false });
      onDone();
    });
  }

  /** Returns the completion callback of `playback`, which is ignored once the stage has ended. */
  private beginStage(playback: Playback, timeoutMs: number): () => void {
    this.playback = playback;
    this.stageTimer.start(timeoutMs);
    return () => {
      if (this.playback === playback) this.completeStage(playback);
    };
  }

  private completeStage({ alert, stage }: Playback): void {
    if (stage === "tone") this.speakAlert(alert);
    else this.finishAlert(alert);
  }

  private handleStageTimeout(): void {
    const { playback } = this;
    this.stopOutput();
    if (playback?.stage === "speech") this.store.setState({ isSpeechFailing: true });
    if (playback) this.completeStage(playback);
  }

  private stopOutput(): void {
    const stage = this.playback?.stage;
    // Cleared first, because stopping can call the completion callback.
    this.playback = null;
    if (stage === "tone") this.core.adapters.tonePlayer.stopTone();
    if (stage === "speech") this.core.adapters.speaker.stopSpeech();
  }

  private finishAlert(alert: Alert): void {
    this.playback = null;
    this.stageTimer.cancel();
    alert.onEnd?.();
    this.playNextAlert();
  }
}
