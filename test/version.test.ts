import { readFileSync } from 'node:fs';
import appConfig from '../app.json';
import { version } from '../package.json';

function findVersions(path: string, pattern: RegExp) {
  const matches = readFileSync(path, 'utf8').matchAll(pattern);
  return Array.from(matches, (match) => match[1]);
}

test('app.json has the version of package.json', () => {
  expect(appConfig.version).toBe(version);
});

test('the Android build has the version of package.json', () => {
  expect(
    findVersions('android/app/build.gradle', /versionName "(.*)"/g),
  ).toEqual([version]);
});

test('both Xcode build configurations have the version of package.json', () => {
  expect(
    findVersions(
      'ios/Sparekey.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.*);/g,
    ),
  ).toEqual([version, version]);
});
