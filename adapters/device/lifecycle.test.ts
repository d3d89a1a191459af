import "@/tests/support/native/installNativeFakes";
import { fakeAppState } from "@/tests/support/native/appState";
import { lifecycle } from "./lifecycle";

const listener = jest.fn();

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
  ["unknown", false],
] as const)("returns for the %s state that isForeground is %p", (state, expected) => {
  fakeAppState.setState(state);

  expect(lifecycle.isForeground()).toBe(expected);
});

test("reports no change for a system prompt", () => {
  lifecycle.watchForeground(listener);

  fakeAppState.setState("inactive");
  fakeAppState.setState("active");

  expect(listener).not.toHaveBeenCalled();
});

test("reports leaving and returning once each", () => {
  lifecycle.watchForeground(listener);

  fakeAppState.setState("inactive");
  fakeAppState.setState("background");
  fakeAppState.setState("active");

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("reports the first opening after a headless launch", () => {
  fakeAppState.setState("background");
  lifecycle.watchForeground(listener);

  fakeAppState.setState("active");

  expect(listener.mock.calls).toEqual([[true]]);
});

test("reports nothing after unsubscribing", () => {
  const unsubscribe = lifecycle.watchForeground(listener);

  unsubscribe();
  fakeAppState.setState("background");

  expect(listener).not.toHaveBeenCalled();
});
