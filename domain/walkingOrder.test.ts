import { DEFAULT_AXLES } from "./vehicleSettings";
import { findNextUnboundPosition, listWalkingOrder } from "./walkingOrder";

function buildUnit(sensors) {
  return { vehicle: { axles: [1, 2].map((index) => ({ index, dual: false })) }, sensors };
}

test("orders the left side front to rear, then the right side rear to front", () => {
  expect(listWalkingOrder(DEFAULT_AXLES.tractor).join(" ")).toBe(
    "A1-L A2-L-O A2-L-I A3-L-O A3-L-I A3-R-O A3-R-I A2-R-O A2-R-I A1-R",
  );
});

test("starts at the first unbound position", () => {
  expect(findNextUnboundPosition(buildUnit({ "A1-L": "AB12CD" }))).toBe("A2-L");
});

test("continues after the current position", () => {
  expect(findNextUnboundPosition(buildUnit({}), "A2-R")).toBe("A1-R");
});

test("wraps around to a position that was skipped", () => {
  expect(findNextUnboundPosition(buildUnit({ "A1-L": "AB12CD" }), "A1-R")).toBe("A2-L");
});

test("returns null if only the current position is unbound", () => {
  const unit = buildUnit({ "A1-L": "000001", "A2-L": "000002", "A2-R": "000003" });
  expect(findNextUnboundPosition(unit, "A1-R")).toBeNull();
});
