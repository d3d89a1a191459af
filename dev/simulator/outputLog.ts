import { createStore, type StoreApi } from "zustand/vanilla";
import type { FakePhone } from "@/dev/fakes/FakePhone";
import type { PhoneOutput } from "@/dev/fakes/phoneEnvironment";

const MAX_ENTRY_COUNT = 50;

interface LogEntry {
  id: number;
  time: number;
  text: string;
}

/** The newest entry is first. */
export type OutputLog = StoreApi<{ entries: LogEntry[] }>;

function formatOutput(output: PhoneOutput): string | null {
  switch (output.type) {
    case "tone":
      return `Tone: ${output.tone}`;
    case "speech":
      return `Speech: ${output.text}`;
    case "dongle":
      return `Dongle: code ${output.code}`;
    case "notification":
      return `Notification: ${output.title}. ${output.body}`;
    case "settings":
      return `Opened the system's ${output.target} settings`;
    case "log":
      return `Error: ${output.message} (${String(output.error)})`;
    default:
      return null;
  }
}

export function createOutputLog(phone: FakePhone): OutputLog {
  const log: OutputLog = createStore(() => ({ entries: [] as LogEntry[] }));
  phone.outputs.subscribe((output) => {
    const text = formatOutput(output);
    if (!text) return;
    log.setState(({ entries }) => {
      const entry = { id: (entries[0]?.id ?? 0) + 1, time: Date.now(), text };
      return { entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT) };
    });
  });
  return log;
}
