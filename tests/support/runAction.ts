import { act } from "@testing-library/react-native";
import { flushPromises } from "@/dev/fakes/SimulatedClock";

/** Runs `action`, then lets the services and the screens settle. */
export async function runAction(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}
