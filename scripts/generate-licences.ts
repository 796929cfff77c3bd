// Writes the licence texts of the fonts and of the runtime dependencies, for the Licences screen.
import { readFileSync, writeFileSync } from "node:fs";
import { basename } from "node:path";
import { promisify } from "node:util";

import { init, type ModuleInfo } from "license-checker-rseidelsohn";

type Entry = [name: string, licence: string, paragraphIndexes: number[]];
type LockedPackage = { dependencies?: Record<string, string> };

const OUTPUT_PATH = "src/components/settings/licences.json";
const FONT_LICENCE_PATHS = {
  Figtree: "node_modules/@expo-google-fonts/figtree/LICENSE_FONT",
  Fraunces: "node_modules/@expo-google-fonts/fraunces/LICENSE_FONT",
  Bravura: "node_modules/@vexflow-fonts/bravura/LICENSE.txt",
};
/** Expo and React Native depend on these, but none of their code is in the app. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\/|^hermes-compiler$|^metro-(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro|prebuild|schema-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|commander|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

const paragraphIndexes = new Map<string, number>();

/** Unwraps each paragraph, and stores it once however many licences contain it. */
function indexParagraphs(path: string): number[] {
  return readFileSync(path, "utf8")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
    .map((paragraph) => {
      if (!paragraphIndexes.has(paragraph)) paragraphIndexes.set(paragraph, paragraphIndexes.size);
      return paragraphIndexes.get(paragraph)!;
    });
}

/** Follows `dependencies` from the root package, without entering a build tool. */
function listRuntimeNames(): Set<string> {
  const lockedPackages = JSON.parse(readFileSync("package-lock.json", "utf8")).packages as Record<
    string,
    LockedPackage
  >;
  const names = new Set(Object.keys(lockedPackages[""].dependencies ?? {}));
  for (const name of names) {
    Object.keys(lockedPackages[`node_modules/${name}`]?.dependencies ?? {})
      .filter((dependency) => !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(dependency)))
      .forEach((dependency) => names.add(dependency));
  }
  return names;
}

function createPackageEntry(name: string, { licenses, licenseFile }: ModuleInfo): Entry {
  // The library falls back to the README of a package that has no licence file.
  const hasLicenceFile = licenseFile && !/^readme/i.test(basename(licenseFile));
  return [name, String(licenses), hasLicenceFile ? indexParagraphs(licenseFile) : []];
}

async function generateLicences(): Promise<void> {
  const modules = await promisify(init)({
    start: ".",
    production: true,
    excludePrivatePackages: true,
  });
  const runtimeNames = listRuntimeNames();
  const modulesByName = new Map(
    Object.entries(modules).map(([id, info]) => [id.slice(0, id.lastIndexOf("@")), info]),
  );
  const fonts = Object.entries(FONT_LICENCE_PATHS).map(([name, path]): Entry => [
    name,
    "SIL OFL 1.1",
    indexParagraphs(path),
  ]);
  const packages = [...modulesByName]
    .filter(([name]) => runtimeNames.has(name))
    .map(([name, info]) => createPackageEntry(name, info));
  const paragraphs = [...paragraphIndexes.keys()];
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ fonts, packages, paragraphs })}\n`);
  console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
}

void generateLicences();
