import { render } from "@testing-library/react-native";
import { App } from "@/app/App";
import { createFakeQrCamera } from "@/dev/fakes/FakeQrCamera";
import { Emitter } from "@/services/runtime/Emitter";
import { runAction } from "./runAction";

/** Renders the whole app on `app.services`. Emit on the returned `qrScans` to scan a QR code. */
export async function renderAppWithRealTimers(app) {
  const qrScans = new Emitter<string>();
  render(<App services={app.services} QrCamera={createFakeQrCamera(qrScans)} />);
  await runAction();
  return { qrScans };
}

/** Also stops the timers of the tab view and the lists, which would update state outside act(). */
export function renderApp(app) {
  jest.useFakeTimers({ doNotFake: ["hrtime", "nextTick", "queueMicrotask", "setImmediate"] });
  return renderAppWithRealTimers(app);
}
