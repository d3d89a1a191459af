import type { FileGateway, PickedFile } from "@/services/ports/files";
import type { PhoneEnvironment } from "./phoneEnvironment";

export class FakeFiles implements FileGateway {
  private selectedFile: PickedFile | null = null;

  constructor(private readonly environment: PhoneEnvironment) {}

  /** Sets the file that the picker returns. */
  selectFile(name: string, bytes: Uint8Array): void {
    this.selectedFile = { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.selectedFile);
  }

  shareCsv(fileName: string, text: string): Promise<void> {
    this.environment.outputs.emit({ type: "share", fileName, text });
    return Promise.resolve();
  }
}
