import fc from "fast-check";
import Papa from "papaparse";
import { formatCsv, unescapeCell } from "./csvText";

it("writes a byte order mark and CRLF line endings", () => {
  expect(formatCsv([["Kögel", "a,b"], ["c"]])).toBe('\uFEFFKögel,"a,b"\r\nc\r\n');
});

it.each([
  ["=1+1", "'=1+1"],
  ["+1", "'+1"],
  ["-1", "'-1"],
  ["@A1", "'@A1"],
  [" =1", "' =1"],
  ["\t=1", "\t'=1"],
  ["a;=1", "a;'=1"],
  ["=1\n2", '"\'=1\n2"'],
  ["'=1", "''=1"],
  ["001234", "'001234"],
  ["12E345", "'12E345"],
])("escapes the text %j", (text, expected) => {
  expect(formatCsv([[text]])).toBe(`\uFEFF${expected}\r\n`);
});

it("does not escape a negative number", () => {
  expect(formatCsv([[-5]])).toBe("\uFEFF-5\r\n");
});

it("restores any escaped text", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'\"=+-@;,\t\n 01Ea") });
  const property = fc.property(textArbitrary, (text) => {
    const { data } = Papa.parse(formatCsv([[text]]), { delimiter: ",", newline: "\r\n" });
    expect(unescapeCell(data[0][0])).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
