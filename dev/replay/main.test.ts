import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { formatReplayFile, LOW_ADVERTISEMENT } from "@/tests/support/replayFiles";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
let workingDirectory;

beforeAll(() => {
  workingDirectory = mkdtempSync(path.join(tmpdir(), "replay-"));
  writeFileSync(path.join(workingDirectory, "low.json"), formatReplayFile([LOW_ADVERTISEMENT]));
  writeFileSync(
    path.join(workingDirectory, "invalid.json"),
    formatReplayFile([{ type: "snapshot" }]),
  );
});

afterAll(() => rmSync(workingDirectory, { recursive: true }));

function runCommand(...files) {
  const npmArguments = ["--prefix", PROJECT_DIRECTORY, "run", "--silent", "replay", "--", ...files];
  return spawnSync("npm", npmArguments, { cwd: workingDirectory, encoding: "utf8" });
}

it("replays each file from empty state and labels its lines with the argument", () => {
  const { status, stdout } = runCommand("low.json", "./low.json");
  const lines = stdout
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(status).toBe(0);
  expect(lines.filter((line) => line.type === "tone")).toEqual([
    { file: "low.json", elapsedMs: 1000, type: "tone" },
    { file: "./low.json", elapsedMs: 1000, type: "tone" },
  ]);
});

it.each([
  [["invalid.json"], "invalid.json: events[0].elapsedMs: "],
  [["absent.json"], "absent.json: ENOENT"],
  [[], "Usage: "],
])("exits with status 2 for the arguments %j", (files, message) => {
  expect(runCommand(...files)).toMatchObject({
    status: 2,
    stdout: "",
    stderr: expect.stringContaining(message),
  });
});
