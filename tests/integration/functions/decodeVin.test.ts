import { createTestFleet } from "@/tests/support/emulator/createTestFleet";

import { createSignedInClient } from "./testClient";

let client;

beforeAll(async () => {
  const fleet = await createTestFleet();
  client = await createSignedInClient(fleet.admin);
});

describe("decodeVin", () => {
  it("returns the make, model and year", async () => {
    expect(await client.callFunction("decodeVin", { vin: "3AKJHHDR1NS900137" })).toEqual({
      make: "Freightliner",
      model: "Cascadia",
      year: 2022,
    });
  });

  it("accepts lower case and surrounding spaces", async () => {
    expect(await client.callFunction("decodeVin", { vin: " 3akjhhdr1ns900137 " })).toMatchObject({
      make: "Freightliner",
    });
  });

  it("reports an unknown manufacturer as not found", async () => {
    await expect(
      client.callFunction("decodeVin", { vin: "11111111111111111" }),
    ).rejects.toMatchObject({
      code: "functions/not-found",
    });
  });

  it.each([
    ["no input", null],
    ["a number", { vin: 17 }],
    ["a short VIN", { vin: "3AKJHHDR" }],
    ["a mistyped year code", { vin: "3AKJHHDR1MS900137" }],
  ])("rejects %s as an invalid argument", async (_description, input) => {
    await expect(client.callFunction("decodeVin", input)).rejects.toMatchObject({
      code: "functions/invalid-argument",
    });
  });
});
