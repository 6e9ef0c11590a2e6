const PHONE_ONLY_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'expo',
  'expo-*',
  'react-native-blob-util',
  'react-native-config',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-sound',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-webrtc',
  'react-native-webview',
];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'The app must not import development or test code.',
};
const PHONE_ONLY_CODE = {
  group: [...PHONE_ONLY_LIBRARIES, '**/device/native', '**/device/native/**'],
  message:
    'Use DeviceServices. Only src/device/native imports phone-only libraries.',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/<name>: the barrel adds 2.3 MB of bytecode.',
  allowTypeImports: true,
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ICON_BARREL], patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'server',
    'build',
    '*.generated.ts',
    'test-results',
    'vendor',
  ],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            destructuredArrayIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
      },
    },
    {
      files: ['*.js'],
      env: { node: true, es2022: true },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...restrictImports(DEVELOPMENT_CODE, PHONE_ONLY_CODE),
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/device/native/**'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports(DEVELOPMENT_CODE),
    },
  ],
};
