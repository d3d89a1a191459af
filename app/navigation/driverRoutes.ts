import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { Position } from "@/domain/model";

export type DriverTabParams = {
  Home: undefined;
  Monitor: { vehicleId: string } | undefined;
  Alarms: undefined;
  Settings: undefined;
};

export type DriverStackParams = {
  Tabs: NavigatorScreenParams<DriverTabParams> | undefined;
  Permissions: undefined;
  PickTractor: undefined;
  PickTrailers: { tractorId: string };
  PreTrip: undefined;
  TireDetail: { vehicleId: string; position: Position };
  Rotation: { vehicleId: string; position: Position } | undefined;
};

export type DriverScreenProps<Name extends keyof DriverStackParams> = NativeStackScreenProps<
  DriverStackParams,
  Name
>;

export function useDriverNavigation(): NativeStackNavigationProp<DriverStackParams> {
  return useNavigation();
}
