import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { BackendError } from "@/services/ports/backendError";
import { startSignedInApp } from "@/tests/support/TestApp";
import { LiveQuery } from "./LiveQuery";

let app;
let query;
let stopQuery;
/** Null while the query has no open stream. */
let observer;

beforeEach(async () => {
  app = await startSignedInApp();
  query = new LiveQuery(app.services, {
    name: "test",
    subscribe: (newObserver) => {
      observer = newObserver;
      return () => {
        observer = null;
      };
    },
  });
  stopQuery = query.startQuery();
});

it("reports unavailable after 15 s without an answer", async () => {
  await app.clock.advanceTime(15_000);
  expect(query.store.getState().errorCode).toBe("unavailable");
});

it("publishes an answer that arrives after the timeout", async () => {
  await app.clock.advanceTime(15_000);
  observer.onValue(1);
  await flushPromises();
  expect(query.store.getState()).toEqual({ value: 1, isRefreshing: false, errorCode: null });
});

it("keeps its value while offline", async () => {
  observer.onValue(1);
  await flushPromises();
  await app.updatePhone({ isOnline: false });
  expect(query.store.getState()).toMatchObject({ value: 1, errorCode: "unavailable" });
});

it("ends a refresh with the code of a failure", async () => {
  query.refreshQuery();
  observer.onError(new BackendError("permissionDenied", "The rules denied the query"));
  await flushPromises();
  expect(query.store.getState()).toMatchObject({
    isRefreshing: false,
    errorCode: "permissionDenied",
  });
});

it("subscribes again after a failure", async () => {
  observer.onError(new BackendError("unavailable", "The stream was reset"));
  await app.clock.advanceTime(2000);
  observer.onValue(2);
  await flushPromises();
  expect(query.store.getState().value).toBe(2);
});

it("does not listen in the background", async () => {
  await app.updatePhone({ isForeground: false });
  expect(observer).toBeNull();
});

it("does not retry once it is stopped", async () => {
  observer.onError(new BackendError("unavailable", "The stream was reset"));
  await flushPromises();
  stopQuery();
  await app.clock.advanceTime(60_000);
  expect(observer).toBeNull();
});
