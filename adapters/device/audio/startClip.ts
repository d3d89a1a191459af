import { createAudioPlayer, type AudioStatus } from "expo-audio";
import type { StopSound } from "./audioChannel";

interface ClipOptions {
  volume: number;
  isLooping?: boolean;
  onStatus?: (status: AudioStatus) => void;
}

/** Plays `assetId` on a new player, so that a failed or interrupted one affects no later alert. */
export function startClip(assetId: number, options: ClipOptions): StopSound {
  // By default iOS deactivates the session 100 ms after a clip, which cuts off the speech.
  const player = createAudioPlayer(assetId, { keepAudioSessionActive: true });
  const subscription =
    options.onStatus && player.addListener("playbackStatusUpdate", options.onStatus);

  function stopClip(): void {
    subscription?.remove();
    player.pause();
    // `remove` only drops the module's reference to the player; `release` frees the decoder.
    player.remove();
    player.release();
  }

  try {
    player.volume = options.volume;
    player.loop = options.isLooping ?? false;
    player.play();
  } catch (error) {
    stopClip();
    throw error;
  }
  return stopClip;
}
