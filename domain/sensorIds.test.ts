import { extractSensorIds, parseSensorId } from "./sensorIds";

describe("parseSensorId", () => {
  it.each(["ab12cd", " AB 12 CD ", "ab:12:cd", "AB-12-CD", "0xAB12CD", "0xAB 0x12 0xCD"])(
    "normalizes %j",
    (text) => expect(parseSensorId(text)).toBe("AB12CD"),
  );

  it("keeps leading zeros within six digits", () => {
    expect(parseSensorId("000A7F")).toBe("000A7F");
  });

  it("drops leading zeros beyond six digits", () => {
    expect(parseSensorId("0000FF10")).toBe("00FF10");
  });

  it("keeps an ID above the signed 32-bit range", () => {
    expect(parseSensorId("F91C30D2")).toBe("F91C30D2");
  });

  it.each(["", "AB12C", "1AB12CD34", "AB12CG", "AB0X12CD", "1.20E+45"])("rejects %j", (text) => {
    expect(parseSensorId(text)).toBeNull();
  });
});

describe("extractSensorIds", () => {
  it("returns each ID of a kit in order", () => {
    expect(extractSensorIds("12A0C4&22B7E9")).toEqual(["12A0C4", "22B7E9"]);
  });

  it.each(["00FF10", "https://example.com/s?id=00ff10", '{"id":"0x00FF10"}', "SN_00FF10\n"])(
    "finds the ID in %j",
    (content) => expect(extractSensorIds(content)).toEqual(["00FF10"]),
  );

  it("returns a repeated ID once", () => {
    expect(extractSensorIds("AB12CD 00ab12cd")).toEqual(["AB12CD"]);
  });

  it.each(["", "https://example.com/manual", "0123456789AB", "XAB12CD"])(
    "finds no ID in %j",
    (content) => expect(extractSensorIds(content)).toEqual([]),
  );
});
