import { useEffect, useState } from "react";
import { useServices } from "@/hooks/useServices";
import { type DiscoveredDongle, watchDongles } from "@/services/dongle/watchDongles";

const DISCOVERY_TIMEOUT_MS = 15_000;

interface DongleScan {
  dongles: DiscoveredDongle[];
  /** The scan continues after the timeout, so a dongle that is plugged in later still appears. */
  hasTimedOut: boolean;
}

/** Scans for dongles while the component is mounted. */
export function useDongleScan(): DongleScan {
  const services = useServices();
  const [dongles, setDongles] = useState<DiscoveredDongle[]>([]);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => watchDongles(services, setDongles), [services]);

  useEffect(() => {
    const timer = services.scheduler.createTimer(() => setHasTimedOut(true));
    timer.start(DISCOVERY_TIMEOUT_MS);
    return () => timer.cancel();
  }, [services]);

  return { dongles, hasTimedOut };
}
