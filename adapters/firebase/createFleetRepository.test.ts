import { flushPromises } from "@/dev/fakes/SimulatedClock";

import { createFleetRepository } from "./createFleetRepository";
import { getSensorMaps } from "./sensorMapReads";

jest.mock("./sensorMapReads", () => ({ getSensorMaps: jest.fn() }));

// The SDK gives identical concurrent queries one result, which can lack the newest binding.
describe("a second getSensorMaps call", () => {
  let resolveFirstRead;
  let secondRequest;

  beforeEach(async () => {
    getSensorMaps
      .mockReset()
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRead = resolve)))
      .mockResolvedValueOnce(new Map([["tractor", { "A1-L": "AA0001" }]]));
    const repository = createFleetRepository({});
    void repository.getSensorMaps(["tractor"]);
    secondRequest = repository.getSensorMaps(["tractor"]);
    await flushPromises();
  });

  it("sends no query while the first call is pending", () => {
    expect(getSensorMaps).toHaveBeenCalledTimes(1);
  });

  it("returns the result of its own query", async () => {
    resolveFirstRead(new Map([["tractor", {}]]));
    expect(await secondRequest).toEqual(new Map([["tractor", { "A1-L": "AA0001" }]]));
  });
});
