import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { AdminStackParams } from "./adminRoutes";
import { AdminTabs } from "./AdminTabs";

const Stack = createNativeStackNavigator<AdminStackParams>();

export function AdminNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
    </Stack.Navigator>
  );
}
