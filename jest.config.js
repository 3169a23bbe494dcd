const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'standard-navigation',
];

function createProject(displayName, platform, testDirectories) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName,
    testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.{ts,tsx}`),
    testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/benchmarks'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

function createPlatformProject(platform) {
  return {
    ...createProject(platform, platform, ['acceptance', 'screens', 'device', 'widgets']),
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setupLibraries.js',
      '<rootDir>/tests/support/failOnConsole.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores runs the files one after another.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    createProject('node', 'ios', ['domain', 'database', 'calendarStore']),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
