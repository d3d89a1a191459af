import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { PickTractorScreen } from "@/app/screens/driver/coupling/PickTractorScreen";
import { PickTrailersScreen } from "@/app/screens/driver/coupling/PickTrailersScreen";
import { PreTripScreen } from "@/app/screens/driver/preTrip/PreTripScreen";
import { RotationScreen } from "@/app/screens/driver/rotation/RotationScreen";
import { AlarmBannerLayout } from "@/app/screens/driver/status/AlarmBannerLayout";
import { TireDetailScreen } from "@/app/screens/driver/tireDetail/TireDetailScreen";
import { PermissionsScreen } from "@/app/screens/permissions/PermissionsScreen";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { PERMISSION_NAMES } from "@/services/ports/permissions";
import type { DriverScreenProps, DriverStackParams } from "./driverRoutes";
import { DriverTabs } from "./DriverTabs";

const Stack = createNativeStackNavigator<DriverStackParams>();

function PermissionsRoute({ navigation }: DriverScreenProps<"Permissions">): ReactNode {
  return <PermissionsScreen onClose={() => navigation.goBack()} />;
}

/** A coupled driver never meets the gate, because it would hide their tires and alarms. */
function useIsGateRequired(): boolean {
  const { coupling, permissions, prefs } = useDriverServices();
  const isCoupled = useStoreValue(coupling.store, (state) => state.current !== null);
  const isSkipped = useStoreValue(prefs.store, (state) => state.isBackgroundLocationSkipped);
  const requiredNames = PERMISSION_NAMES.filter(
    (name) => name !== "backgroundLocation" || !isSkipped,
  );
  const isPermissionMissing = useStoreValue(
    permissions.store,
    ({ report }) =>
      report !== null && requiredNames.some((name) => report.statuses[name] !== "granted"),
  );
  return isPermissionMissing && !isCoupled;
}

export function DriverNavigator(): ReactNode {
  if (useIsGateRequired()) return <PermissionsScreen />;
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
