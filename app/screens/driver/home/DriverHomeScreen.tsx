import type { ReactNode } from "react";
import { ConnectionBadge } from "@/app/screens/driver/status/ConnectionBadge";
import { DriverNotices } from "@/app/screens/driver/status/DriverNotices";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { CoupledHome } from "./CoupledHome";
import { UncoupledHome } from "./UncoupledHome";

export function DriverHomeScreen(): ReactNode {
  const current = useStoreValue(useDriverServices().coupling.store, (state) => state.current);
  const header = (
    <>
      <Header title="Home" left={<ConnectionBadge />} />
      <DriverNotices />
    </>
  );
  return (
    <Screen header={header}>
      {current ? <CoupledHome current={current} /> : <UncoupledHome />}
    </Screen>
  );
}
