import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { TRAILER_WIDTH } from "./Chassis";
import { LABEL_ROW_HEIGHT, SIDE_PADDING, type UnitLayout } from "./layout";

const MIN_TWO_LINE_HEIGHT = 56;
const MAX_FULL_SIZE_TITLE_LENGTH = 14;

function getFrameStyle({ unit, top, bodyTop, frontHeight }: UnitLayout): StyleProp<ViewStyle> {
  if (unit.type === "trailer") {
    return [
      styles.centered,
      styles.trailer,
      frontHeight < MIN_TWO_LINE_HEIGHT && styles.oneLine,
      { top: bodyTop, height: frontHeight - SPACING.xs },
    ];
  }
  if (bodyTop === top) return [styles.corner, { top }];
  return [styles.centered, styles.oneLine, { top, height: LABEL_ROW_HEIGHT - SPACING.sm }];
}

export function UnitLabel({ layout }: { layout: UnitLayout }): ReactNode {
  const { title, subtitle } = layout.unit;
  if (!title && !subtitle) return null;
  return (
    <View accessible style={getFrameStyle(layout)}>
      {title ? (
        <Text
          variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? "label" : "detail"}
          weight="bold"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="label" color="textSecondary" allowFontScaling={false}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", left: SIDE_PADDING },
  centered: {
    position: "absolute",
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  trailer: { width: TRAILER_WIDTH - SPACING.md },
  oneLine: { flexDirection: "row", gap: 6 },
  title: { flexShrink: 1 },
});
