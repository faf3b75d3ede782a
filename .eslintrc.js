const toolingImports = {
  group: [
    '**/dev/**',
    '**/test/**',
    '**/bench/**',
    '**/scripts/**',
    'react-dom',
    'react-native-web',
  ],
  message: 'src/ must build without the tooling and the browser preview.',
};
const adapterImports = {
  group: ['**/services/**'],
  message: 'Only index.js imports src/services/. Use the Services interfaces.',
};
const deviceImports = {
  group: [
    '**/specs/**',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@sayem314/*',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-launcher-kit',
    'react-native-nitro-*',
    'react-native-tcp-socket',
    'react-native-vision-camera*',
    'react-native-webview',
    'react-native-worklets',
  ],
  message: 'Only src/services/ imports native modules and device libraries.',
};
const reactImports = {
  group: [
    'react',
    'react-native',
    '**/components/**',
    '**/hooks/**',
    '**/screens/**',
  ],
  message: 'stores/, api/ and utils/ are plain TypeScript.',
};
const zodEntryPoint = {
  name: 'zod',
  message: 'Import zod/v3: the default entry point bundles 63 locale files.',
};

// no-restricted-imports sees only static imports.
const dynamicImports = {
  selector: "ImportExpression, CallExpression[callee.name='require']",
  message: 'Use a static import, which the import rules can check.',
};

// @types/react declares these globally, so tsc accepts them without the DOM library.
const domTypes = {
  selector:
    'TSTypeReference > Identifier[name=/^((HTML|SVG).*Element|Element|Document|(Mouse|Keyboard|Pointer|Touch)Event)$/]',
  message: 'Browser code belongs in dev/.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: [zodEntryPoint], patterns }],
  };
}

const testFiles = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/android/', '!.eslintrc.js'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...testFiles, 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        ...restrictImports(toolingImports, adapterImports, deviceImports),
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'window',
          'document',
          { name: 'URL', message: 'Import react-native-url-polyfill.' },
          { name: 'Buffer', message: 'Hermes has no Buffer. Import buffer.' },
        ],
        'no-restricted-syntax': ['error', dynamicImports, domTypes],
        'no-restricted-properties': [
          'error',
          { object: 'Platform', property: 'OS' },
          { object: 'Platform', property: 'select' },
        ],
      },
    },
    {
      files: ['src/services/**'],
      excludedFiles: testFiles,
      rules: restrictImports(toolingImports),
    },
    {
      files: ['src/stores/**', 'src/api/**', 'src/utils/**'],
      excludedFiles: testFiles,
      rules: restrictImports(
        toolingImports,
        adapterImports,
        deviceImports,
        reactImports,
      ),
    },
    {
      // Defers the import of the camera library.
      files: ['src/services/presenceCamera/loadCameraSession.ts'],
      rules: { 'no-restricted-syntax': ['error', domTypes] },
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'Browser code belongs in dev/.' },
        ],
      },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
