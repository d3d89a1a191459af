import { flushPromises } from "@/dev/fakes/SimulatedClock";
import { TEST_LOGINS } from "@/dev/seed/logins";
import { startCoupledApp, startSignedInApp, TestApp } from "@/tests/support/TestApp";

const DRIVER_LOGIN = TEST_LOGINS.driver;
const WRONG_LOGIN = { ...DRIVER_LOGIN, password: "wrong" };

let app;

function getSession() {
  return app.services.session.store.getState();
}

async function expireAuth() {
  await app.services.adapters.backend.auth.signOut();
  await flushPromises();
}

describe("sign-in", () => {
  beforeEach(async () => {
    app = new TestApp();
    await flushPromises();
  });

  it.each(["driver", "admin"])("starts the services of the %s role", async (role) => {
    await app.signIn(TEST_LOGINS[role]);
    expect(app.services.store.getState().userServices.role).toBe(role);
  });

  it("ignores spaces around the email address", async () => {
    await app.services.session.signIn(" driver@example.com ", DRIVER_LOGIN.password);
    expect(getSession().user.id).toBe("driver");
  });

  it.each([
    ["invalidCredential", WRONG_LOGIN],
    ["userDisabled", TEST_LOGINS.disabled],
  ])("fails with %s", async (errorCode, login) => {
    await app.signIn(login);
    expect(getSession()).toMatchObject({ user: null, errorCode });
  });

  it("ends the Auth session of an account without a profile", async () => {
    app.server.users.delete("driver");
    await app.signIn(DRIVER_LOGIN);
    expect(getSession()).toMatchObject({ user: null, errorCode: "profileMissing" });
    expect(app.connection.signedInUserId).toBeNull();
  });

  it("fails with unavailable while offline", async () => {
    await app.updatePhone({ isOnline: false });
    await app.signIn(DRIVER_LOGIN);
    expect(getSession().errorCode).toBe("unavailable");
  });

  it("times out after 20 s on an unresponsive link", async () => {
    app.connection.setFault("unresponsive");
    const request = app.services.session.signIn("driver@example.com", DRIVER_LOGIN.password);
    await app.clock.advanceTime(20_000);
    await request;
    expect(getSession().errorCode).toBe("unavailable");
  });
});

describe("a coupled driver", () => {
  beforeEach(async () => {
    app = await startCoupledApp();
  });

  describe.each([
    ["offline", () => app.updatePhone({ isOnline: false })],
    ["on an unresponsive link", () => app.connection.setFault("unresponsive")],
  ])("after a cold start %s", (_description, disableNetwork) => {
    beforeEach(async () => {
      await disableNetwork();
      await app.restartApp();
    });

    it("is alerted before Auth has answered", () => {
      app.emitPacket("A1-L", { kpa: 590 });
      expect(getSession().authStatus).toBe("pending");
      expect(app.listOutputs("tone")).toHaveLength(1);
    });

    it("stays signed in", async () => {
      await app.raiseAlarm();
      await app.clock.advanceTime(600_000);
      expect(getSession()).toMatchObject({ user: { id: "driver" }, errorCode: null });
    });
  });

  it("stays signed in when the profile watcher fails", async () => {
    jest
      .spyOn(app.services.adapters.backend.users, "watchUser")
      .mockImplementation((_id, observer) => {
        observer.onError(new Error("The stream was reset"));
        return jest.fn();
      });
    await app.signOut();
    await app.signIn(DRIVER_LOGIN);
    await app.clock.advanceTime(60_000);
    expect(getSession().user.id).toBe("driver");
  });

  describe("whose Auth session has expired", () => {
    beforeEach(expireAuth);

    it("is still alerted", async () => {
      await app.raiseAlarm();
      expect(getSession().authStatus).toBe("expired");
      expect(app.listSpokenLines()).toHaveLength(1);
    });

    it("uploads the queued records after signing in again", async () => {
      await app.raiseAlarm();
      await app.signIn(DRIVER_LOGIN);
      expect(app.listServerAlarms()).toHaveLength(1);
    });

    it("is told why signing in again failed", async () => {
      await app.signIn(WRONG_LOGIN);
      expect(getSession()).toMatchObject({
        user: { id: "driver" },
        errorCode: "invalidCredential",
      });
    });
  });
});

it("signs out an admin whose Auth session has expired", async () => {
  app = await startSignedInApp(TEST_LOGINS.admin);
  await expireAuth();
  expect(getSession().user).toBeNull();
});
