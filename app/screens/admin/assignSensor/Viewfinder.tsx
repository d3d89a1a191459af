import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { DARK_COLORS } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/spacing";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useDependencies } from "@/hooks/useServices";
import type { QrCameraProps } from "@/services/ports/camera";

const FRAME_TO_WINDOW_HEIGHT_RATIOS = { regular: 0.38, compact: 0.22 };
const CORNERS_PATH =
  "M2 26V12Q2 2 12 2h14M74 2h14q10 0 10 10v14M98 74v14q0 10-10 10H74M26 98H12Q2 98 2 88V74";

interface ViewfinderProps extends Omit<QrCameraProps, "isTorchOn"> {
  caption: string;
  size: keyof typeof FRAME_TO_WINDOW_HEIGHT_RATIOS;
  isCameraAllowed: boolean;
}

/** The controls overlay a camera image, so they use the dark colors in both themes. */
export function Viewfinder({
  caption,
  size,
  isCameraAllowed,
  ...handlers
}: ViewfinderProps): ReactNode {
  const { QrCamera } = useDependencies();
  const height = useWindowDimensions().height * FRAME_TO_WINDOW_HEIGHT_RATIOS[size];
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={[styles.frame, { height }]}>
      {isCameraAllowed && <QrCamera isTorchOn={isTorchOn} {...handlers} />}
      <View aria-hidden style={styles.target}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={DARK_COLORS.brand}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        variant="label"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
      <Touchable
        role="switch"
        aria-label="Flashlight"
        aria-checked={isTorchOn}
        hasHaptics
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      >
        <MaterialCommunityIcons
          aria-hidden
          name={isTorchOn ? "flashlight" : "flashlight-off"}
          size={22}
          color={isTorchOn ? DARK_COLORS.onAccent : DARK_COLORS.text}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: "hidden", backgroundColor: DARK_COLORS.divider },
  target: { flex: 1, marginVertical: SPACING.lg, marginHorizontal: MIN_TOUCH_SIZE + SPACING.xxl },
  caption: { padding: 10, color: DARK_COLORS.text, backgroundColor: DARK_COLORS.surface },
  torch: {
    position: "absolute",
    top: SPACING.md,
    right: SPACING.md,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: DARK_COLORS.border,
  },
  torchOn: { backgroundColor: DARK_COLORS.brand },
});
