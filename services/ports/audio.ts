export type Tone = "alarm" | "notice";

export interface TonePlayer {
  /** Plays `tone` at `volume` (0–1). The platform may never call `onDone`. */
  playTone(tone: Tone, volume: number, onDone: () => void): void;
  stopTone(): void;
}

export interface Speaker {
  /** Speaks `text` at `volume` (0–1). The platform may never call `onDone`. */
  speakText(text: string, volume: number, onDone: () => void): void;
  stopSpeech(): void;
}
