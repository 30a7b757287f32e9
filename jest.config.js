const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'uuid',
  'd3-',
];

const GESTURE_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

const sharedOptions = {
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    // As in Metro, the library loads from its source: its CommonJS build cannot become worklets.
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      '^react-native-gesture-handler$': `${GESTURE_SOURCE}/index.ts`,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_SOURCE}/jestUtils`,
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_SOURCE}/components/$1`,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Code without React Native imports skips that preset, which starts slowly.
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
