import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A secondary action that shares a row equally with its siblings. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { borderColor: colors.border }]}
    >
      <Icon name={icon} />
      <Text
        variant="label"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
