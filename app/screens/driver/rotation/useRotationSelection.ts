import { useState } from "react";
import { showToast } from "@/components/Toast";
import type { Position, SensorMap } from "@/domain/model";

interface RotationSelection {
  /** The source position, then the destination. */
  selection: Position[];
  /** Selecting a position again deselects it and any later one. */
  selectPosition: (position: Position) => void;
  clearSelection: () => void;
}

export function useRotationSelection(
  sensors: SensorMap,
  initialPosition?: Position,
): RotationSelection {
  const [tappedPositions, setTappedPositions] = useState(initialPosition ? [initialPosition] : []);
  // A selection counts only while its first position holds a sensor.
  const selection = sensors[tappedPositions[0] ?? ""] ? tappedPositions : [];
  const [fromPosition] = selection;

  function selectPosition(position: Position): void {
    if (selection.includes(position))
      setTappedPositions(selection.slice(0, selection.indexOf(position)));
    else if (fromPosition) setTappedPositions([fromPosition, position]);
    else if (sensors[position]) setTappedPositions([position]);
    else showToast("Start with a tire that has a sensor.", "info");
  }

  return { selection, selectPosition, clearSelection: () => setTappedPositions([]) };
}
