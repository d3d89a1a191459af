import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { AssignSensorScreen } from "@/app/screens/admin/assignSensor/AssignSensorScreen";
import { VehicleEditorScreen } from "@/app/screens/admin/editor/VehicleEditorScreen";
import { TireMapScreen } from "@/app/screens/admin/tireMap/TireMapScreen";
import { VehicleHistoryScreen } from "@/app/screens/admin/history/VehicleHistoryScreen";
import { ImportScreen } from "@/app/screens/admin/import/ImportScreen";
import type { AdminStackParams } from "./adminRoutes";
import { AdminTabs } from "./AdminTabs";

const Stack = createNativeStackNavigator<AdminStackParams>();

export function AdminNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
      <Stack.Screen name="TireMap" component={TireMapScreen} />
      <Stack.Screen name="AssignSensor" component={AssignSensorScreen} />
      <Stack.Screen name="VehicleHistory" component={VehicleHistoryScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
