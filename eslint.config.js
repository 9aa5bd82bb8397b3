const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED_LAYERS = ['domain', 'contract', 'constants'];
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'repositories', 'lib', 'services'];
const DEV_DIRECTORIES = ['dev', 'test', 'bench'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];

function listLayersAfter(layer) {
  return [...APP_LAYERS.slice(APP_LAYERS.indexOf(layer) + 1), ...SHARED_LAYERS];
}

/** For each production directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  ...Object.fromEntries(APP_LAYERS.map((layer) => [layer, listLayersAfter(layer)])),
  app: [...listLayersAfter('app'), 'scene'],
  components: [...listLayersAfter('components'), 'scene'],
  scene: SHARED_LAYERS,
  domain: ['contract', 'constants'],
  server: ['contract'],
  contract: [],
  constants: [],
};

const directionZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: [...Object.keys(ALLOWED_IMPORTS), ...DEV_DIRECTORIES].filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  ),
  message: 'See the import directions in docs/architecture.md.',
}));

/** Built-ins that TypeScript accepts, and that neither Hermes nor Expo provides on both platforms. */
const MISSING_GLOBALS = ['crypto', 'Buffer', 'FinalizationRegistry', 'Iterator', 'WebAssembly'];
const MISSING_METHODS = ['toSorted', 'throwIfAborted', 'formatToParts', 'formatRange', 'toBase64'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const missingProperties = [
  ...MISSING_METHODS.map((property) => ({ property })),
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
].map((member) => ({ ...member, message: 'Phones lack it. See docs/native-runtime.md.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/', 'ios/', 'android/', '**/*-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these rules, which parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: directionZones }],
    },
  },
  {
    files: [...APP_LAYERS, ...SHARED_LAYERS, 'scene'].map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...missingProperties],
    },
  },
  {
    files: ['{app,components,hooks,stores,repositories,lib,scene}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/*Adapter', '**/createDeviceServices'],
              message: 'Only the entries import service adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{domain,contract}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|node:|axios|three)',
              message: 'domain and contract import no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Use a colour token from constants/theme.ts.',
        },
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'Phones ignore aria-live. Use LiveText.',
        },
        {
          selector: 'JSXOpeningElement[name.object.name="Animated"] > [name.name="className"]',
          message: 'NativeWind does not style animated components. Use style.',
        },
      ],
    },
  },
]);
