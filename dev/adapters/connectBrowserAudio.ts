import { Asset } from "expo-asset";
import { speak, stop as stopSpeech } from "expo-speech";
import alarmSound from "@/assets/sounds/alarm.wav";
import noticeSound from "@/assets/sounds/notice.wav";
import type { FakePhone } from "@/dev/fakes/FakePhone";
import type { Logger } from "@/services/ports/system";

const TONE_SOURCES = { alarm: alarmSound, notice: noticeSound };

/** Makes the tones and voice lines of `phone` audible in a browser. */
export function connectBrowserAudio(phone: FakePhone, logger: Logger): void {
  const player = new Audio();
  phone.outputs.subscribe((output) => {
    if (output.type === "tone") {
      player.src = Asset.fromModule(TONE_SOURCES[output.tone]).uri;
      player.volume = output.volume;
      player.play().catch((error: Error) => {
        // An AbortError only means that the tone was stopped or replaced.
        if (error.name !== "AbortError")
          logger.logError("The browser did not play the tone", error);
      });
    } else if (output.type === "speech") {
      speak(output.text, { language: "en-US", volume: output.volume });
    } else if (output.type === "audioStop") {
      player.pause();
      void stopSpeech();
    }
  });
}
