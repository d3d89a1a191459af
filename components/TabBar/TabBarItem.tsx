import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

const MAX_BADGE_COUNT = 99;

interface TabBarItemProps {
  label: string;
  icon: IconName | undefined;
  badge: number | string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  badge,
  isSelected,
  onPress,
}: TabBarItemProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? "text" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-selected={isSelected}
      hasHaptics
      onPress={onPress}
      style={[styles.item, { borderColor: isSelected ? colors.text : colors.background }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text
        variant="label"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: colors.alarmFill }]}>
          <Text
            variant="label"
            weight="bold"
            color="onAlarmFill"
            align="center"
            allowFontScaling={false}
          >
            {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: 54,
    borderWidth: 1,
    borderRadius: 14,
  },
  badge: {
    position: "absolute",
    top: 2,
    left: "54%",
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
  },
});
