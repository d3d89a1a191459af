import { type ReactNode, useState } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { ScanBlockedCard } from "@/app/screens/permissions/ScanBlockedCard";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useIsCoupled } from "@/hooks/useDriverState";
import { useScanBlocker } from "@/hooks/useScanBlocker";
import { AlertChecks } from "./AlertChecks";
import { CheckResults } from "./CheckResults";
import { TestAlertButton } from "./TestAlertButton";
import { type TestAlertResult, useAlertFindings } from "./useAlertFindings";

export function PreTripScreen(): ReactNode {
  const navigation = useDriverNavigation();
  const isCoupled = useIsCoupled();
  const blocker = useScanBlocker();
  const [testResult, setTestResult] = useState<TestAlertResult>("untested");
  const alertFindings = useAlertFindings(testResult);
  const header = <Header title="Pre-trip check" onBack={() => navigation.goBack()} />;

  if (!isCoupled) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="truck"
          title="Nothing to check"
          message="The check covers the units you have coupled."
          action={{ label: "Couple a vehicle", onPress: () => navigation.replace("PickTractor") }}
        />
      </Screen>
    );
  }
  const footer =
    testResult === "heard" ? (
      <Button
        label="Open Live Monitor"
        icon="gauge"
        onPress={() => navigation.popTo("Tabs", { screen: "Monitor" })}
      />
    ) : (
      <TestAlertButton onResult={setTestResult} />
    );
  return (
    <Screen header={header} footer={footer}>
      {blocker ? (
        <ScanBlockedCard blocker={blocker} />
      ) : (
        <CheckResults alertFindings={alertFindings} />
      )}
      <AlertChecks testResult={testResult} />
    </Screen>
  );
}
