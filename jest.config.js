const preset = require('@react-native/jest-preset');

const ES_MODULE_PACKAGES = [
  '(?:jest-)?react-native[\\w-]*',
  '@react-native[\\w-]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(displayName, defaultPlatform, directories) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: directories.map(directory => `<rootDir>/test/${directory}/**/*.test.js`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(?:${ES_MODULE_PACKAGES.join('|')})/)`],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
  };
}

module.exports = {
  // The first render of each worker also compiles React Native.
  testTimeout: 120_000,
  projects: [
    createProject('logic', 'ios', ['utils', 'store', 'native']),
    createProject('ios', 'ios', ['screens']),
    createProject('android', 'android', ['screens']),
  ],
};
