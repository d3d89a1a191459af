import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/spacing";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { computeTireMapLayout, type TireMapUnit } from "./layout";
import { type RenderTire, TireMapCanvas } from "./TireMapCanvas";

interface TireMapProps<Unit> {
  /** From front to rear. */
  units: readonly Unit[];
  renderTire: RenderTire<Unit>;
  /** Selects smaller tiles if the map would be taller than this. */
  availableHeight?: number;
}

/** A map among the content of a padded Screen. It extends over the screen's side padding. */
export function TireMap<Unit extends TireMapUnit>({
  units,
  renderTire,
  availableHeight = Infinity,
}: TireMapProps<Unit>): ReactNode {
  const { width, onLayout } = useMeasuredSize();
  const layout = computeTireMapLayout(units, { width, height: availableHeight });
  return (
    <View onLayout={onLayout} style={styles.map}>
      <TireMapCanvas layout={layout} renderTire={renderTire} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: -SPACING.lg },
});
