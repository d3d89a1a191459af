import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

// Screen readers announce the library's own background and handle as adjustable controls.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: "none",
  },
  handle: { alignItems: "center", paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  indicator: { width: 36, height: 4, borderRadius: RADII.pill },
});
