// A zone with daylight saving time, so that schedule tests cover both changes.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
      modulePathIgnorePatterns: ['<rootDir>/build/'],
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation|@sayem314|@noble))',
      ],
    },
    {
      displayName: 'e2e',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.ts',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.ts',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/build/'],
    },
  ],
};
