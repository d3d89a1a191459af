import type { ReactNode } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { StepLabel } from "./StepLabel";
import { UnitPicker } from "./UnitPicker";

export function PickTractorScreen(): ReactNode {
  const navigation = useDriverNavigation();
  const header = (
    <Header
      title="Pick a tractor"
      onBack={() => navigation.goBack()}
      right={<StepLabel step={1} />}
    />
  );
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <UnitPicker
        type="tractor"
        onSelect={(tractorId) => navigation.navigate("PickTrailers", { tractorId })}
      />
    </Screen>
  );
}
