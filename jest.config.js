const ALL_TESTS = '<rootDir>/**/*.test.{ts,tsx}';
const DEVICE_TESTS = '<rootDir>/services/device/**/*.test.{ts,tsx}';

// The tests that run without React Native, which is much faster.
const NODE_TEST_PATTERN =
  '(models|services(?!/device/)|test|benchmarks|scripts)/.*\\.test\\.ts$';

// Packages that ship untranspiled code or only ES modules.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'uuid',
  'supercluster',
  'kdbush',
  'fast-check',
  'pure-rand',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(server|build|test-results)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/testingLibrary.ts',
    ],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/setup/SvgFile.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: [ALL_TESTS],
      testPathIgnorePatterns: [`<rootDir>/(?!${NODE_TEST_PATTERN})`],
    },
    {
      ...createPhoneProject('ios'),
      testMatch: [ALL_TESTS],
      testPathIgnorePatterns: [
        '/node_modules/',
        `<rootDir>/${NODE_TEST_PATTERN}`,
      ],
    },
    {...createPhoneProject('android'), testMatch: [DEVICE_TESTS]},
  ],
};
