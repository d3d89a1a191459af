import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;
// The first start includes the Firebase CLI's download of the Firestore emulator.
const START_TIMEOUT_MS = 300_000;

/** Polls `url` until it answers with a 2xx status. Rejects when `init.signal` aborts. */
export async function waitForResponse(
  url: string,
  init: { method?: string; signal: AbortSignal },
): Promise<Response> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    // The connection is refused until the server listens.
    const response = await fetch(url, init).catch(() => null);
    if (response?.ok) return response;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal: init.signal });
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS / 1000} s.`);
}

/** Waits for the page at `pageUrl` and for its script, which Metro bundles on first request. */
export async function waitForPage(pageUrl: string, signal: AbortSignal): Promise<void> {
  const page = await waitForResponse(pageUrl, { signal });
  const scriptPath = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1];
  if (!scriptPath) throw new Error(`The page at ${pageUrl} has no script element.`);
  const bundle = await fetch(new URL(scriptPath, pageUrl), { signal });
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error(`The web bundle failed with HTTP status ${bundle.status}.`);
}
