import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { EmptyState } from "@/components/EmptyState";
import { SPACING } from "@/constants/spacing";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { LastUsedSection } from "./LastUsedSection";

export function UncoupledHome(): ReactNode {
  const navigation = useDriverNavigation();
  const lastUsed = useStoreValue(useDriverServices().coupling.store, (state) => state.lastUsed);
  return (
    <View style={styles.container}>
      <EmptyState
        illustration="truck"
        title="Nothing coupled yet"
        message="Pick your tractor and trailers to see live tire pressure and hear alerts."
        action={{
          label: "Couple a vehicle",
          icon: "link-variant",
          onPress: () => navigation.navigate("PickTractor"),
        }}
        style={styles.emptyState}
      />
      {lastUsed && <LastUsedSection lastUsed={lastUsed} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
  emptyState: { flexGrow: 0 },
});
