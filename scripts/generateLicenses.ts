// Rewrites the licence list of the About screen. Run it after changing a dependency.
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBundle } from './phoneChecks/buildBundle';
import { FONTS_PATH, ROOT_PATH } from './projectPaths';

interface License {
  name: string;
  license: string;
  text: string;
}

interface PackageManifest {
  license: string;
  dependencies: Record<string, string>;
}

const OUTPUT_PATH = path.join(ROOT_PATH, 'src/screens/About/licenses.json');
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Linked into the app by React Native and its libraries, outside npm. */
const NATIVE_LIBRARIES = {
  AndroidX: 'Apache-2.0',
  Boost: 'BSL-1.0',
  Folly: 'Apache-2.0',
  Hermes: 'MIT',
  OpenSSL: 'Apache-2.0',
  SQLite: 'Public domain',
};
const FONTS = {
  Inter: 'Inter-OFL.txt',
  'JetBrains Mono': 'JetBrainsMono-OFL.txt',
};

function readManifest(packagePath: string): PackageManifest {
  return JSON.parse(
    readFileSync(path.join(packagePath, 'package.json'), 'utf8'),
  ) as PackageManifest;
}

/** Joins hard-wrapped lines, so that the text reflows at the width of a phone. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function describeLicense(name: string, license: string): License {
  return {
    name,
    license,
    text: `${name} is used under these terms: ${license}.`,
  };
}

function readPackageLicense(packagePath: string): License {
  const name = packagePath.replace(/^.*node_modules\//, '');
  const { license } = readManifest(packagePath);
  const fileName = readdirSync(packagePath).find((entry) =>
    /^licen[sc]e/i.test(entry),
  );
  return fileName === undefined
    ? describeLicense(name, license)
    : {
        name,
        license,
        text: readLicenseText(path.join(packagePath, fileName)),
      };
}

/** The direct dependencies, and every package with a module in a release bundle. */
function findShippedPackages(): string[] {
  const outputPath = mkdtempSync(path.join(tmpdir(), 'sparekey-licenses-'));
  const sources = (['android', 'ios'] as const).flatMap(
    (platform) => buildBundle(platform, outputPath).sources,
  );
  rmSync(outputPath, { recursive: true });
  return [
    ...Object.keys(readManifest(ROOT_PATH).dependencies).map((name) =>
      path.join(ROOT_PATH, 'node_modules', name),
    ),
    ...sources.flatMap(
      (source) => PACKAGE_PATH_PATTERN.exec(source)?.[0] ?? [],
    ),
  ];
}

const licenses = [
  ...[...new Set(findShippedPackages())].map(readPackageLicense),
  ...Object.entries(NATIVE_LIBRARIES).map(([name, license]) =>
    describeLicense(name, license),
  ),
  ...Object.entries(FONTS).map(([name, fileName]) => ({
    name,
    license: 'OFL-1.1',
    text: readLicenseText(path.join(FONTS_PATH, fileName)),
  })),
];
const uniqueLicenses = [
  ...new Map(licenses.map((entry) => [entry.name, entry])).values(),
];
uniqueLicenses.sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(uniqueLicenses, null, 2)}\n`);
