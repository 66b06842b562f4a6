import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT_PATH = path.resolve(__dirname, '..');
export const ANDROID_SOURCE_PATH = path.join(ROOT_PATH, 'android/app/src');
export const IOS_SOURCE_PATH = path.join(ROOT_PATH, 'ios/Sparekey');
export const FONTS_PATH = path.join(ROOT_PATH, 'assets/fonts');

/** Returns the absolute paths under `directoryPath` that match `pattern`. */
export function findFiles(directoryPath: string, pattern: RegExp): string[] {
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directoryPath, relativePath))
    .filter((filePath) => pattern.test(filePath))
    .sort();
}
