import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import type { Colors } from "@/constants/colors";

// Each drawing fits a 180 x 128 view box and inherits its stroke and fill from Illustration.

export interface DrawingProps {
  colors: Colors;
}

export function BellDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Circle cx={90} cy={92} r={9} fill={colors.accent} />
      <Path d="M90 25v7M59 89l8-13V56a23 23 0 0 1 46 0v20l8 13z" />
      <Path d="M77 58q0-11 9-15" fill="none" stroke={colors.accent} />
    </G>
  );
}

export function MagnifierDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Path d="M106 80l17 17" strokeWidth={9} />
      <Circle cx={84} cy={58} r={29} />
      <Path d="M75 49l18 18M93 49L75 67" stroke={colors.accent} strokeWidth={4} />
    </G>
  );
}

export function TireDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Path
        d="M45 47a48 48 0 0 0 0 34M135 47a48 48 0 0 1 0 34M24 40a70 70 0 0 0 0 48M156 40a70 70 0 0 1 0 48"
        fill="none"
        stroke={colors.accent}
        strokeDasharray="1 7"
      />
      <Circle
        cx={90}
        cy={64}
        r={32}
        strokeWidth={7}
        strokeDasharray="9 3.566"
        strokeLinecap="butt"
      />
      <Circle cx={90} cy={64} r={26} strokeWidth={10} />
      <Circle cx={90} cy={64} r={13} strokeWidth={4} strokeDasharray="0.1 13.51" />
      <Circle cx={90} cy={64} r={6} fill={colors.accent} stroke="none" />
    </G>
  );
}

export function CloudDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Path d="M65 88a19 19 0 0 1-1-38 27 27 0 0 1 52 4 17 17 0 0 1 0 34z" />
      <Path d="M75 53q4-10 14-11" fill="none" stroke={colors.accent} />
    </G>
  );
}

export function BluetoothDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Rect x={64} y={20} width={52} height={88} rx={11} />
      <Path d="M84 29h12" />
      <Path
        d="M78 56l22 20-11 10V46l11 10-22 20"
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
      />
    </G>
  );
}

export function PinDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Path d="M90 105Q61 73 61 54a29 29 0 0 1 58 0q0 19-29 51z" />
      <Circle cx={90} cy={54} r={11} fill={colors.accent} />
    </G>
  );
}

export function CameraDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Path d="M59 42h13l6-10h24l6 10h13q8 0 8 8v35q0 8-8 8H59q-8 0-8-8V50q0-8 8-8z" />
      <Circle cx={90} cy={66} r={14} fill={colors.accent} />
    </G>
  );
}

export function SpreadsheetDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Path d="M67 24h35l19 19v53q0 8-8 8H67q-8 0-8-8V32q0-8 8-8z" />
      <Path d="M102 24v19h19" fill="none" />
      <Path d="M71 56h38v36H71zM71 68h38M71 80h38M85 56v36" fill="none" stroke={colors.accent} />
    </G>
  );
}

export function ClockDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <G>
      <Circle cx={90} cy={64} r={36} />
      <Path d="M90 42v22l15 10" fill="none" stroke={colors.accent} strokeWidth={5} />
    </G>
  );
}
