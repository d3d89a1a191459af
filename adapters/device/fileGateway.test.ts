import "@/tests/support/native/installNativeFakes";
import { fakeFiles } from "@/tests/support/native/files";
import { fileGateway } from "./fileGateway";

describe("pickFile", () => {
  test("resolves to null if the user cancels", async () => {
    expect(await fileGateway.pickFile()).toBeNull();
  });

  test("returns the name and size although the provider reports no size", async () => {
    fakeFiles.selection = { name: "fleet.csv", bytes: Uint8Array.of(0xff, 0xfe, 0x41) };

    expect(await fileGateway.pickFile()).toMatchObject({ name: "fleet.csv", sizeBytes: 3 });
  });

  test("reads the bytes without decoding them", async () => {
    fakeFiles.selection = { name: "fleet.csv", bytes: Uint8Array.of(0xff, 0xfe, 0x41) };

    const file = await fileGateway.pickFile();

    expect(await file?.readBytes()).toEqual(Uint8Array.of(0xff, 0xfe, 0x41));
  });
});

describe("shareCsv", () => {
  test("shares the text as a CSV file with the given name", async () => {
    await fileGateway.shareCsv("alarms.csv", "T-101,80 °C");

    expect(fakeFiles.shares).toEqual([
      { uri: "file:///cache/alarms.csv", mimeType: "text/csv", text: "T-101,80 °C" },
    ]);
  });

  test("replaces an earlier export with the same name", async () => {
    await fileGateway.shareCsv("alarms.csv", "first");
    await fileGateway.shareCsv("alarms.csv", "second");

    expect(fakeFiles.shares[1]?.text).toBe("second");
  });

  test("does not interpret the name as a path", async () => {
    await fileGateway.shareCsv("../T/101 #2.csv", "");

    expect(fakeFiles.shares[0]?.uri).toBe("file:///cache/..-T-101 -2.csv");
  });
});
