import type { Logger } from "@/services/ports/system";
import type { AudioSession } from "./audioSession";

/** Stops a sound and frees its native resources. */
export type StopSound = () => void;
/** Starts a sound, and calls `onEnd` asynchronously when it finishes or fails. */
type StartSound = (onEnd: () => void) => StopSound;

/** Plays one sound at a time, and holds the audio session while it plays. */
interface AudioChannel {
  /** Replaces the current sound. A stopped or replaced sound does not call `onDone`. */
  startPlayback: (startSound: StartSound, onDone: () => void) => void;
  stopPlayback: () => void;
}

interface Playback {
  /** Unset until the audio session is active. */
  stopSound?: StopSound;
}

export function createAudioChannel(session: AudioSession, logger: Logger): AudioChannel {
  let currentPlayback: Playback | null = null;

  function stopPlayback(): void {
    if (currentPlayback === null) return;
    const { stopSound } = currentPlayback;
    currentPlayback = null;
    try {
      stopSound?.();
    } catch (error) {
      logger.logError("Stopping playback failed", error);
    }
    session.releaseSession();
  }

  function startPlayback(startSound: StartSound, onDone: () => void): void {
    stopPlayback();
    const playback: Playback = {};
    currentPlayback = playback;

    function finishPlayback(): void {
      if (currentPlayback !== playback) return;
      stopPlayback();
      onDone();
    }

    session
      .acquireSession()
      .then(() => {
        if (currentPlayback === playback) playback.stopSound = startSound(finishPlayback);
      })
      .catch((error: unknown) => {
        logger.logError("Starting playback failed", error);
        finishPlayback();
      });
  }

  return { startPlayback, stopPlayback };
}
