import * as Speech from "expo-speech";
import { Platform } from "react-native";
import noticeSound from "@/assets/sounds/notice.wav";
import type { Speaker } from "@/services/ports/audio";
import type { Logger } from "@/services/ports/system";
import { createAudioChannel, type StopSound } from "./audioChannel";
import type { AudioSession } from "./audioSession";
import { startClip } from "./startClip";

// On Android expo-speech reads the whole string as a language code, so it cannot hold a region.
const LANGUAGE = Platform.OS === "android" ? "en" : "en-US";

export function createSpeaker(session: AudioSession, logger: Logger): Speaker {
  const { startPlayback, stopPlayback } = createAudioChannel(session, logger);

  /** Android speech requests no audio focus, so an inaudible loop holds it to duck other apps. */
  function startFocusClip(): StopSound | null {
    try {
      return startClip(noticeSound, { volume: 0, isLooping: true });
    } catch (error) {
      logger.logError("Requesting audio focus for speech failed", error);
      return null;
    }
  }

  function startSpeech(text: string, volume: number, onEnd: () => void): StopSound {
    Speech.speak(text, {
      language: LANGUAGE,
      volume,
      useApplicationAudioSession: true,
      onDone: onEnd,
      onStopped: onEnd,
      onError: (error) => {
        logger.logError("Speech synthesis failed", error);
        onEnd();
      },
    });
    const stopFocusClip = Platform.OS === "android" ? startFocusClip() : null;
    return () => {
      // The engine queues utterances, so one that never ended would block the next.
      Speech.stop().catch((error: unknown) => logger.logError("Stopping speech failed", error));
      stopFocusClip?.();
    };
  }

  return {
    speakText(text, volume, onDone) {
      startPlayback((onEnd) => startSpeech(text, volume, onEnd), onDone);
    },
    stopSpeech: stopPlayback,
  };
}
