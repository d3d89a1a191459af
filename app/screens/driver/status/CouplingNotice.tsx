import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { NoticeStrip } from "@/components/NoticeStrip";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { SPACING } from "@/constants/spacing";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

const REJECTION_TEXTS = {
  conflict: `${ERROR_MESSAGES.couplingConflict}.`,
  released: "These units were released by an admin or from another phone.",
  refused: "These units could not be coupled to you.",
};

function RejectionNotice({ reason }: { reason: keyof typeof REJECTION_TEXTS }): ReactNode {
  const { coupling } = useDriverServices();
  const navigation = useDriverNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.rejection}>
      <Notice
        variant="error"
        message={`${REJECTION_TEXTS[reason]} Alerts stay on until you choose.`}
        actions={[
          { label: "Pick again", onPress: () => navigation.navigate("PickTractor") },
          { label: "Stop", onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        variant="destructive"
        title="Stop monitoring?"
        message="You will get no more tire alerts for these units."
        confirmLabel="Stop monitoring"
        onConfirm={() => coupling.uncoupleUnits()}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

export function CouplingNotice(): ReactNode {
  const current = useStoreValue(useDriverServices().coupling.store, (state) => state.current);
  if (current?.rejectionReason) return <RejectionNotice reason={current.rejectionReason} />;
  if (current?.status !== "pending") return null;
  return <NoticeStrip icon="cloud-sync-outline" message="Coupling pending. Alerts are on." />;
}

const styles = StyleSheet.create({
  rejection: { padding: SPACING.sm },
});
