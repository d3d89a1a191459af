import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { ListCell } from "@/components/ListCell";
import { Text } from "@/components/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

const STEP = 0.05;

interface SliderRowProps {
  label: string;
  /** From 0 to 1, shown as a percentage. */
  value: number;
  /** Called for each step, because a screen reader adjusts the value without a drag. */
  onChange: (value: number) => void;
}

export function SliderRow({ label, value, onChange }: SliderRowProps): ReactNode {
  const { colors } = useTheme();
  // Changing the native slider's `value` during a drag makes its thumb jump.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  return (
    <ListCell style={styles.cell}>
      <Text weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        value={dragStartValue ?? value}
        minimumValue={0}
        maximumValue={1}
        step={STEP}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.chassis}
        thumbTintColor={colors.text}
        onSlidingStart={() => setDragStartValue(value)}
        onSlidingComplete={() => setDragStartValue(null)}
        onValueChange={(nextValue) => onChange(Math.round(nextValue * 100) / 100)}
        style={styles.slider}
      />
      <Text
        variant="detail"
        color="textSecondary"
        align="right"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.percentage}
      >
        {Math.round(value * 100)}%
      </Text>
    </ListCell>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACING.xs },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  percentage: { minWidth: 42 },
});
