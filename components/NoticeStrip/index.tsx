import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { NOTICE_VARIANTS, type NoticeVariant } from "@/components/Notice/noticeVariants";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface NoticeStripProps {
  message: string;
  variant?: NoticeVariant;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** The edge-to-edge, one-line form of Notice. A longer `message` wraps. */
export function NoticeStrip({
  message,
  variant = "info",
  icon,
  action,
  onDismiss,
}: NoticeStripProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text, defaultIcon } = NOTICE_VARIANTS[variant];
  return (
    <View
      style={[styles.strip, { backgroundColor: colors[fill] }, onDismiss && styles.dismissible]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={text} />
      <Text
        role="alert"
        variant="detail"
        weight="medium"
        color={text}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text
            variant="detail"
            weight="bold"
            color={text}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="close" accessibilityLabel="Dismiss" color={text} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  dismissible: { paddingRight: SPACING.xs },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});
