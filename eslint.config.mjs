import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];

const toolingImports = {
  regex: '^(\\.{1,2}/)+(dev|test|e2e|bench)/|^react-native-web|^react-dom',
  message: 'The phone app must not import development or test code.',
};

const nativeImports = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    ...[
      'app-auth',
      'blob-util',
      'image-picker',
      'keychain',
      'mmkv',
      'pdf',
      'permissions',
      'share',
    ].map(name => `react-native-${name}`),
    '**/platform/*',
    '!**/platform/PlatformServices',
  ],
  message: 'Use PlatformServices: only index.js imports the native adapters.',
};

/** The directories of src/ that each layer must not import. */
const forbiddenLayers = {
  domain: [
    'components',
    'hooks',
    'navigation',
    'runtime',
    'screens',
    'stores',
    'sync',
    'uploads',
  ],
  utils: [
    'components',
    'hooks',
    'navigation',
    'runtime',
    'screens',
    'stores',
    'sync',
    'uploads',
  ],
  api: [
    'components',
    'hooks',
    'navigation',
    'runtime',
    'screens',
    'stores',
    'sync',
    'uploads',
  ],
  components: [
    'api',
    'hooks',
    'navigation',
    'runtime',
    'screens',
    'stores',
    'sync',
    'uploads',
  ],
  stores: ['components', 'hooks', 'navigation', 'runtime', 'screens'],
  sync: ['components', 'hooks', 'navigation', 'runtime', 'screens', 'uploads'],
  uploads: ['components', 'hooks', 'navigation', 'runtime', 'screens', 'sync'],
  hooks: ['screens'],
  screens: ['api', 'runtime', 'stores', 'sync', 'uploads'],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

function restrictLayer([layer, forbiddenDirectories]) {
  const layerImports = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
    allowTypeImports: true,
    message: `src/${layer} must not import ${forbiddenDirectories.join(', ')}.`,
  };
  const reactImports = {
    regex: '^react',
    message: 'src/domain must not import React.',
  };
  return restrictImports(
    [`src/${layer}/**`],
    [
      toolingImports,
      nativeImports,
      layerImports,
      ...(layer === 'domain' ? [reactImports] : []),
    ],
  );
}

const hermesMessage = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: hermesMessage,
    })),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message:
        "React Native's implementation does not follow the URL standard.",
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {property: 'formatToParts'},
      {object: 'AbortSignal', property: 'any'},
      {object: 'AbortSignal', property: 'timeout'},
      {object: 'Array', property: 'fromAsync'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Object', property: 'groupBy'},
      ...[
        'DisplayNames',
        'ListFormat',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
        'supportedValuesOf',
      ].map(property => ({object: 'Intl', property})),
    ].map(restriction => ({...restriction, message: hermesMessage})),
  ],
};

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    '**/build',
    'test-results',
    'src/api/schema.ts',
  ]),
  typescriptEslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      ...hermesRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'src/config/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in the theme in src/config.',
        },
        {
          selector: 'ImportSpecifier[importKind="type"]',
          message: 'Use a separate `import type` statement.',
        },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], [toolingImports, nativeImports]),
  restrictImports(['src/platform/**'], [toolingImports]),
  Object.entries(forbiddenLayers).map(restrictLayer),
);
