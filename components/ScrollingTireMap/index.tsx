import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import {
  computeTireMapLayout,
  getScrollOffset,
  type TireAddress,
  type TireMapUnit,
} from "@/components/TireMap/layout";
import { type RenderTire, TireMapCanvas } from "@/components/TireMap/TireMapCanvas";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";

interface ScrollingTireMapProps<Unit> {
  units: readonly Unit[];
  renderTire: RenderTire<Unit>;
  /** Scrolled into view when it or the map's size changes. */
  focusedTire?: TireAddress | null;
}

/** Fills the remaining height of a screen, and scrolls only if the smallest tiles do not fit. */
export function ScrollingTireMap<Unit extends TireMapUnit>({
  units,
  renderTire,
  focusedTire,
}: ScrollingTireMapProps<Unit>): ReactNode {
  const { width, height, onLayout } = useMeasuredSize();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const layout = computeTireMapLayout(units, { width, height });
  const scrollOffset = focusedTire ? getScrollOffset(layout, focusedTire, height) : null;

  useEffect(() => {
    if (scrollOffset === null) return;
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, focusedTire?.unitId, focusedTire?.position, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="tire-map"
      onLayout={onLayout}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <TireMapCanvas layout={layout} renderTire={renderTire} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center" },
});
