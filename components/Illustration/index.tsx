import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { TruckIllustration } from "@/components/TruckIllustration";
import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/hooks/useTheme";
import {
  BellDrawing,
  BluetoothDrawing,
  CameraDrawing,
  ClockDrawing,
  CloudDrawing,
  type DrawingProps,
  MagnifierDrawing,
  PinDrawing,
  SpreadsheetDrawing,
  TireDrawing,
} from "./drawings";

interface StatusMark {
  path: string;
  fill: ColorName;
  stroke: ColorName;
}

const CHECK_MARK: StatusMark = { path: "M-7 0l5 5 9-10", fill: "okBorder", stroke: "thumb" };
const BLOCKED_MARK: StatusMark = {
  path: "M-5-5L5 5M5-5L-5 5",
  fill: "alarmFill",
  stroke: "onAlarmFill",
};
const WARNING_MARK: StatusMark = { path: "M0-7v8M0 7v0.1", fill: "warnFill", stroke: "onWarnFill" };
const PLUS_MARK: StatusMark = { path: "M0-7V7M-7 0H7", fill: "accent", stroke: "onAccent" };

interface Scene {
  Drawing: ComponentType<DrawingProps>;
  mark: StatusMark | null;
}

const SCENES = {
  noAlarms: { Drawing: BellDrawing, mark: CHECK_MARK },
  noResults: { Drawing: MagnifierDrawing, mark: null },
  noSensors: { Drawing: TireDrawing, mark: null },
  noHistory: { Drawing: ClockDrawing, mark: null },
  offline: { Drawing: CloudDrawing, mark: BLOCKED_MARK },
  error: { Drawing: CloudDrawing, mark: WARNING_MARK },
  bluetoothBlocked: { Drawing: BluetoothDrawing, mark: BLOCKED_MARK },
  locationBlocked: { Drawing: PinDrawing, mark: BLOCKED_MARK },
  cameraBlocked: { Drawing: CameraDrawing, mark: BLOCKED_MARK },
  fileImport: { Drawing: SpreadsheetDrawing, mark: PLUS_MARK },
  fileRefused: { Drawing: SpreadsheetDrawing, mark: BLOCKED_MARK },
  importFinished: { Drawing: SpreadsheetDrawing, mark: CHECK_MARK },
  importIncomplete: { Drawing: SpreadsheetDrawing, mark: WARNING_MARK },
} satisfies Record<string, Scene>;

export type IllustrationName = "truck" | keyof typeof SCENES;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  if (name === "truck") return <TruckIllustration trailerCount={0} hasPlaceholder />;
  const { Drawing, mark } = SCENES[name];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={180} height={128} viewBox="0 0 180 128">
        <Circle cx={90} cy={64} r={60} fill={colors.brandTint} />
        <G
          fill={colors.background}
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing colors={colors} />
          {mark && (
            <G transform="translate(124 94)">
              <Circle r={17} fill={colors[mark.fill]} stroke={colors.background} />
              <Path d={mark.path} fill="none" stroke={colors[mark.stroke]} strokeWidth={3.5} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
});
