import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-nitro-sqlite',
  'react-native-quick-crypto',
  'react-native-share',
];
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
];
const UI_DIRECTORIES = [
  'screens',
  'navigators',
  'components',
  'hooks',
  'contexts',
  'theme',
  'translations',
];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'src/ must build without dev/, test/ and scripts/.',
};
const DEVICE_IMPORTS = {
  group: [...DEVICE_LIBRARIES, '**/native/*'],
  message: 'Only src/platform/native/ imports device libraries.',
};
const REACT_IMPORTS = {
  regex: '^react($|-)',
  message: 'This layer must not depend on React.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};
const STATIC_PDF_IMPORTS = {
  regex: '^((\\.\\./)+pdf/|pdf-lib$|@pdf-lib/)',
  allowTypeImports: true,
  message: 'Load src/pdf/ with import(), so that launch does not evaluate it.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ICON_BARREL_IMPORT, ...patterns] },
      ],
    },
  };
}

function createUpwardImportPattern(directories) {
  return {
    regex: `^(\\.\\./)+(${[...UI_DIRECTORIES, ...directories].join('|')})(/|$)`,
    message:
      'Imports point downward: screens, store, vault, then pdf and storage, then lib and platform.',
  };
}

function restrictLayer(layer, upperLayers, patterns = [STATIC_PDF_IMPORTS]) {
  return restrictImports(`src/${layer}/**`, [
    DEVICE_IMPORTS,
    REACT_IMPORTS,
    createUpwardImportPattern(upperLayers),
    ...patterns,
  ]);
}

export default defineConfig(
  { ignores: ['android/', 'ios/', 'coverage/', 'screenshots/', 'vendor/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.strictTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // A fake is synchronous behind an asynchronous interface, and a throw must reject.
    files: ['dev/fakes/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['test/**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({
          name,
          message: 'Sparekey has no network access.',
        })),
        ...['global', 'globalThis', 'window', 'document'].map((name) => ({
          name,
          message: 'The global object exposes network and DOM APIs.',
        })),
      ],
    },
  },
  restrictImports('src/**', [DEVICE_IMPORTS, STATIC_PDF_IMPORTS]),
  restrictLayer('store', []),
  restrictLayer('vault', ['store']),
  restrictLayer('pdf', ['store', 'vault', 'storage'], []),
  restrictLayer('storage', ['store', 'vault', 'pdf']),
  restrictLayer('lib', ['store', 'vault', 'pdf', 'storage']),
  restrictLayer('platform', ['store', 'vault', 'pdf', 'storage']),
  restrictImports('src/platform/native/**', [
    createUpwardImportPattern(['store', 'vault', 'pdf', 'storage']),
  ]),
);
