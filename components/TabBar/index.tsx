import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/components/Icon";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";
import { TabBarItem } from "./TabBarItem";

interface TabBarProps extends BottomTabBarProps {
  /** Icons by route name, which is also the tab's label. */
  icons: Record<string, IconName>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectRoute(route: { key: string; name: string }, isSelected: boolean): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            label={route.name}
            icon={icons[route.name]}
            badge={options?.tabBarBadge}
            isSelected={isSelected}
            onPress={() => selectRoute(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingTop: 6,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
  },
});
