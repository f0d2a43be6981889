const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'store',
  'games',
  'components',
  'services',
  'engine',
  'data',
  'styles',
  'assets',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const MISSING_INTL_APIS = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'];

module.exports = defineConfig([
  { ignores: ['**/dist*/', '**/.expo/', '.cache/', 'functions/lib/', 'screenshots/', 'test-results/'] },
  expoConfig,
  { settings: { 'import/ignore': ['node_modules'] } },
  {
    files: ['**/*.js', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: './App.tsx' },
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by path: the index loads every function.' },
        { name: '@expo/vector-icons', message: 'Use components/Icon: the index bundles every font.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use components/Dialog.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.' },
        { object: 'Math', property: 'random', message: 'Take a seeded Random as an argument.' },
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Not implemented in Hermes.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/games/kit/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportSpecifier[imported.name='Gesture']",
          message:
            'Gesture callbacks run as worklets on a phone. Use TapTarget, Draggable or DragArea from games/kit.',
        },
        {
          selector: "Identifier[name='createAnimatedComponent']",
          message: 'Animated SVG props are unreliable on phones. Animate a View around a static SVG.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: ['date-fns'], patterns: ['react*', 'expo*', '@react*'] }],
    },
  },
]);
