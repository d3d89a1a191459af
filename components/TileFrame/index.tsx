import { type PropsWithChildren, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import { Text } from "@/components/Text";
import { TileSizeContext } from "@/components/TireMap/TileSizeContext";
import type { ColorName } from "@/constants/colors";
import { PRESSED_OPACITY, RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

export interface TileAppearance {
  fill: ColorName;
  border: ColorName;
  borderWidth?: number;
  borderStyle?: "solid" | "dashed";
}

interface TileFrameProps extends PropsWithChildren {
  appearance: TileAppearance;
  accessibilityLabel: string;
  flag?: string;
  isFlagAdvisory?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** The touch target, border and flag of a tile in a tire map. */
export function TileFrame({
  appearance,
  accessibilityLabel,
  flag,
  isFlagAdvisory = false,
  isSelected = false,
  onPress,
  testID,
  children,
}: TileFrameProps): ReactNode {
  const { colors } = useTheme();
  const size = useContext(TileSizeContext);
  const { fill, border, borderWidth = 1, borderStyle = "solid" } = appearance;
  const appearanceStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderWidth,
    borderStyle,
  };
  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityState={{ selected: isSelected, disabled: !onPress }}
        disabled={!onPress}
        onPress={onPress}
        testID={testID}
      >
        {({ pressed }) => (
          <View
            testID="tile-surface"
            style={[styles.tile, size, appearanceStyle, pressed && styles.pressed]}
          >
            {children}
          </View>
        )}
      </Pressable>
      {flag ? (
        <View style={styles.flagRow}>
          <View
            style={[
              styles.flag,
              { backgroundColor: isFlagAdvisory ? colors.warnFill : colors.text },
            ]}
          >
            <Text
              weight="bold"
              color={isFlagAdvisory ? "onWarnFill" : "background"}
              accessible={false}
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.flagText}
            >
              {flag}
            </Text>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADII.card },
  pressed: { opacity: PRESSED_OPACITY },
  flagRow: {
    position: "absolute",
    top: -8,
    left: -12,
    right: -12,
    alignItems: "center",
    pointerEvents: "none",
  },
  flag: { paddingHorizontal: 5, borderRadius: RADII.pill },
  flagText: { fontSize: 10, lineHeight: 14 },
});
