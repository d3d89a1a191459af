import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Header } from "@/components/Header";
import { UnderlineTabs } from "@/components/UnderlineTabs";
import { SPACING } from "@/constants/spacing";
import type { Simulator } from "@/dev/simulator/Simulator";
import { LoginControls } from "./LoginControls";
import { OutputLogView } from "./OutputLogView";
import { PhoneControls } from "./PhoneControls";
import { SensorSetupControls } from "./SensorSetupControls";
import { TireControls } from "./TireControls";

interface SimulatorPanelProps {
  simulator: Simulator;
  onClose?: () => void;
}

function RoleControls({ simulator, onClose }: SimulatorPanelProps): ReactNode {
  const { userServices } = useStore(simulator.services.store);
  if (!userServices) {
    return <LoginControls session={simulator.services.session} onSignIn={onClose} />;
  }
  if (userServices.role === "admin") return <SensorSetupControls simulator={simulator} />;
  return <TireControls driver={userServices} sensors={simulator.sensors} />;
}

export function SimulatorPanel({ simulator, onClose }: SimulatorPanelProps): ReactNode {
  const [tab, setTab] = useState("role");
  const isSignedIn = useStore(simulator.services.store, (state) => state.userServices !== null);
  const tabs = [
    { value: "role", label: isSignedIn ? "Sensors" : "Test logins" },
    { value: "phone", label: "Phone" },
  ];
  return (
    <View role="region" aria-label="Simulator" style={styles.panel}>
      <Header title="Simulator" onClose={onClose} />
      <UnderlineTabs options={tabs} value={tab} onChange={setTab} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
        {tab === "phone" ? (
          <PhoneControls simulator={simulator} />
        ) : (
          <RoleControls simulator={simulator} onClose={onClose} />
        )}
      </ScrollView>
      <OutputLogView log={simulator.log} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { gap: SPACING.sm, padding: SPACING.lg },
});
