export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileGateway {
  /** Opens the document picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet with `text` as a UTF-8 CSV file named `fileName`. */
  shareCsv(fileName: string, text: string): Promise<void>;
}
