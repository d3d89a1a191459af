import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";

const BAR_HEIGHTS = [7, 12, 18];
const STRONG_SIGNAL_DBM = -60;
const MEDIUM_SIGNAL_DBM = -78;

interface SignalBarsProps {
  rssi: number;
  color?: ColorName;
}

function getSignalLevel(rssi: number): { barCount: number; label: string } {
  if (rssi >= STRONG_SIGNAL_DBM) return { barCount: 3, label: "Strong signal" };
  if (rssi >= MEDIUM_SIGNAL_DBM) return { barCount: 2, label: "Medium signal" };
  return { barCount: 1, label: "Weak signal" };
}

export function SignalBars({ rssi, color = "brand" }: SignalBarsProps): ReactNode {
  const { colors } = useTheme();
  const { barCount, label } = getSignalLevel(rssi);
  return (
    <View role="img" aria-label={label} style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors[index < barCount ? color : "border"] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { width: 5, borderRadius: 1.5 },
});
