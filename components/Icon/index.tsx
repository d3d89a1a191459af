import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactNode } from "react";
import type { ColorName } from "@/constants/colors";
import type { VehicleType } from "@/domain/model";
import { useTheme } from "@/hooks/useTheme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  tractor: "truck-outline",
  trailer: "truck-trailer",
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 24, color = "text" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
