import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, useContext } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { SPACING } from "@/constants/spacing";
import { useTheme } from "@/hooks/useTheme";

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list. */
  isScrollable?: boolean;
  /** Adds the screen padding and a gap between children. */
  isPadded?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  scrollRef,
  contentStyle,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useContext(SafeAreaInsetsContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insetStyle = { paddingTop: insets?.top, paddingBottom: isAboveTabBar ? 0 : insets?.bottom };
  const bodyStyle = [isPadded && styles.padded, contentStyle];
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, insetStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, bodyStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, bodyStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
