// Packages that ship only ES modules, Flow or JSX, and so must pass through Babel.
const UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@notifee',
  '@exodus',
  '@zip.js',
  'htmlparser2',
  'encoding-sniffer',
  'entities',
  'saxen',
  'image-dimensions',
  'country-to-currency',
  'dom(handler|utils|elementtype|-serializer)',
];

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // It offers its parts to `import` only.
    '^(@zip\\.js/.*)$': '<rootDir>/node_modules/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNBUILT.join('|')}))`],
};

const suites = (...folders) =>
  folders.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.{ts,tsx}`);

const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/__tests__/support/device/setup.ts'],
  testMatch,
});

const ON_BOTH_PHONES = [
  'app',
  'components',
  'services/backup',
  'services/files',
  'services/images',
  'services/reminders',
];

module.exports = {
  // With a cold cache, a file's first test also compiles every screen that it opens.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      testMatch: suites('domain', 'schemas', 'scripts', 'services/http', 'services/metadata'),
    },
    phone('ios', suites(...ON_BOTH_PHONES, 'stores', 'services/device')),
    phone('android', suites(...ON_BOTH_PHONES)),
  ],
};
