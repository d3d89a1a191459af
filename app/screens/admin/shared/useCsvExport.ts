import { useState } from "react";
import { showToast } from "@/components/Toast";
import { getErrorMessage } from "@/constants/errorMessages";
import { useAdminServices } from "@/hooks/useServices";
import type { AdminContext } from "@/services/createAdminServices";

interface CsvExport {
  isExporting: boolean;
  startExport: () => void;
}

/** Runs `exportCsv` with a busy state, and reports a failure in a toast. */
export function useCsvExport(exportCsv: (context: AdminContext) => Promise<void>): CsvExport {
  const services = useAdminServices();
  const [isExporting, setIsExporting] = useState(false);

  function startExport(): void {
    setIsExporting(true);
    exportCsv(services)
      .catch((error) => {
        services.logger.logError("The CSV export failed", error);
        showToast(`Could not export. ${getErrorMessage(error)}`, "error");
      })
      .finally(() => setIsExporting(false));
  }

  return { isExporting, startExport };
}
