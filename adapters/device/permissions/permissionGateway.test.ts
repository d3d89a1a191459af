import "@/tests/support/native/installNativeFakes";
import { PERMISSION_NAMES, type PermissionName } from "@/services/ports/permissions";
import { fakeRadio } from "@/tests/support/native/blePlx";
import { fakeLocation } from "@/tests/support/native/location";
import { fakeNotifications } from "@/tests/support/native/notifications";
import { fakePermissions } from "@/tests/support/native/permissions";
import { describePlatform } from "@/tests/support/native/platform";
import { createPermissionGateway } from "./permissionGateway";

let gateway: ReturnType<typeof createPermissionGateway>;

async function getStatus(name: PermissionName) {
  return (await gateway.getReport()).statuses[name];
}

beforeEach(() => {
  gateway = createPermissionGateway();
});

test("reports every permission as requestable after installation", async () => {
  expect(await gateway.getReport()).toEqual({
    statuses: {
      bluetooth: "requestable",
      preciseLocation: "requestable",
      notifications: "requestable",
      backgroundLocation: "requestable",
    },
    isLocationEnabled: true,
    isBatteryOptimized: false,
  });
});

test("reports without prompting or creating the Bluetooth manager", async () => {
  await gateway.getReport();

  expect(fakePermissions.prompts).toEqual([]);
  expect(fakeRadio.clientCount).toBe(0);
});

test.each(PERMISSION_NAMES)("reports %s as granted once the user allows it", async (name) => {
  await gateway.requestPermission(name);

  expect(await getStatus(name)).toBe("granted");
});

test.each(["bluetooth", "preciseLocation", "notifications"] as const)(
  "reports %s as denied once no further prompt is possible",
  async (name) => {
    fakePermissions.nextAnswer = "blocked";

    await gateway.requestPermission(name);

    expect(await getStatus(name)).toBe("denied");
  },
);

test("reports Bluetooth as granted after a refusal is reversed in the settings", async () => {
  fakePermissions.nextAnswer = "blocked";
  await gateway.requestPermission("bluetooth");

  fakePermissions.answers.bluetooth = "granted";

  expect(await getStatus("bluetooth")).toBe("granted");
});

test("reports approximate location as denied", async () => {
  fakeLocation.isPrecise = false;

  await gateway.requestPermission("preciseLocation");

  expect(await getStatus("preciseLocation")).toBe("denied");
});

test("requests foreground location before background location", async () => {
  await gateway.requestPermission("backgroundLocation");

  expect(fakePermissions.prompts).toEqual(["location", "backgroundLocation"]);
});

test("keeps background location requestable if foreground location is refused", async () => {
  fakePermissions.nextAnswer = "refused";

  await gateway.requestPermission("backgroundLocation");
  fakePermissions.answers.location = "granted";

  expect(await getStatus("backgroundLocation")).toBe("requestable");
});

test("reports that location services are off", async () => {
  fakeLocation.isEnabled = false;

  expect((await gateway.getReport()).isLocationEnabled).toBe(false);
});

describePlatform("android", () => {
  test("keeps Bluetooth requestable after one refusal", async () => {
    fakePermissions.nextAnswer = "refused";

    await gateway.requestPermission("bluetooth");

    expect(await getStatus("bluetooth")).toBe("requestable");
  });

  test("reports Bluetooth as granted before API level 31", async () => {
    fakePermissions.androidApiLevel = 30;

    expect(await getStatus("bluetooth")).toBe("granted");
  });

  test("reports permitted notifications as denied if they are off in the settings", async () => {
    fakePermissions.answers.notifications = "granted";
    fakeNotifications.isEnabledInSettings = false;

    expect(await getStatus("notifications")).toBe("denied");
  });

  test("reports battery optimization", async () => {
    fakePermissions.isBatteryOptimized = true;

    expect((await gateway.getReport()).isBatteryOptimized).toBe(true);
  });

  test.each([
    ["app", "app"],
    ["bluetooth", "android.settings.BLUETOOTH_SETTINGS"],
    ["location", "android.settings.LOCATION_SOURCE_SETTINGS"],
  ] as const)("opens the %s settings", async (target, expectedScreen) => {
    await gateway.openSettings(target);

    expect(fakePermissions.openedSettings).toEqual([expectedScreen]);
  });
});

describePlatform("ios", () => {
  test.each(["app", "bluetooth", "location"] as const)(
    "opens the app's settings for the %s target",
    async (target) => {
      await gateway.openSettings(target);

      expect(fakePermissions.openedSettings).toEqual(["app"]);
    },
  );
});
