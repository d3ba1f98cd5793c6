const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const SHIPPED_FILES = ['src/**/*.{ts,tsx}', 'app/**/*.{ts,tsx}', 'index.ts'];

const DEVICE_PACKAGES = [
  '@bacons/apple-targets',
  '@kingstinct/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-network',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'react-native-android-widget',
  'react-native-cloud-storage',
  'react-native-health-connect',
];

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const layerZones = [
  { target: ['./src', './app', './index.ts'], from: ['./dev', './test', './bench', './server'] },
  { target: './src', from: './app' },
  { target: './src/hooks', from: './src/features' },
  { target: './src/components', from: ['./src/features', './src/hooks', './src/state'] },
  { target: './src/state', from: ['./src/features', './src/hooks', './src/components'] },
  {
    target: ['./src/services', './src/constants', './src/data', './src/format'],
    from: ['./src/features', './src/hooks', './src/components', './src/state'],
  },
  { target: './src/engine', from: './src', except: ['./engine'] },
];

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', '**/.expo', '**/dist', 'src/services/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Appearance', 'AppState', 'Linking', 'Share'],
              message: 'Use the service from src/services.',
            },
          ],
          patterns: [{ group: DEVICE_PACKAGES, message: 'Use the service from src/services.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Read the time from the Clock service.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|date-fns/)', message: 'The engine imports date-fns subpaths only.' },
          ],
        },
      ],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
]);
