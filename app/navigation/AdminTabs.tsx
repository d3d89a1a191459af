import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { AdminAlarmsScreen } from "@/app/screens/admin/alarms/AdminAlarmsScreen";
import { CoupledScreen } from "@/app/screens/admin/coupled/CoupledScreen";
import { AdminHomeScreen } from "@/app/screens/admin/home/AdminHomeScreen";
import { useOpenAlarmCounts } from "@/app/screens/admin/shared/useOpenAlarmCounts";
import { SettingsScreen } from "@/app/screens/settings/SettingsScreen";
import type { IconName } from "@/components/Icon";
import { TabBar } from "@/components/TabBar";
import { formatLimitedNumber } from "@/services/oversight/limitedCount";
import type { AdminTabParams } from "./adminRoutes";

const Tabs = createBottomTabNavigator<AdminTabParams>();

const TAB_ICONS: Record<keyof AdminTabParams, IconName> = {
  Vehicles: "truck-outline",
  Coupled: "link-variant",
  Alarms: "bell-outline",
  Settings: "cog-outline",
};

export function AdminTabs(): ReactNode {
  const alarmTotal = useOpenAlarmCounts()?.total;
  const alarmBadge = alarmTotal?.count ? formatLimitedNumber(alarmTotal) : undefined;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="Vehicles" component={AdminHomeScreen} />
      <Tabs.Screen name="Coupled" component={CoupledScreen} />
      <Tabs.Screen
        name="Alarms"
        component={AdminAlarmsScreen}
        options={{ tabBarBadge: alarmBadge }}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
