import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import type { FontLoader } from '../FontLoader';

export function createNativeFontLoader(): FontLoader {
  return {
    async readFont(name) {
      const content =
        Platform.OS === 'android'
          ? await readFileAssets(`fonts/${name}.ttf`, 'base64')
          : await readFile(`${String(MainBundlePath)}/${name}.ttf`, 'base64');
      return fromBase64(content);
    },
  };
}
