import Papa from "papaparse";

// A spreadsheet in another locale can start a cell after a semicolon, tab or line break too.
// The patterns also match text that begins with apostrophes, which makes escaping reversible.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=['" ]*[=+\-@])/g;
const ESCAPED_FORMULA_START_PATTERN = /(^|[;\t\r\n])'(?=['" ]*[=+\-@])/g;
/** Matches identifiers such as 001234 and 12E345, which a spreadsheet would alter as numbers. */
const LOSSY_NUMBER_PATTERN = /^'*(0\d+|\d+E\d+)$/i;

/** Serializes `rows`. Excel needs the byte order mark to decode the file as UTF-8. */
export function formatCsv(rows: readonly (readonly (string | number)[])[]): string {
  const escapedRows = rows.map((cells) =>
    cells.map((cell) => (typeof cell === "number" ? cell : escapeCell(cell))),
  );
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(escapedRows)}\r\n`;
}

/** Removes the apostrophes that `formatCsv` adds to `text`. */
export function unescapeCell(text: string): string {
  if (!text.includes("'")) return text;
  if (LOSSY_NUMBER_PATTERN.test(text)) return text.slice(1);
  return text.replace(ESCAPED_FORMULA_START_PATTERN, "$1");
}

function escapeCell(text: string): string {
  if (LOSSY_NUMBER_PATTERN.test(text)) return `'${text}`;
  return text.replace(FORMULA_START_PATTERN, "$1'");
}
