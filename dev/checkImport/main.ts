import path from "node:path";
import { checkFleetFile } from "./checkFleetFile";

const EXIT_STATUS = { valid: 0, invalidFile: 1, invalidArgument: 2 };
const READ_ERROR_CAUSES: Record<string, string> = {
  ENOENT: "the file does not exist",
  EISDIR: "it is a directory",
  EACCES: "permission denied",
};

function runCommand([fileArgument, ...extraArguments]: string[]): number {
  if (!fileArgument || extraArguments.length > 0) {
    console.error("Usage: npm run --silent check-import -- FILE");
    return EXIT_STATUS.invalidArgument;
  }
  // npm runs scripts in the package root, and INIT_CWD is the directory in which it was invoked.
  const filePath = path.resolve(String(process.env.INIT_CWD ?? "."), fileArgument);
  try {
    return printReport(filePath);
  } catch (error) {
    if (!(error instanceof Error && "code" in error)) throw error;
    const cause = READ_ERROR_CAUSES[String(error.code)] ?? error.message;
    console.error(`Cannot read FILE "${filePath}": ${cause}.`);
    return EXIT_STATUS.invalidArgument;
  }
}

function printReport(filePath: string): number {
  const { vehicles, errors, ignoredColumns } = checkFleetFile(filePath);
  if (ignoredColumns.length > 0) console.error(`Ignored columns: ${ignoredColumns.join(", ")}`);
  console.log(JSON.stringify({ vehicles, errors }, null, 2));
  return errors.length > 0 ? EXIT_STATUS.invalidFile : EXIT_STATUS.valid;
}

// process.exit() would truncate output that a pipe has not consumed yet.
process.exitCode = runCommand(process.argv.slice(2));
