import type { Vehicle } from "./model";
import { listPositions } from "./positions";
import { formatCount } from "./text";

/** Joins the non-empty `parts` of a row's subtitle: "2022 Freightliner · 10 tires". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Formats `vehicle` as "2022 Freightliner", or as an empty string if both fields are null. */
export function formatYearAndMake({ year, make }: Pick<Vehicle, "year" | "make">): string {
  return [year, make].filter(Boolean).join(" ");
}

export function formatTireCount({ axles }: Pick<Vehicle, "axles">): string {
  return formatCount(listPositions(axles).length, "tire");
}
