import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { Position } from "@/domain/model";

export type AdminTabParams = {
  Vehicles: undefined;
  Coupled: undefined;
  Alarms: undefined;
  Settings: undefined;
};

export type AdminStackParams = {
  Tabs: NavigatorScreenParams<AdminTabParams> | undefined;
  VehicleEditor: { mode: "add" } | { mode: "edit" | "duplicate"; vehicleId: string };
  TireMap: { vehicleId: string };
  AssignSensor: { vehicleId: string; position: Position };
  VehicleHistory: { vehicleId: string };
  Import: undefined;
};

export type AdminScreenProps<Name extends keyof AdminStackParams> = NativeStackScreenProps<
  AdminStackParams,
  Name
>;

export function useAdminNavigation(): NativeStackNavigationProp<AdminStackParams> {
  return useNavigation();
}
