import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { PickTractorScreen } from "@/app/screens/driver/coupling/PickTractorScreen";
import { PickTrailersScreen } from "@/app/screens/driver/coupling/PickTrailersScreen";
import { PreTripScreen } from "@/app/screens/driver/preTrip/PreTripScreen";
import { RotationScreen } from "@/app/screens/driver/rotation/RotationScreen";
import { AlarmBannerLayout } from "@/app/screens/driver/status/AlarmBannerLayout";
import { TireDetailScreen } from "@/app/screens/driver/tireDetail/TireDetailScreen";
import { PermissionsScreen } from "@/app/screens/permissions/PermissionsScreen";
import type { DriverScreenProps, DriverStackParams } from "./driverRoutes";
import { DriverTabs } from "./DriverTabs";
import { useIsGateShown } from "./useIsGateShown";

const Stack = createNativeStackNavigator<DriverStackParams>();

function PermissionsRoute({ navigation }: DriverScreenProps<"Permissions">): ReactNode {
  return <PermissionsScreen onClose={() => navigation.goBack()} />;
}

export function DriverNavigator(): ReactNode {
  if (useIsGateShown()) return <PermissionsScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={DriverTabs} />
      <Stack.Group
        screenLayout={({ children }) => <AlarmBannerLayout>{children}</AlarmBannerLayout>}
      >
        <Stack.Screen name="PickTractor" component={PickTractorScreen} />
        <Stack.Screen name="PickTrailers" component={PickTrailersScreen} />
        <Stack.Screen name="PreTrip" component={PreTripScreen} />
        <Stack.Screen name="TireDetail" component={TireDetailScreen} />
        <Stack.Screen name="Rotation" component={RotationScreen} />
        <Stack.Screen name="Permissions" component={PermissionsRoute} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
