import type { Clock } from "@/services/ports/system";

const OUT_OF_VIEW_TIMEOUT_MS = 2000;

/** Reduces the camera's continuous reports to one for each time a QR code comes into view. */
export class ScanDeduplicator {
  private readonly lastScanTimes = new Map<string, number>();

  constructor(private readonly clock: Pick<Clock, "getTime">) {}

  /** Records a report of `content`, and returns false if it repeats a recent one. */
  acceptScan(content: string): boolean {
    const now = this.clock.getTime();
    const lastScanTime = this.lastScanTimes.get(content) ?? -Infinity;
    this.lastScanTimes.set(content, now);
    return now - lastScanTime >= OUT_OF_VIEW_TIMEOUT_MS;
  }
}
