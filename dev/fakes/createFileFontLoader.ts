import { readFile } from 'node:fs/promises';
import type { FontLoader } from '../../src/platform/FontLoader';

/** Reads fonts relative to the working directory, which npm sets to the project root. */
export function createFileFontLoader(): FontLoader {
  return { readFont: (name) => readFile(`assets/fonts/${name}.ttf`) };
}
