const sharedOptions = {
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
};

/** Screens and device adapters, on one platform's preset. */
function createPlatformProject(platform, otherPlatform) {
  // The preset's Babel caller, with React Compiler turned on as it is in a build.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
    { ...sharedOptions, displayName: 'build', testMatch: ['<rootDir>/test/build/**/*.test.ts'] },
  ],
};
