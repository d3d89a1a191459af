import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { AdminHomeScreen } from "@/app/screens/admin/home/AdminHomeScreen";
import type { IconName } from "@/components/Icon";
import { TabBar } from "@/components/TabBar";
import type { AdminTabParams } from "./adminRoutes";

const Tabs = createBottomTabNavigator<AdminTabParams>();

const TAB_ICONS: Record<keyof AdminTabParams, IconName> = {
  Vehicles: "truck-outline",
  Coupled: "link-variant",
  Alarms: "bell-outline",
  Settings: "cog-outline",
};

export function AdminTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="Vehicles" component={AdminHomeScreen} />
    </Tabs.Navigator>
  );
}
