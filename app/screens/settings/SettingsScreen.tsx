import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IosBackgroundNotice } from "@/app/screens/permissions/IosBackgroundNotice";
import { Header } from "@/components/Header";
import { ListCell } from "@/components/ListCell";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/spacing";
import { useUserServices } from "@/hooks/useServices";
import { AlertSettings } from "./AlertSettings";
import { DongleSettings } from "./DongleSettings";
import { SignOutButton } from "./SignOutButton";
import { UnitSettings } from "./UnitSettings";

export function SettingsScreen(): ReactNode {
  const { role, user } = useUserServices();
  return (
    <Screen header={<Header title="Settings" />}>
      <UnitSettings />
      {role === "driver" && (
        <>
          <AlertSettings />
          <IosBackgroundNotice />
          <DongleSettings />
        </>
      )}
      <ListSection label="Account">
        <ListRow icon="account-outline" title={user.displayName} subtitle={user.email} />
        <ListCell style={styles.signOutCell}>
          <SignOutButton />
        </ListCell>
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOutCell: { flexDirection: "column", alignItems: "stretch", paddingVertical: SPACING.xs },
});
