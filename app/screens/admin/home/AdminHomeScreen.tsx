import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { useAdminNavigation } from "@/app/navigation/adminRoutes";
import { Button } from "@/components/Button";
import { Header } from "@/components/Header";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { useFleet } from "@/hooks/useFleet";

export function AdminHomeScreen(): ReactNode {
  const navigation = useAdminNavigation();
  const { units } = useFleet();
  return (
    <Screen header={<Header title="Vehicles" />} isScrollable={false}>
      <FlatList
        data={units}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderItem={({ item: { vehicle } }) => (
          <ListRow
            title={vehicle.unitNumber}
            onPress={() => navigation.navigate("TireMap", { vehicleId: vehicle.id })}
          />
        )}
      />
      <Button
        label="Add vehicle"
        onPress={() => navigation.navigate("VehicleEditor", { mode: "add" })}
      />
    </Screen>
  );
}
