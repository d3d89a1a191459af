import "@/tests/support/native/installNativeFakes";
import { flushNativeCalls } from "@/tests/support/native/nativeCalls";
import { fakeNetwork } from "@/tests/support/native/netInfo";
import { createNetwork } from "./network";

const listener = jest.fn();

beforeEach(async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new Error("Unexpected request"));
  createNetwork().watchOnline(listener);
  await flushNativeCalls();
});

test("reports the current value and each change", () => {
  fakeNetwork.setState("none", false);
  fakeNetwork.setState("cellular", true);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test("reports no change for a switch from cellular to Wi-Fi", () => {
  fakeNetwork.setState("wifi", true);

  expect(listener.mock.calls).toEqual([[true]]);
});

test("treats an unknown state as online", () => {
  fakeNetwork.setState("none", false);

  fakeNetwork.setState("unknown", null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test("sends no reachability request", () => {
  jest.advanceTimersByTime(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
