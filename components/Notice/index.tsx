import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";
import { NOTICE_VARIANTS, type NoticeVariant } from "./noticeVariants";

interface NoticeProps {
  message: string;
  title?: string;
  variant?: NoticeVariant;
  icon?: IconName;
  actions?: readonly Pick<ButtonProps, "label" | "onPress" | "isBusy">[];
  onDismiss?: () => void;
}

export function Notice({
  message,
  title,
  variant = "info",
  icon,
  actions = [],
  onDismiss,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text, defaultIcon } = NOTICE_VARIANTS[variant];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View style={styles.content}>
        <Icon name={icon ?? defaultIcon} size={20} color={text} />
        <View style={styles.body}>
          <View accessible role="alert" aria-live="polite">
            {title ? (
              <Text variant="detail" weight="bold" color={text}>
                {title}
              </Text>
            ) : null}
            <Text variant="detail" weight={title ? "regular" : "semibold"} color={text}>
              {message}
            </Text>
          </View>
          {actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button
                  key={action.label}
                  variant="neutral"
                  size="compact"
                  style={{ backgroundColor: colors.background }}
                  {...action}
                />
              ))}
            </View>
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton icon="close" accessibilityLabel="Dismiss" color={text} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", borderRadius: RADII.button },
  content: { flex: 1, flexDirection: "row", gap: SPACING.sm, padding: 14 },
  body: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingVertical: SPACING.xs },
});
