import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'src/ must not import from dev/.' };

const NATIVE_IMPORTS = {
  group: [
    'expo',
    'expo-*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@rnmapbox/*',
    'react-native-compressor',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-restart',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-webview',
    '**/services/native/**',
  ],
  message: 'Only src/services/native/ imports native libraries; use the Device interface.',
};

const UNSTYLED_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Alert', 'Text'],
  message: 'Use components/Text and useConfirm.',
};

const LAYOUT_RULES = [
  {
    selector:
      'Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right).*)$/]',
    message: 'Use start and end: left and right swap in RTL on a phone only.',
  },
  {
    selector: "Property[key.name='textAlign'][value.value=/^(left|right)$/]",
    message: 'components/Text aligns by language.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a colour from src/theme.',
  },
  { selector: "Literal[value='web']", message: 'src/ has no code for the web platform.' },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', '.dev', 'src/api/generated']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [UNSTYLED_PRIMITIVES], patterns: [DEV_IMPORTS, NATIVE_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/services/native/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', ...LAYOUT_RULES] },
  },
);
