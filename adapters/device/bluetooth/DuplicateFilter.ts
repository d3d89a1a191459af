import type { ScanResult } from "./scanResult";

const DUPLICATE_WINDOW_MS = 5_000;

interface AcceptedPayload {
  payload: string;
  acceptedAt: number;
}

function getPayload({ manufacturerData, serviceData }: ScanResult): string {
  const payload = manufacturerData ?? "";
  // The native dictionary has no stable key order.
  return serviceData ? `${payload};${Object.entries(serviceData).sort().join(";")}` : payload;
}

/** False if the clock was set back past `startTime`, so that no packet waits for it to catch up. */
function isWithinWindow(startTime: number, now: number): boolean {
  return now >= startTime && now - startTime < DUPLICATE_WINDOW_MS;
}

/**
 * Drops the copies that a radio sends of each broadcast. Entries are kept in two generations, and
 * the older one is discarded once per window, so eviction never iterates over the devices.
 */
export class DuplicateFilter {
  private currentGeneration = new Map<string, AcceptedPayload>();
  private previousGeneration = new Map<string, AcceptedPayload>();
  private generationStartTime = 0;

  get entryCount(): number {
    return this.currentGeneration.size + this.previousGeneration.size;
  }

  /** Returns false if `result` repeats its device's last accepted payload within 5 s. */
  acceptResult(result: ScanResult, now: number): boolean {
    if (!isWithinWindow(this.generationStartTime, now)) this.startGeneration(now);

    const payload = getPayload(result);
    // A frame without data, between two copies of a reading, must not make the second one count.
    const key = payload === "" ? `${result.id}/empty` : result.id;
    const entry = this.currentGeneration.get(key) ?? this.previousGeneration.get(key);
    if (entry?.payload === payload && isWithinWindow(entry.acceptedAt, now)) return false;

    this.currentGeneration.set(key, { payload, acceptedAt: now });
    return true;
  }

  private startGeneration(now: number): void {
    this.previousGeneration = this.currentGeneration;
    this.currentGeneration = new Map();
    this.generationStartTime = now;
  }
}
