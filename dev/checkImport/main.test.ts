import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createLargeFleet } from "@/dev/fixtures/createLargeFleet";
import { formatFleetCsv } from "@/domain/csv/exportFleet";
import { HEADER, LIMITS_HEADER } from "@/tests/support/fleetCsv";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
let workingDirectory;

beforeEach(() => {
  workingDirectory = mkdtempSync(path.join(tmpdir(), "check-import-"));
});

afterEach(() => rmSync(workingDirectory, { recursive: true }));

function runCheckImport(fileName) {
  const npmArguments = ["--prefix", PROJECT_DIRECTORY, "run", "--silent", "check-import"];
  return spawnSync("npm", [...npmArguments, "--", fileName], {
    cwd: workingDirectory,
    encoding: "utf8",
  });
}

function checkText(text) {
  writeFileSync(path.join(workingDirectory, "fleet.csv"), text);
  return runCheckImport("fleet.csv");
}

it("prints the vehicles of a relative path in the replay format", () => {
  const { status, stdout } = checkText(`${LIMITS_HEADER}\nT-1,tractor,S-D,A1-L,AB12CD,700,900,80`);
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    vehicles: [
      {
        unitNumber: "T-1",
        type: "tractor",
        defaultLimits: { lowKpa: 620, highKpa: 830, highTempC: 75 },
        axles: [
          { dual: false, limits: { lowKpa: 700, highKpa: 900, highTempC: 80 } },
          { dual: true },
        ],
        sensors: { "A1-L": "AB12CD" },
      },
    ],
    errors: [],
  });
});

it("exits with status 1 if a row is bad", () => {
  const { status, stdout } = checkText(`${HEADER}\nT-1,truck,S-D`);
  expect(status).toBe(1);
  expect(JSON.parse(stdout).errors).toMatchObject([{ row: 2 }]);
});

it("writes large output to a pipe completely", () => {
  const text = formatFleetCsv(createLargeFleet(1200), { pressureUnit: "psi", tempUnit: "F" });
  expect(JSON.parse(checkText(text).stdout).vehicles).toHaveLength(1200);
});

it("reports a missing file with exit status 2", () => {
  expect(runCheckImport("missing.csv")).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('missing.csv": the file does not exist.'),
  });
});
