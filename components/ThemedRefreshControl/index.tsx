import type { ReactNode } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "@/hooks/useTheme";

/** Forwards all `props`, because Android passes the scroll view to it as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
