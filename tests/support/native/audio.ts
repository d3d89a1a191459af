import type { AudioMode, AudioPlayerOptions, AudioStatus } from "expo-audio";
import { fakeAppState } from "./appState";
import { createFake } from "./createFake";
import { isAndroid } from "./platform";

type StatusListener = (status: Partial<AudioStatus>) => void;

class FakePlayer {
  volume = 1;
  loop = false;
  isPlaying = false;
  readonly listeners = new Set<StatusListener>();

  constructor(
    readonly source: string,
    private readonly options: AudioPlayerOptions,
  ) {}

  addListener(_event: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    if (fakeAudio.playError) throw fakeAudio.playError;
    if (fakeAudio.isPlaybackDisabled) return;
    fakeAudio.isSessionActive = true;
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
    if (fakeAudio.players.some((player) => player.isPlaying)) return;
    if (isAndroid) {
      fakeAudio.isSessionActive = false;
    } else if (!this.options.keepAudioSessionActive) {
      setTimeout(() => (fakeAudio.isSessionActive = false), 100);
    }
  }

  remove() {
    this.listeners.clear();
  }

  release() {
    fakeAudio.players = fakeAudio.players.filter((player) => player !== this);
  }
}

export const fakeAudio = createFake(
  () => ({
    mode: {} as Partial<AudioMode>,
    /** The iOS audio session, or Android's audio focus. */
    isSessionActive: false,
    isPlaybackDisabled: false,
    isSilentSwitchOn: false,
    playError: null as Error | null,
    /** Players that have not been released. */
    players: [] as FakePlayer[],
  }),
  {
    isOutputAllowed() {
      const isMuted = this.isSilentSwitchOn && !(this.mode.playsInSilentMode ?? isAndroid);
      const isSuspended = fakeAppState.state === "background" && !this.mode.shouldPlayInBackground;
      return this.isSessionActive && !isMuted && !isSuspended;
    },
    isDucking() {
      return this.isSessionActive && this.mode.interruptionMode === "duckOthers";
    },
    getAudibleClips() {
      return this.players
        .filter((player) => player.isPlaying && player.volume > 0 && this.isOutputAllowed())
        .map(({ source, volume }) => ({ source, volume }));
    },
    finishClips(status: Partial<AudioStatus> = { didJustFinish: true }) {
      for (const player of this.players.filter(({ isPlaying, loop }) => isPlaying && !loop)) {
        player.pause();
        for (const listener of player.listeners) listener(status);
      }
    },
  },
);

export const expoAudio = {
  createAudioPlayer(source: string, options: AudioPlayerOptions = {}) {
    const player = new FakePlayer(source, options);
    fakeAudio.players.push(player);
    return player;
  },
  setAudioModeAsync: jest.fn(async (mode: Partial<AudioMode>) => {
    fakeAudio.mode = mode;
  }),
  setIsAudioActiveAsync: jest.fn(async (isActive: boolean) => {
    // The native call runs on another thread, so a synchronous `play` can overtake it.
    await Promise.resolve();
    if (!isActive) for (const player of fakeAudio.players) player.isPlaying = false;
    if (isAndroid) fakeAudio.isPlaybackDisabled = !isActive;
    // Android requests focus only when a player starts.
    if (!isAndroid || !isActive) fakeAudio.isSessionActive = isActive;
  }),
};
