import alarmSound from "@/assets/sounds/alarm.wav";
import noticeSound from "@/assets/sounds/notice.wav";
import type { Tone, TonePlayer } from "@/services/ports/audio";
import type { Logger } from "@/services/ports/system";
import { createAudioChannel, type StopSound } from "./audioChannel";
import type { AudioSession } from "./audioSession";
import { startClip } from "./startClip";

const TONE_SOURCES: Record<Tone, number> = { alarm: alarmSound, notice: noticeSound };

export function createTonePlayer(session: AudioSession, logger: Logger): TonePlayer {
  const { startPlayback, stopPlayback } = createAudioChannel(session, logger);

  function startTone(tone: Tone, volume: number, onEnd: () => void): StopSound {
    return startClip(TONE_SOURCES[tone], {
      volume,
      onStatus: ({ didJustFinish, error }) => {
        if (error) logger.logError(`Playing tone "${tone}" failed`, error);
        if (error || didJustFinish) onEnd();
      },
    });
  }

  return {
    playTone(tone, volume, onDone) {
      startPlayback((onEnd) => startTone(tone, volume, onEnd), onDone);
    },
    stopTone: stopPlayback,
  };
}
