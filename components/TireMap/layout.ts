import type { Axle, Position, VehicleType } from "@/domain/model";
import { listAxlePositions } from "@/domain/positions";

export const HITCH_HEIGHT = 8;
export const LABEL_ROW_HEIGHT = 28;
export const SIDE_PADDING = 12;

const TOP_PADDING = 10;
const BOTTOM_PADDING = 6;
const DUAL_GAP = 4;
const MAX_TILE_WIDTH = 88;
/** Distances from the center line to the nearest tile. */
const DUAL_OFFSET = 28;
const SINGLE_OFFSET = 48;
/** The longest title that fits between the screen edge and a single front tire. */
const MAX_CORNER_TITLE_LENGTH = 5;

interface Density {
  tileHeight: number;
  rowGap: number;
  cabHeight: number;
  trailerHeaderHeight: number;
}

const SMALLEST_DENSITY: Density = {
  tileHeight: 48,
  rowGap: 8,
  cabHeight: 84,
  trailerHeaderHeight: 36,
};
const DENSITIES: Density[] = [
  { tileHeight: 66, rowGap: 12, cabHeight: 152, trailerHeaderHeight: 76 },
  { tileHeight: 62, rowGap: 10, cabHeight: 124, trailerHeaderHeight: 56 },
  { tileHeight: 56, rowGap: 9, cabHeight: 100, trailerHeaderHeight: 40 },
  { tileHeight: 52, rowGap: 8, cabHeight: 92, trailerHeaderHeight: 38 },
];

export interface TireMapUnit {
  id: string;
  type: VehicleType;
  axles: readonly Pick<Axle, "index" | "dual">[];
  /** Usually the unit number. */
  title?: string;
  /** For example "Trailer 1" or "Front". */
  subtitle?: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface AxleLayout {
  index: number;
  /** Top edge of the axle's tiles, measured from the top of the map. */
  y: number;
  tires: { position: Position; x: number }[];
}

export interface UnitLayout<Unit = TireMapUnit> {
  unit: Unit;
  top: number;
  /** Front edge of the cab or the trailer body. */
  bodyTop: number;
  /** Height of the cab, or of the trailer body ahead of its first axle. */
  frontHeight: number;
  /** 0 for a trailer. */
  hoodHeight: number;
  bottom: number;
  axles: AxleLayout[];
}

export interface TireMapLayout<Unit = TireMapUnit> extends Size {
  tileSize: Size;
  units: UnitLayout<Unit>[];
}

interface Metrics extends Density {
  centerX: number;
  tileWidth: number;
}

function layOutAxle(axle: TireMapUnit["axles"][number], y: number, metrics: Metrics): AxleLayout {
  const { centerX, tileWidth } = metrics;
  const tiresPerSide = axle.dual ? 2 : 1;
  const offset = axle.dual ? DUAL_OFFSET : SINGLE_OFFSET;
  const stride = tileWidth + DUAL_GAP;
  const leftX = centerX - offset - tiresPerSide * stride + DUAL_GAP;
  const tires = listAxlePositions(axle).map((position, index) => {
    const sideX = index < tiresPerSide ? leftX : centerX + offset;
    return { position, x: sideX + (index % tiresPerSide) * stride };
  });
  return { index: axle.index, y, tires };
}

function layOutTractor<Unit extends TireMapUnit>(
  unit: Unit,
  top: number,
  metrics: Metrics,
): UnitLayout<Unit> {
  const { tileHeight, rowGap, cabHeight } = metrics;
  const hasDualFront = unit.axles[0]?.dual ?? false;
  const hasLabel = Boolean(unit.title ?? unit.subtitle);
  const hasLongTitle = (unit.title?.length ?? 0) > MAX_CORNER_TITLE_LENGTH;
  const bodyTop = hasLabel && (hasDualFront || hasLongTitle) ? top + LABEL_ROW_HEIGHT : top;
  // Dual front tires sit closer to the center than the cab's width, so the hood extends past them.
  const defaultHoodHeight = Math.round(cabHeight * 0.45);
  const hoodHeight = hasDualFront ? tileHeight + rowGap : defaultHoodHeight;
  const frontHeight = cabHeight + hoodHeight - defaultHoodHeight;
  const frontAxleY = hasDualFront
    ? bodyTop + DUAL_GAP
    : bodyTop + Math.round((cabHeight - tileHeight) / 3);
  const getRearAxleY = (index: number): number =>
    bodyTop + frontHeight + rowGap + (index - 1) * (tileHeight + rowGap);
  const axles = unit.axles.map((axle, index) =>
    layOutAxle(axle, index === 0 ? frontAxleY : getRearAxleY(index), metrics),
  );
  return { unit, top, bodyTop, frontHeight, hoodHeight, bottom: getRearAxleY(axles.length), axles };
}

function layOutTrailer<Unit extends TireMapUnit>(
  unit: Unit,
  top: number,
  metrics: Metrics,
): UnitLayout<Unit> {
  const { tileHeight, rowGap, trailerHeaderHeight: frontHeight } = metrics;
  const bodyTop = top + HITCH_HEIGHT;
  const getAxleY = (index: number): number => bodyTop + frontHeight + index * (tileHeight + rowGap);
  const axles = unit.axles.map((axle, index) => layOutAxle(axle, getAxleY(index), metrics));
  return { unit, top, bodyTop, frontHeight, hoodHeight: 0, bottom: getAxleY(axles.length), axles };
}

function layOutUnits<Unit extends TireMapUnit>(
  units: readonly Unit[],
  width: number,
  density: Density,
): TireMapLayout<Unit> {
  const centerX = width / 2;
  const dualPairWidth = centerX - SIDE_PADDING - DUAL_OFFSET - DUAL_GAP;
  const tileWidth = Math.min(MAX_TILE_WIDTH, Math.floor(dualPairWidth / 2));
  const unitLayouts: UnitLayout<Unit>[] = [];
  let top = TOP_PADDING;
  for (const unit of units) {
    const layOutUnit = unit.type === "tractor" ? layOutTractor : layOutTrailer;
    const unitLayout = layOutUnit(unit, top, { ...density, centerX, tileWidth });
    unitLayouts.push(unitLayout);
    top = unitLayout.bottom;
  }
  return {
    width,
    height: top + BOTTOM_PADDING,
    tileSize: { width: tileWidth, height: density.tileHeight },
    units: unitLayouts,
  };
}

/** Lays out `units` with the largest tiles that fit `availableSize`, or else the smallest tiles. */
export function computeTireMapLayout<Unit extends TireMapUnit>(
  units: readonly Unit[],
  availableSize: Size,
): TireMapLayout<Unit> {
  for (const density of DENSITIES) {
    const layout = layOutUnits(units, availableSize.width, density);
    if (layout.height <= availableSize.height) return layout;
  }
  return layOutUnits(units, availableSize.width, SMALLEST_DENSITY);
}

export interface TireAddress {
  unitId: string;
  position: Position;
}

/** Returns the scroll offset that centers `tire`, or null if `layout` does not contain it. */
export function getScrollOffset(
  layout: TireMapLayout,
  tire: TireAddress,
  viewportHeight: number,
): number | null {
  const axle = layout.units
    .find(({ unit }) => unit.id === tire.unitId)
    ?.axles.find(({ tires }) => tires.some(({ position }) => position === tire.position));
  if (!axle) return null;
  const centeredOffset = axle.y + (layout.tileSize.height - viewportHeight) / 2;
  return Math.max(0, Math.min(centeredOffset, layout.height - viewportHeight));
}
