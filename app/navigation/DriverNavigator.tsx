import type { ReactNode } from "react";
import { Text } from "@/components/Text";

export function DriverNavigator(): ReactNode {
  return <Text>Driver</Text>;
}
