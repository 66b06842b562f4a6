import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createNativeFontLoader } from '../../../src/platform/native/createNativeFontLoader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Sparekey.app',
  readFile: jest.fn(async () => 'AAE='),
  readFileAssets: jest.fn(async () => 'AAI='),
}));

test('reads a font from the iOS bundle', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await createNativeFontLoader().readFont('Inter-Bold')).toEqual(
    Uint8Array.of(0, 1),
  );
  expect(readFile).toHaveBeenCalledWith(
    '/Sparekey.app/Inter-Bold.ttf',
    'base64',
  );
});

test('reads a font from the Android assets', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createNativeFontLoader().readFont('Inter-Bold')).toEqual(
    Uint8Array.of(0, 2),
  );
  expect(readFileAssets).toHaveBeenCalledWith('fonts/Inter-Bold.ttf', 'base64');
});
