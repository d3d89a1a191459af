import { assertLoopbackEmulators } from "./assertLoopbackEmulators";

const LOOPBACK_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: "127.0.0.1:9099",
  FIRESTORE_EMULATOR_HOST: "localhost:8080",
};

describe("assertLoopbackEmulators", () => {
  it("accepts loopback addresses", () => {
    expect(() => assertLoopbackEmulators(LOOPBACK_ENVIRONMENT)).not.toThrow();
  });

  it.each([
    ["FIREBASE_AUTH_EMULATOR_HOST", undefined],
    ["FIRESTORE_EMULATOR_HOST", undefined],
    ["FIRESTORE_EMULATOR_HOST", "localhost.example.com:8080"],
  ])("rejects %s=%s", (name, address) => {
    expect(() => assertLoopbackEmulators({ ...LOOPBACK_ENVIRONMENT, [name]: address })).toThrow(
      name,
    );
  });
});
