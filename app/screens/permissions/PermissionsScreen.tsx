import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Header } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { usePrefs } from "@/hooks/usePrefs";
import { useServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { PERMISSION_NAMES } from "@/services/ports/permissions";
import { SignOutButton } from "@/app/screens/settings/SignOutButton";
import { IosBackgroundNotice } from "./IosBackgroundNotice";
import { PermissionList } from "./PermissionList";

interface PermissionsScreenProps {
  /** Absent when the screen is the gate, which the driver cannot close. */
  onClose?: () => void;
}

export function PermissionsScreen({ onClose }: PermissionsScreenProps): ReactNode {
  const { permissions, prefs } = useServices();
  const { isBackgroundLocationSkipped } = usePrefs();
  const lacksBackgroundLocation = useStoreValue(
    permissions.store,
    ({ report }) => report !== null && report.statuses.backgroundLocation !== "granted",
  );
  const isGate = !onClose;

  const footer = (
    <>
      <Button
        label="Open system settings"
        variant="outlined"
        onPress={() => permissions.openSettings("app")}
      />
      {isGate && lacksBackgroundLocation && !isBackgroundLocationSkipped && (
        <Button
          label="Skip background location"
          variant="text"
          onPress={() => prefs.updatePrefs({ isBackgroundLocationSkipped: true })}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <Header title="Set up alerts" onClose={onClose} right={isGate && <SignOutButton />} />
      }
      footer={footer}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Let Haulgauge hear your tires
        </Text>
        <Text color="textSecondary">
          Your phone needs these to read the sensors and warn you. Your location never leaves this
          phone.
        </Text>
      </View>
      <PermissionList names={PERMISSION_NAMES} />
      {lacksBackgroundLocation && isBackgroundLocationSkipped && (
        <Notice
          variant="warn"
          message="Without background location, you get warnings only while Haulgauge is open."
        />
      )}
      <IosBackgroundNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
