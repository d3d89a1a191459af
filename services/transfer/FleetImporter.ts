import { createStore } from "zustand/vanilla";
import { parseFleetFile, validateFileSize, type FleetFile } from "@/domain/csv/parseFleetFile";
import { planImport, type ImportPlan } from "@/domain/csv/planImport";
import { WHOLE_FILE_ROW } from "@/domain/csv/rowErrors";
import type { AdminContext } from "@/services/createAdminServices";
import { getErrorCode, type BackendErrorCode } from "@/services/ports/backendError";
import type { PickedFile } from "@/services/ports/files";
import { ImportRun } from "./ImportRun";
import { loadConfirmedFleet } from "./loadConfirmedFleet";

/** Lets the busy state reach the screen before parsing blocks the JavaScript thread. */
const RENDER_DELAY_MS = 100;
const UNREADABLE_FILE_MESSAGE =
  "This file could not be opened. Save a copy on your phone and choose that.";

type ImportState =
  | { step: "idle" }
  | { step: "checking" }
  | { step: "fileRefused"; message: string }
  | { step: "checkFailed"; errorCode: BackendErrorCode }
  | { step: "preview"; fileName: string; plan: ImportPlan }
  | { step: "importing" | "finished"; plan: ImportPlan; run: ImportRun };

/** Takes a fleet file from the picker through the preview to the result. */
export class FleetImporter {
  readonly store = createStore<ImportState>(() => ({ step: "idle" }));
  private source: { fileName: string; file: FleetFile } | null = null;
  private isChoosingFile = false;

  constructor(private readonly context: AdminContext) {}

  /** Opens the picker and previews the chosen file. Cancelling changes nothing. Never rejects. */
  async chooseFile(): Promise<void> {
    if (this.isChoosingFile) return;
    this.isChoosingFile = true;
    try {
      const pickedFile = await this.context.adapters.files.pickFile();
      if (pickedFile) await this.loadFile(pickedFile);
    } catch (error) {
      this.context.logger.logError("Reading the fleet file failed", error);
      this.publishState({ step: "fileRefused", message: UNREADABLE_FILE_MESSAGE });
    } finally {
      this.isChoosingFile = false;
    }
  }

  /** Plans the chosen file against the server's current fleet. Never rejects. */
  async previewFile(): Promise<void> {
    if (!this.source) return;
    const { fileName, file } = this.source;
    this.publishState({ step: "checking" });
    try {
      const plan = planImport(file, await loadConfirmedFleet(this.context));
      this.publishState({ step: "preview", fileName, plan });
    } catch (error) {
      this.context.logger.logError(`Planning the import of "${fileName}" failed`, error);
      this.publishState({ step: "checkFailed", errorCode: getErrorCode(error) });
    }
  }

  /** Executes the previewed plan. Never rejects. */
  async startImport(): Promise<void> {
    const state = this.store.getState();
    if (state.step !== "preview") return;
    const { plan } = state;
    const run = new ImportRun(this.context, plan);
    this.publishState({ step: "importing", plan, run });
    // The watcher would download a vehicle and sort the fleet again after each of thousands of
    // commits. One download at the end replaces those.
    const { changeQuery } = this.context.fleetSync;
    changeQuery.setPaused(true);
    await run.executePlan();
    this.publishState({ step: "finished", plan, run });
    await loadConfirmedFleet(this.context).catch((error) =>
      this.context.logger.logError("Refreshing the fleet after an import failed", error),
    );
    changeQuery.setPaused(false);
  }

  stopImport(): void {
    const state = this.store.getState();
    if (state.step === "importing") state.run.requestStop();
  }

  private async loadFile(pickedFile: PickedFile): Promise<void> {
    const sizeMessage = validateFileSize(pickedFile.sizeBytes);
    if (sizeMessage) return this.publishState({ step: "fileRefused", message: sizeMessage });

    this.publishState({ step: "checking" });
    const bytes = await pickedFile.readBytes();
    await new Promise<void>((resolve) =>
      this.context.scheduler.createTimer(resolve).start(RENDER_DELAY_MS),
    );
    const file = parseFleetFile(bytes);
    const fileError = file.errors.find(({ row }) => row === WHOLE_FILE_ROW);
    if (fileError) return this.publishState({ step: "fileRefused", message: fileError.message });

    this.source = { fileName: pickedFile.name, file };
    await this.previewFile();
  }

  private publishState(state: ImportState): void {
    this.store.setState(state, true);
  }
}
