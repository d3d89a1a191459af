import { startSignedInApp } from "@/tests/support/TestApp";

it("defaults to psi, °F and voice at full volume", async () => {
  const { services } = await startSignedInApp();
  expect(services.prefs.store.getState()).toMatchObject({
    pressureUnit: "psi",
    tempUnit: "F",
    voiceOn: true,
    volume: 1,
  });
});

it("keeps a change across a sign-out and a restart", async () => {
  const app = await startSignedInApp();
  app.services.prefs.updatePrefs({ pressureUnit: "bar" });
  await app.signOut();
  await app.restartApp();
  expect(app.services.prefs.store.getState().pressureUnit).toBe("bar");
});
