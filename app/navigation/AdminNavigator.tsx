import type { ReactNode } from "react";
import { Text } from "@/components/Text";

export function AdminNavigator(): ReactNode {
  return <Text>Admin</Text>;
}
