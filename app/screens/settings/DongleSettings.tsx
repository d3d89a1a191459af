import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ListCell } from "@/components/ListCell";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useDriverServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";
import { DongleScanSheet } from "./DongleScanSheet";
import { DongleStatusRow } from "./DongleStatusRow";

export function DongleSettings(): ReactNode {
  const { dongle } = useDriverServices();
  const status = useStoreValue(dongle.store, (state) => state.status);
  const [openSheet, setOpenSheet] = useState<"scan" | "forget" | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function forgetDongle(): void {
    dongle.forgetDongle();
    closeSheet();
  }

  return (
    <ListSection label="Voice dongle">
      {status === "unpaired" ? (
        <ListRow
          icon="usb-flash-drive-outline"
          title="Pair a dongle"
          subtitle="Sounds alerts from a USB port"
          hasChevron
          onPress={() => setOpenSheet("scan")}
        />
      ) : (
        <>
          <DongleStatusRow icon="usb-flash-drive-outline" />
          <ListCell>
            <Button
              label="Test tone"
              variant="outlined"
              size="compact"
              isDisabled={status !== "connected"}
              onPress={() => dongle.playTestTone()}
              style={styles.button}
            />
            <Button
              label="Forget"
              variant="neutral"
              size="compact"
              onPress={() => setOpenSheet("forget")}
              style={styles.button}
            />
          </ListCell>
        </>
      )}
      <DongleScanSheet isOpen={openSheet === "scan"} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === "forget"}
        title="Forget this dongle?"
        message="Alerts will play on this phone only. You can pair the dongle again at any time."
        confirmLabel="Forget dongle"
        variant="destructive"
        onConfirm={forgetDongle}
        onClose={closeSheet}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
