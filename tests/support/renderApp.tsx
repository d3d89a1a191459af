import { act, render } from "@testing-library/react-native";
import { App } from "@/app/App";
import { createFakeQrCamera } from "@/dev/fakes/FakeQrCamera";
import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { Emitter } from "@/services/runtime/Emitter";

/** Runs `action`, then lets the services and the screens settle. */
export async function runAction(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Renders the whole app on `app.services`. Emit on the returned `qrScans` to scan a QR code. */
export async function renderApp(app) {
  const qrScans = new Emitter<string>();
  render(<App services={app.services} QrCamera={createFakeQrCamera(qrScans)} />);
  await runAction();
  return { qrScans };
}
