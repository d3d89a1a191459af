import { applyRotation, canApplyRotation } from "./rotations";

const SENSORS = Object.freeze({ "A1-L": "AAAAAA", "A1-R": "BBBBBB" });
const MOVE = {
  fromPosition: "A1-L",
  toPosition: "A2-L",
  sensorId: "AAAAAA",
  swappedSensorId: null,
};
const SWAP = { ...MOVE, toPosition: "A1-R", swappedSensorId: "BBBBBB" };

it("swaps two sensors", () => {
  expect(applyRotation(SENSORS, SWAP)).toEqual({ "A1-L": "BBBBBB", "A1-R": "AAAAAA" });
});

it("moves a sensor to an empty position", () => {
  expect(applyRotation(SENSORS, MOVE)).toStrictEqual({ "A1-R": "BBBBBB", "A2-L": "AAAAAA" });
});

it("changes nothing when a swap is replayed", () => {
  const sensors = applyRotation(applyRotation(SENSORS, SWAP), SWAP);
  expect(sensors).toEqual({ "A1-L": "BBBBBB", "A1-R": "AAAAAA" });
});

it.each(["A1-L", "A2-L"])("rejects a move if %s holds an unexpected sensor", (position) => {
  expect(canApplyRotation({ ...SENSORS, [position]: "CCCCCC" }, MOVE)).toBe(false);
});
