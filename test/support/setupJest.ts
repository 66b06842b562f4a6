import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which React Navigation calls a deprecated API.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

// Icons are decorative, and rendering their shapes is a large share of a screen test's time.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: () => null,
  Svg: () => null,
  ...Object.fromEntries(
    [
      'Circle',
      'Ellipse',
      'G',
      'Line',
      'Path',
      'Polygon',
      'Polyline',
      'Rect',
    ].map((name) => [name, name]),
  ),
}));
