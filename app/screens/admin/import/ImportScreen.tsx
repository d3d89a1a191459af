import { useEffect, useState, type ReactNode } from "react";
import { useAdminServices } from "@/hooks/useServices";
import { useStoreState } from "@/hooks/useStoreValue";
import { FleetImporter } from "@/services/transfer/FleetImporter";
import { CheckFailedStep, CheckingStep, FileRefusedStep } from "./FileCheckSteps";
import { IntroStep } from "./IntroStep";
import { PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { ResultStep } from "./ResultStep";

export function ImportScreen(): ReactNode {
  const services = useAdminServices();
  const [importer] = useState(() => new FleetImporter(services));
  const state = useStoreState(importer.store);
  const chooseFile = (): void => void importer.chooseFile();
  const previewFile = (): void => void importer.previewFile();

  useEffect(() => () => importer.stopImport(), [importer]);

  switch (state.step) {
    case "idle":
      return <IntroStep onChooseFile={chooseFile} />;
    case "checking":
      return <CheckingStep />;
    case "fileRefused":
      return <FileRefusedStep message={state.message} onChooseFile={chooseFile} />;
    case "checkFailed":
      return <CheckFailedStep errorCode={state.errorCode} onRetry={previewFile} />;
    case "preview":
      return (
        <PreviewStep
          fileName={state.fileName}
          plan={state.plan}
          onChooseFile={chooseFile}
          onImport={() => void importer.startImport()}
        />
      );
    case "importing":
      return <ProgressStep plan={state.plan} run={state.run} />;
    case "finished":
      return (
        <ResultStep
          plan={state.plan}
          progress={state.run.store.getState()}
          onResume={previewFile}
        />
      );
  }
}
