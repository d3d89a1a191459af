import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface HeaderProps {
  title: string;
  onBack?: () => void;
  onClose?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, onBack, onClose, left, right }: HeaderProps): ReactNode {
  const { colors } = useTheme();
  const [leftWidth, setLeftWidth] = useState(onBack || onClose ? MIN_TOUCH_SIZE : 0);
  const [rightWidth, setRightWidth] = useState(0);
  // A margin beside the narrower slot keeps the title centered on the screen.
  const centeringStyle = {
    marginLeft: Math.max(0, rightWidth - leftWidth),
    marginRight: Math.max(0, leftWidth - rightWidth),
  };
  return (
    <View style={[styles.header, { borderColor: colors.divider }]}>
      <View style={styles.slot} onLayout={(event) => setLeftWidth(event.nativeEvent.layout.width)}>
        {onBack && <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />}
        {left}
      </View>
      <Text
        role="heading"
        variant="header"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.title, centeringStyle]}
      >
        {title}
      </Text>
      <View style={styles.slot} onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
  },
  slot: { flexDirection: "row", alignItems: "center", minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
