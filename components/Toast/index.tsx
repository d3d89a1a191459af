import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager, { Toast } from "toastify-react-native";
import { Icon } from "@/components/Icon";
import { NOTICE_VARIANTS } from "@/components/Notice/noticeVariants";
import { Text } from "@/components/Text";
import { RADII, SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

type ToastVariant = "success" | "info" | "error";

const DURATIONS_MS: Record<ToastVariant, number> = { success: 3000, info: 4000, error: 6000 };

/** The library defines these prop names. */
interface ToastViewProps {
  type: ToastVariant;
  text1: string;
}

/** Shows brief feedback for an action. It disappears by itself, so never use it for an alarm. */
export function showToast(message: string, variant: ToastVariant = "success"): void {
  Toast.show({ type: variant, text1: message, visibilityTime: DURATIONS_MS[variant] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastView({ type, text1 }: ToastViewProps): ReactNode {
  const { colors } = useTheme();
  const isError = type === "error";
  const color = isError ? "onAlarmFill" : "background";
  return (
    <View style={[styles.toast, { backgroundColor: isError ? colors.alarmFill : colors.text }]}>
      <Icon name={NOTICE_VARIANTS[type].defaultIcon} size={20} color={color} />
      <Text variant="detail" weight="semibold" color={color} style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

function renderToast({ type, text1 }: ToastViewProps): ReactNode {
  return <ToastView type={type} text1={text1} />;
}

const TOAST_RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <ToastManager
        config={TOAST_RENDERERS}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + SPACING.xs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  message: { flex: 1 },
});
