import { useCallback, useState } from "react";
import { useDriverNavigation } from "@/app/navigation/driverRoutes";
import { getErrorMessage } from "@/constants/errorMessages";
import type { UnitSelection } from "@/domain/couplings";
import { useDriverServices } from "@/hooks/useServices";

interface CouplingRequest {
  /** Opens Live Monitor on success, and sets `errorMessage` on failure. */
  coupleUnits: (selection: UnitSelection) => Promise<void>;
  isBusy: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

export function useCoupleUnits(): CouplingRequest {
  const navigation = useDriverNavigation();
  const { coupling } = useDriverServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const clearError = useCallback(() => setErrorMessage(null), []);

  async function coupleUnits(selection: UnitSelection): Promise<void> {
    setIsBusy(true);
    clearError();
    try {
      await coupling.coupleUnits(selection);
      // The driver can leave the screen while the request is in progress.
      if (navigation.isFocused()) navigation.navigate("Tabs", { screen: "Monitor" }, { pop: true });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsBusy(false);
  }

  return { coupleUnits, isBusy, errorMessage, clearError };
}
