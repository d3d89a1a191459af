/** The `row` of an error that concerns the whole file. */
export const WHOLE_FILE_ROW = 0;

const MAX_QUOTED_LENGTH = 45;

export interface RowError {
  /** The 1-based row number that a spreadsheet shows, or `WHOLE_FILE_ROW`. */
  row: number;
  message: string;
}

/** Aborts parsing because no row of the file is usable. `message` is for the user. */
export class FileRefusedError extends Error {
  readonly row: number;

  constructor(message: string, row = WHOLE_FILE_ROW) {
    super(message);
    this.row = row;
  }
}

/** Quotes a cell's `text` for a message, truncating it if it is long. */
export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

/** Returns one error for each row in `errors`, in row order, with that row's messages joined. */
export function mergeRowErrors(errors: readonly RowError[]): RowError[] {
  const messagesByRow = new Map<number, string>();
  for (const { row, message } of errors) {
    const previousMessage = messagesByRow.get(row);
    messagesByRow.set(row, previousMessage ? `${previousMessage} ${message}` : message);
  }
  return Array.from(messagesByRow, ([row, message]) => ({ row, message })).sort(
    (left, right) => left.row - right.row,
  );
}
