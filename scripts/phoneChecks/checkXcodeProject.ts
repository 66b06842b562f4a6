import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import type { PBXBuildFile } from '@bacons/xcode';
import {
  findFiles,
  FONTS_PATH,
  IOS_SOURCE_PATH,
  ROOT_PATH,
} from '../projectPaths';

const PROJECT_PATH = path.join(
  ROOT_PATH,
  'ios/Sparekey.xcodeproj/project.pbxproj',
);

function compareBuildPhase(
  phaseName: string,
  buildFiles: PBXBuildFile[],
  expectedPaths: string[],
): string[] {
  const actualPaths = buildFiles.flatMap(({ props: { fileRef } }) =>
    PBXFileReference.is(fileRef) ? path.resolve(fileRef.getRealPath()) : [],
  );
  return [
    ...expectedPaths
      .filter((filePath) => !actualPaths.includes(filePath))
      .map((filePath) => `${phaseName} phase lacks ${filePath}`),
    ...actualPaths
      .filter((filePath) => !expectedPaths.includes(filePath))
      .map((filePath) => `${phaseName} phase has unexpected ${filePath}`),
  ];
}

/** Compares the target's build phases and UIAppFonts with the files on disk. */
export function checkXcodeProject(): string[] {
  const target =
    XcodeProject.open(PROJECT_PATH).rootObject.getMainAppTarget('ios');
  if (!target) {
    return ['project.pbxproj has no application target'];
  }
  const fontPaths = findFiles(FONTS_PATH, /\.ttf$/);
  const infoPlist = readFileSync(
    path.join(IOS_SOURCE_PATH, 'Info.plist'),
    'utf8',
  );
  return [
    ...compareBuildPhase(
      'Sources',
      target.getSourcesBuildPhase().props.files,
      findFiles(IOS_SOURCE_PATH, /\.(swift|mm?)$/),
    ),
    ...compareBuildPhase(
      'Resources',
      target.getResourcesBuildPhase().props.files,
      [
        ...findFiles(IOS_SOURCE_PATH, /\.(storyboard|xcassets|xcprivacy)$/),
        ...fontPaths,
      ],
    ),
    ...fontPaths
      .map((fontPath) => path.basename(fontPath))
      .filter((fileName) => !infoPlist.includes(`<string>${fileName}</string>`))
      .map((fileName) => `UIAppFonts lacks ${fileName}`),
  ];
}
