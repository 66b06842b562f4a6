import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { ANDROID_SOURCE_PATH, findFiles, ROOT_PATH } from '../projectPaths';
import { parseXml } from './parseXml';
import { runReactNative } from './runReactNative';

const ALLOWED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];
const APP_MANIFEST_PATHS = ['main', 'release'].map((sourceSet) =>
  path.join(ANDROID_SOURCE_PATH, sourceSet, 'AndroidManifest.xml'),
);
const RELEASE_MANIFEST_PATTERN =
  /\/src\/(main|release)\/AndroidManifest\w*\.xml$|\.aar$/;

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } | null } }
  >;
}

interface PermissionEntry {
  name: string;
  isRemoval: boolean;
  manifestPath: string;
}

function findDependencyManifests(): string[] {
  const config = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  return Object.values(config.dependencies)
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .concat(path.join(ROOT_PATH, 'node_modules/react-native/ReactAndroid'))
    .flatMap((sourcePath) => findFiles(sourcePath, RELEASE_MANIFEST_PATTERN));
}

function readManifest(manifestPath: string): string {
  const content = readFileSync(manifestPath);
  if (!manifestPath.endsWith('.aar')) {
    return content.toString();
  }
  const manifest = unzipSync(content)['AndroidManifest.xml'];
  if (!manifest) {
    throw new Error(`${manifestPath} has no AndroidManifest.xml`);
  }
  return strFromU8(manifest);
}

function readPermissionEntries(manifestPath: string): PermissionEntry[] {
  return [...parseXml(readManifest(manifestPath)).getElementsByTagName('*')]
    .filter(({ tagName }) => tagName.startsWith('uses-permission'))
    .map((element) => ({
      name: element.getAttribute('android:name') ?? '',
      isRemoval: element.getAttribute('tools:node') === 'remove',
      manifestPath,
    }));
}

/** Covers the manifests in npm packages; those of Maven artifacts need a Gradle build. */
export function checkPermissions(): string[] {
  const appEntries = APP_MANIFEST_PATHS.flatMap(readPermissionEntries);
  const removedNames = appEntries
    .filter(({ isRemoval }) => isRemoval)
    .map(({ name }) => name);
  const dependencyEntries = findDependencyManifests()
    .flatMap(readPermissionEntries)
    .filter(({ name }) => !removedNames.includes(name));
  return [...appEntries, ...dependencyEntries]
    .filter(
      ({ name, isRemoval }) =>
        !isRemoval && !ALLOWED_PERMISSIONS.includes(name),
    )
    .map(
      ({ name, manifestPath }) =>
        `${name} reaches the release build from ${path.relative(ROOT_PATH, manifestPath)}`,
    );
}
