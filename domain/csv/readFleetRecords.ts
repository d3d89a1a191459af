import Papa from "papaparse";
import { parseSensorId } from "@/domain/sensorIds";
import { unescapeCell } from "./csvText";
import { parseAxlesCell, parsePositionCell, parseTypeCell } from "./fleetCells";
import {
  COLUMNS,
  formatColumnList,
  listMissingColumns,
  parseHeader,
  REQUIRED_COLUMNS,
} from "./fleetHeader";
import type { Column, FleetHeader } from "./fleetHeader";
import { FileRefusedError } from "./rowErrors";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 100;
const HEADER_SEARCH_LENGTH = 65_536;
/** Excel consumes a first line such as "sep=;" without showing it, so it has no row number. */
const DELIMITER_HINT_PATTERN = /^"?sep=.["\t ,;]*\n/i;

const ENCODING_MESSAGE =
  "This is not a UTF-8 CSV file. In your spreadsheet, choose Save As, then “CSV UTF-8”.";
const QUOTE_MESSAGE =
  'A cell starts with a quotation mark (") but does not end with one. Close or remove the mark.';
const DATA_ABOVE_HEADER_MESSAGE = "This row is above the header. Move the header to the top.";

/** One data row as text. */
export interface FleetRecord {
  row: number;
  /** Trimmed text by column. A blank cell has no entry. */
  cells: Partial<Record<Column, string>>;
  hasExtraCells: boolean;
  header: FleetHeader;
}

/** Returns the non-empty rows below the header. Throws `FileRefusedError`. */
export function readFleetRecords(bytes: Uint8Array): FleetRecord[] {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, "\n").replace(DELIMITER_HINT_PATTERN, "");
  const records: FleetRecord[] = [];
  let header: FleetHeader | null = null;
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    step: ({ data, errors }) => {
      row += 1;
      if (errors.length > 0) throw new FileRefusedError(QUOTE_MESSAGE, row);
      const values = data.map(normalizeCell);
      // Concatenated files repeat the header, possibly with another column order or unit.
      if (isHeaderRow(values)) {
        header = parseHeader(values, row);
      } else if (header) {
        const record = createRecord(values, row, header);
        if (record.hasExtraCells || Object.keys(record.cells).length > 0) records.push(record);
      } else if (hasFleetData(values)) {
        throw new FileRefusedError(DATA_ABOVE_HEADER_MESSAGE, row);
      }
    },
  });
  return records;
}

function decodeUtf8(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark is valid UTF-8 in which every other byte is zero.
  if (bytes.includes(0)) throw new FileRefusedError(ENCODING_MESSAGE);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusedError(ENCODING_MESSAGE);
  }
}

/** Papa's own guess counts cells per row, which a title or decimal commas mislead. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (labels, index) => ({ delimiter, row: index + 1, missing: listMissingColumns(labels) }),
    ),
  );
  const minMissingCount = Math.min(...candidates.map(({ missing }) => missing.length));
  const bestMatch = candidates.find(({ missing }) => missing.length === minMissingCount);
  if (!bestMatch || minMissingCount === REQUIRED_COLUMNS.length) {
    const labels = formatColumnList(REQUIRED_COLUMNS);
    throw new FileRefusedError(`The file has no header row. It needs the columns ${labels}.`);
  }
  if (minMissingCount > 0) {
    const labels = formatColumnList(bestMatch.missing);
    throw new FileRefusedError(`The header is missing ${labels}.`, bestMatch.row);
  }
  return bestMatch.delimiter;
}

function normalizeCell(value: string): string {
  if (value === "") return value;
  // Papa keeps the quotes of a quoted cell that follows a space, as in `a, "b"`.
  return unescapeCell(value.replace(/^\s+"([^"]*)"\s*$/, "$1").trim());
}

function isHeaderRow(values: readonly string[]): boolean {
  // The first test spares data rows the cost of matching every cell against every label.
  return /sensor/i.test(values.join()) && listMissingColumns(values).length === 0;
}

/** Distinguishes a title from a data row that sorting has moved above the header. */
function hasFleetData(values: readonly string[]): boolean {
  if (values.some(parseTypeCell) && values.some(parseAxlesCell)) return true;
  return values.some(parsePositionCell) && values.some(parseSensorId);
}

function createRecord(values: readonly string[], row: number, header: FleetHeader): FleetRecord {
  const cells: FleetRecord["cells"] = {};
  for (const column of COLUMNS) {
    const index = header.columnIndexes[column];
    if (index !== undefined && values[index]) cells[column] = values[index];
  }
  const hasExtraCells = values.slice(header.columnCount).some((value) => value !== "");
  return { row, cells, hasExtraCells, header };
}
