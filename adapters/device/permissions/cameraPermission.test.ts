import "@/tests/support/native/installNativeFakes";
import { fakePermissions } from "@/tests/support/native/permissions";
import { cameraPermission } from "./cameraPermission";

test("reads the status without prompting", async () => {
  expect(await cameraPermission.getStatus()).toBe("requestable");
  expect(fakePermissions.prompts).toEqual([]);
});

test("resolves to granted if the user allows the camera", async () => {
  expect(await cameraPermission.requestPermission()).toBe("granted");
});

test("resolves to denied if no further prompt is possible", async () => {
  fakePermissions.nextAnswer = "blocked";

  expect(await cameraPermission.requestPermission()).toBe("denied");
});
