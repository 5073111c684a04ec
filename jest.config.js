const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  '@gorhom',
  'uuid',
  'fflate',
];

const sharedOptions = {
  // The domain package takes its dependencies from the app, as it does in the bundle.
  moduleNameMapper: {
    '^(fflate|moment-timezone|papaparse|uuid|zod)$': '<rootDir>/node_modules/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/unmountAfterEach.js'],
}));

// Store and service tests need no renderer, and some of them reach a real server.
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/test/unit'],
};

module.exports = {
  testTimeout: 120_000,
  // Each screen test loads the whole app. With this limit, Jest always runs tests in workers and
  // replaces one that has grown.
  workerIdleMemoryLimit: '1500MB',
  projects: [...phoneProjects, nodeProject],
};
