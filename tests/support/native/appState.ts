import { AppState, type AppStateStatus } from "react-native";
import { createFake } from "./createFake";

type Listener = (state: AppStateStatus) => void;

export const fakeAppState = createFake(
  () => ({ state: "active" as AppStateStatus, listeners: new Set<Listener>() }),
  {
    setState(state: AppStateStatus) {
      this.state = state;
      for (const listener of this.listeners) listener(state);
    },
  },
);

Object.defineProperty(AppState, "currentState", { get: () => fakeAppState.state });
AppState.addEventListener = (_type, listener) => {
  fakeAppState.listeners.add(listener);
  return { remove: () => fakeAppState.listeners.delete(listener) };
};
