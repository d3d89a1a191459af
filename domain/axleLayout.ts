import type { Axle } from "./model";

// A layout lists the axles from front to rear as S (single) or D (dual), such as "S-D-D".

/** Creates the axles of a valid `layout`, without limits of their own. */
export function createAxles(layout: string): Axle[] {
  return layout
    .split("-")
    .map((letter, offset) => ({ index: offset + 1, dual: letter === "D", limits: null }));
}

export function formatAxleLayout(axles: readonly Axle[]): string {
  return axles.map((axle) => (axle.dual ? "D" : "S")).join("-");
}
