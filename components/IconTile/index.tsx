import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { type Tone, TONE_COLORS } from "@/constants/colors";
import { RADII } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "brand" }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: RADII.button,
    alignItems: "center",
    justifyContent: "center",
  },
});
