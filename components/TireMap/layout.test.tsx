import fc from "fast-check";
import {
  computeTireMapLayout,
  getScrollOffset,
  type TireMapLayout,
  type TireMapUnit,
} from "./layout";

// A 390 x 844 screen less the insets (47, 34), header (52), summary (48) and tab bar (61).
const VIEWPORT = { width: 390, height: 602 };
const BANNER_WITH_HINT_HEIGHT = 180;

function createUnits(...axlePatterns: string[]): TireMapUnit[] {
  return axlePatterns.map((pattern, unitIndex) => ({
    id: `unit-${unitIndex}`,
    type: unitIndex === 0 ? "tractor" : "trailer",
    title: "NORTHWEST-HAUL-00123",
    axles: [...pattern].map((letter, index) => ({ index: index + 1, dual: letter === "D" })),
  }));
}

function listTiles(layout: TireMapLayout) {
  return layout.units.flatMap(({ axles }) =>
    axles.flatMap(({ y, tires }) => tires.map((tire) => ({ ...tire, y }))),
  );
}

function assertForAnyLayout(predicate: (layout: TireMapLayout) => boolean) {
  const axlePattern = fc.string({ unit: fc.constantFrom("S", "D"), minLength: 2, maxLength: 6 });
  const size = fc.record({ width: fc.integer({ min: 320, max: 800 }), height: fc.nat(1200) });
  fc.assert(
    fc.property(fc.array(axlePattern, { minLength: 1, maxLength: 3 }), size, (patterns, viewport) =>
      predicate(computeTireMapLayout(createUnits(...patterns), viewport)),
    ),
    { seed: 1 },
  );
}

describe("computeTireMapLayout", () => {
  test("fits 18 tires above the alarm banner", () => {
    const height = VIEWPORT.height - BANNER_WITH_HINT_HEIGHT;
    expect(
      computeTireMapLayout(createUnits("SDD", "DD"), { ...VIEWPORT, height }).height,
    ).toBeLessThanOrEqual(422);
  });

  test("fits 26 tires without the alarm banner", () => {
    expect(
      computeTireMapLayout(createUnits("SDD", "DD", "DD"), VIEWPORT).height,
    ).toBeLessThanOrEqual(602);
  });

  test("uses the largest tiles when they fit", () => {
    expect(computeTireMapLayout(createUnits("SDD"), VIEWPORT).tileSize).toEqual({
      width: 75,
      height: 66,
    });
  });

  test("orders dual tires from left outer to right outer", () => {
    expect(computeTireMapLayout(createUnits("SD"), VIEWPORT).units[0]?.axles[1]?.tires).toEqual([
      { position: "A2-L-O", x: 13 },
      { position: "A2-L-I", x: 92 },
      { position: "A2-R-I", x: 223 },
      { position: "A2-R-O", x: 302 },
    ]);
  });

  test("keeps tiles at least 48 points in each dimension", () => {
    assertForAnyLayout(({ tileSize }) => tileSize.width >= 48 && tileSize.height >= 48);
  });

  test("keeps every tile inside the map", () => {
    assertForAnyLayout((layout) =>
      listTiles(layout).every(
        ({ x, y }) =>
          x >= 0 &&
          y >= 0 &&
          x + layout.tileSize.width <= layout.width &&
          y + layout.tileSize.height <= layout.height,
      ),
    );
  });

  test("never overlaps two tiles", () => {
    assertForAnyLayout((layout) =>
      listTiles(layout).every((tile, index, tiles) =>
        tiles
          .slice(index + 1)
          .every(
            ({ x, y }) =>
              Math.abs(x - tile.x) >= layout.tileSize.width ||
              Math.abs(y - tile.y) >= layout.tileSize.height,
          ),
      ),
    );
  });
});

describe("getScrollOffset", () => {
  const layout = computeTireMapLayout(createUnits("SDD", "DD", "DD"), { width: 360, height: 200 });

  test("centers a tire in the middle of the set", () => {
    expect(getScrollOffset(layout, { unitId: "unit-1", position: "A1-L-O" }, 200)).toBe(210);
  });

  test("stops at the top for a front tire", () => {
    expect(getScrollOffset(layout, { unitId: "unit-0", position: "A1-L" }, 200)).toBe(0);
  });

  test("returns null for a position that the unit lacks", () => {
    expect(getScrollOffset(layout, { unitId: "unit-1", position: "A3-L-O" }, 200)).toBeNull();
  });
});
