import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/spacing";
import { ThemeProvider } from "@/context/ThemeContext";
import { useAppFonts } from "@/hooks/useAppFonts";
import { useTheme } from "@/hooks/useTheme";
import { LockScreen } from "./LockScreen";
import { SimulatorPanel } from "./panel/SimulatorPanel";
import type { Simulator } from "./Simulator";

const WIDE_LAYOUT_MIN_WIDTH = 860;
const BEZEL_WIDTH = 8;

type SimulatorLayoutProps = PropsWithChildren<{ simulator: Simulator }>;

function ThemedLayout({ simulator, children }: SimulatorLayoutProps): ReactNode {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const panelStyle = isWide ? styles.sidePanel : [StyleSheet.absoluteFill, styles.fullPanel];
  return (
    <View style={[styles.page, isWide && styles.widePage, { backgroundColor: colors.divider }]}>
      <View style={isWide ? styles.phoneFrame : styles.page}>
        {children}
        <LockScreen phone={simulator.phone} />
      </View>
      {isWide || isPanelOpen ? (
        <View style={[panelStyle, { backgroundColor: colors.background }]}>
          <SimulatorPanel
            simulator={simulator}
            onClose={isWide ? undefined : () => setIsPanelOpen(false)}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Open simulator"
          onPress={() => setIsPanelOpen(true)}
          style={[styles.handle, { backgroundColor: colors.accent }]}
        />
      )}
    </View>
  );
}

/** Puts the panel beside a phone-sized frame in a wide window, and behind a handle in a narrow one. */
export function SimulatorLayout(props: SimulatorLayoutProps): ReactNode {
  if (!useAppFonts()) return null;
  return (
    <ThemeProvider>
      <ThemedLayout {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.sm,
  },
  phoneFrame: {
    width: 390 + 2 * BEZEL_WIDTH,
    height: 844 + 2 * BEZEL_WIDTH,
    maxHeight: "100%",
    overflow: "hidden",
    borderWidth: BEZEL_WIDTH,
    borderRadius: 32,
    borderColor: "#000000",
  },
  sidePanel: {
    flex: 1,
    maxWidth: 460,
    height: 844 + 2 * BEZEL_WIDTH,
    maxHeight: "100%",
    overflow: "hidden",
    borderRadius: 20,
  },
  fullPanel: { paddingTop: 48 },
  // Narrower than the screen padding, so it covers no control.
  handle: {
    position: "absolute",
    top: "40%",
    left: 0,
    width: 9,
    height: 72,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
});
