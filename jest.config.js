// Packages that ship only ES modules, JSX or Flow, which Babel must compile for Jest.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@formatjs',
  'uuid',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(bench|dist|dist-native)/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`, '/react-native-reanimated/plugin/'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file compiles React Native's lazily required components.
  testTimeout: 120_000,
};
