// Exports the iOS and Android release bundles, and exits 1 unless they are fit to ship.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "artifacts/release";
const MAX_BUNDLE_BYTES = 6_000_000;
const EXPECTED_FONT_COUNT = 3;
const FORBIDDEN_SOURCE = /^\/(dev|e2e|src\/testing)\/|\/__tests__\//;

type PlatformMetadata = { bundle: string; assets: { ext: string }[] };

function exportBundles(): Record<string, PlatformMetadata> {
  const args = ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { API_URL: "https://api.example.com", ...process.env },
  });
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, "metadata.json"), "utf8")).fileMetadata;
}

function listProblems(platform: string, { bundle, assets }: PlatformMetadata): string[] {
  const bundlePath = join(OUTPUT_DIRECTORY, bundle);
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  const fontCount = assets.filter(({ ext }) => ext === "ttf").length;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts`,
  );

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes("/src/App.tsx")) problems.push("has source paths of an unexpected form");
  if (!bundle.endsWith(".hbc")) problems.push("is not Hermes bytecode");
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  if (fontCount !== EXPECTED_FONT_COUNT)
    problems.push(`has ${fontCount} fonts, not ${EXPECTED_FONT_COUNT}`);
  if (sources.some((source) => /lucide-react-native.*icons\/index/.test(source)))
    problems.push("contains every icon");
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

const metadata = exportBundles();
const problems = ["ios", "android"].flatMap((platform) =>
  listProblems(platform, metadata[platform]),
);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
