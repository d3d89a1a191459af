import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runExpo } from "./runExpo";

const EXPORT_TIMEOUT_MS = 900_000;
// `npm test` runs another check on the second core.
const EXPORT_ARGUMENTS = [
  "--platform",
  "all",
  "--no-bytecode",
  "--no-minify",
  "--max-workers",
  "1",
  "--source-maps",
];

let outputDirectory: string;

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), "utf8");
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "haulgauge-export-"));
  await runExpo(["export", ...EXPORT_ARGUMENTS, "--output-dir", outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  /** Paths from the project root, with a leading slash. */
  let sourcePaths: string[];
  let assets: { ext: string }[];

  beforeAll(() => {
    const metadata = JSON.parse(readOutput("metadata.json")).fileMetadata[platform];
    sourcePaths = JSON.parse(readOutput(`${metadata.bundle}.map`)).sources;
    assets = metadata.assets;
  });

  test("contains the production entry, the app and the real adapters", () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        "/index.ts",
        "/app/App.tsx",
        "/adapters/device/createDeviceAdapters.ts",
        "/adapters/firebase/createFirebaseBackend.ts",
      ]),
    );
  });

  test("contains nothing from dev/ or tests/", () => {
    expect(sourcePaths.filter((file) => /^\/(dev|tests)\/|\.test\.tsx?$/.test(file))).toEqual([]);
  });

  test("contains the React Native build of Firebase Auth, which can persist a session", () => {
    expect(sourcePaths).toContain("/node_modules/@firebase/auth/dist/rn/index.js");
  });

  test("contains both tones", () => {
    expect(assets.filter(({ ext }) => ext === "wav")).toHaveLength(2);
  });
});
