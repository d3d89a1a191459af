import { writeFileSync } from "node:fs";
import path from "node:path";
import type { Tone } from "@/services/ports/audio";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/sounds");
const SAMPLE_RATE_HZ = 44_100;
const DURATION_SECONDS = 1;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const MAXIMUM_SAMPLE = 32_767;
/** A ramp at both ends of a note prevents clicks. */
const RAMP_SECONDS = 0.008;

interface Note {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
}

interface ToneDefinition {
  notes: Note[];
  /** The amplitude of the fundamental, then of each overtone. */
  harmonicAmplitudes: number[];
  decayPerSecond: number;
  peakAmplitude: number;
}

const TONES: Record<Tone, ToneDefinition> = {
  // Alternating pulses with energy at 1–4 kHz, above engine noise and within a phone speaker's range.
  alarm: {
    notes: [1319, 988, 1319, 988, 1319, 988].map((frequencyHz, index) => ({
      startSeconds: 0.02 + index * 0.16,
      durationSeconds: 0.125,
      frequencyHz,
    })),
    harmonicAmplitudes: [1, 0.3, 0.35],
    decayPerSecond: 0,
    peakAmplitude: 0.95,
  },
  // A falling chime, distinct from the alarm in rhythm and timbre.
  notice: {
    notes: [
      { startSeconds: 0.02, durationSeconds: 0.96, frequencyHz: 880 },
      { startSeconds: 0.28, durationSeconds: 0.7, frequencyHz: 698 },
    ],
    harmonicAmplitudes: [1, 0.35, 0.1],
    decayPerSecond: 5,
    peakAmplitude: 0.8,
  },
};

function computeNoteSample(tone: ToneDefinition, note: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  const remainingSeconds = note.durationSeconds - elapsedSeconds;
  if (elapsedSeconds < 0 || remainingSeconds < 0) return 0;

  const ramp = Math.min(1, elapsedSeconds / RAMP_SECONDS, remainingSeconds / RAMP_SECONDS);
  const phase = 2 * Math.PI * note.frequencyHz * elapsedSeconds;
  const waveform = tone.harmonicAmplitudes.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin(phase * (index + 1)),
    0,
  );
  return waveform * ramp * Math.exp(-tone.decayPerSecond * elapsedSeconds);
}

function synthesizeTone(tone: ToneDefinition): number[] {
  const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) =>
    tone.notes.reduce(
      (sum, note) => sum + computeNoteSample(tone, note, index / SAMPLE_RATE_HZ),
      0,
    ),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * tone.peakAmplitude);
}

/** Encodes `samples` (−1 to 1) as 16-bit mono PCM, which both platforms accept for notifications. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  buffer.write("RIFF", 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write("WAVEfmt ", 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // Linear PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write("data", 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAXIMUM_SAMPLE), offset);
  });
  return buffer;
}

for (const [name, tone] of Object.entries(TONES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(synthesizeTone(tone)));
}
