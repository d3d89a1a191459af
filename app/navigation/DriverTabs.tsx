import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { DriverAlarmsScreen } from "@/app/screens/driver/alarms/DriverAlarmsScreen";
import { DriverHomeScreen } from "@/app/screens/driver/home/DriverHomeScreen";
import { LiveMonitorScreen } from "@/app/screens/driver/monitor/LiveMonitorScreen";
import { DriverAlarmBanner } from "@/app/screens/driver/status/DriverAlarmBanner";
import { SettingsScreen } from "@/app/screens/settings/SettingsScreen";
import type { IconName } from "@/components/Icon";
import { TabBar } from "@/components/TabBar";
import { useIsCoupled } from "@/hooks/useDriverState";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { DriverTabParams } from "./driverRoutes";

const Tabs = createBottomTabNavigator<DriverTabParams>();

const TAB_ICONS: Record<keyof DriverTabParams, IconName> = {
  Home: "home-outline",
  Monitor: "gauge",
  Alarms: "bell-outline",
  Settings: "cog-outline",
};

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <DriverAlarmBanner />
      <TabBar {...props} icons={TAB_ICONS} />
    </>
  );
}

/** The tabs stay mounted below every driver screen, so this covers all of them. */
function KeepAwake(): null {
  useKeepAwake("monitoring", { suppressDeactivateWarnings: true });
  return null;
}

export function DriverTabs(): ReactNode {
  const { monitoring } = useDriverServices();
  const alarmCount = useStoreValue(monitoring.alarms.store, (state) => state.alarms.length);
  const isCoupled = useIsCoupled();
  return (
    <>
      {isCoupled && <KeepAwake />}
      <Tabs.Navigator
        initialRouteName={isCoupled ? "Monitor" : "Home"}
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        <Tabs.Screen name="Home" component={DriverHomeScreen} />
        <Tabs.Screen name="Monitor" component={LiveMonitorScreen} />
        <Tabs.Screen
          name="Alarms"
          component={DriverAlarmsScreen}
          options={{ tabBarBadge: alarmCount || undefined }}
        />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}
