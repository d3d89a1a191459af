import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from "expo-audio";
import { createSerialQueue } from "@/adapters/serialQueue";
import type { Logger } from "@/services/ports/system";

// iOS resets every omitted field, and its native default for playsInSilentMode is false.
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "duckOthers",
};

/** A reference count on the iOS audio session or Android audio focus, which ducks other apps. */
export interface AudioSession {
  /** Resolves even if activation fails, because the sound may still be audible. */
  acquireSession(): Promise<void>;
  releaseSession(): void;
}

export function createAudioSession(logger: Logger): AudioSession {
  // Deactivation pauses every player, and blocks playback on Android until the next activation.
  // The queue keeps a pending deactivation from reaching the sound that follows it.
  const enqueue = createSerialQueue();
  let referenceCount = 0;
  let isModeSet = false;

  async function activateSession(): Promise<void> {
    // The mode is set once, because setting it also resets Android's audio routing.
    if (!isModeSet) {
      try {
        await setAudioModeAsync(AUDIO_MODE);
        isModeSet = true;
      } catch (error) {
        logger.logError("Setting the audio mode failed", error);
      }
    }
    await setIsAudioActiveAsync(true);
  }

  async function deactivateIdleSession(): Promise<void> {
    if (referenceCount === 0) await setIsAudioActiveAsync(false);
  }

  return {
    acquireSession() {
      referenceCount += 1;
      return enqueue(activateSession).catch((error: unknown) =>
        logger.logError("Activating the audio session failed", error),
      );
    },
    releaseSession() {
      referenceCount -= 1;
      enqueue(deactivateIdleSession).catch((error: unknown) =>
        logger.logError("Deactivating the audio session failed", error),
      );
    },
  };
}
