import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

/** Draws one border around a fixed set of rows. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { borderColor: colors.border }]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: RADII.card, overflow: "hidden" },
  // Each row draws a divider above itself; the offset clips that of the first row.
  rows: { marginTop: -1 },
});
