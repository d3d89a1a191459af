import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { formatCount, formatList } from "@/domain/text";
import { useDriverServices, useUserServices } from "@/hooks/useServices";
import { useStoreValue } from "@/hooks/useStoreValue";

const BUTTON_PROPS = { label: "Sign out", variant: "destructiveText", size: "compact" } as const;

/** Asks for confirmation if signing out stops alerts or leaves records in the sync queue. */
function DriverSignOutButton(): ReactNode {
  const { coupling, session, syncQueue } = useDriverServices();
  const units = useStoreValue(coupling.store, (state) => state.current?.units);
  const queuedCount = useStoreValue(syncQueue.store, (state) => state.operations.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needsConfirmation = units !== undefined || queuedCount > 0;
  const message = units
    ? `Tire alerts stop until you sign in again. You stay coupled to ${formatList(units.map((unit) => unit.vehicle.unitNumber))}.`
    : "Your fleet has not received everything from this phone yet.";

  return (
    <>
      <Button
        {...BUTTON_PROPS}
        onPress={() => (needsConfirmation ? setIsSheetOpen(true) : session.signOut())}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Sign out?"
        message={message}
        confirmLabel={units ? "Sign out and stop alerts" : "Sign out anyway"}
        variant="destructive"
        onConfirm={() => session.signOut()}
        onClose={() => setIsSheetOpen(false)}
      >
        {queuedCount > 0 && (
          <Notice
            variant="warn"
            icon="cloud-upload-outline"
            title={`${formatCount(queuedCount, "record is", "records are")} waiting to sync`}
            message="Nothing is lost. Syncing continues when you next sign in on this phone."
          />
        )}
      </ConfirmSheet>
    </>
  );
}

export function SignOutButton(): ReactNode {
  const { role, session } = useUserServices();
  if (role === "driver") return <DriverSignOutButton />;
  return <Button {...BUTTON_PROPS} onPress={() => session.signOut()} />;
}
