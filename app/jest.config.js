const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@?firebase',
  '@bugsnag',
  '@exodus',
  '@gluestack',
  '@gorhom',
  '@legendapp',
  '@lobehub',
  '@shopify',
  '@zip.js',
  'd3-',
  'internmap',
  'lucide-react-native',
  'p-limit',
  'quick-lru',
  'yocto-queue',
];

const babelFor = (platform) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'metro', platform },
  },
];

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: {
    '\\.[jt]sx?$': babelFor(platform),
    '\\.mjs$': babelFor(platform),
    '\\.webp$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  fakeTimers: { now: new Date('2027-01-07T13:00').getTime() },
  setupFilesAfterEnv: ['<rootDir>/src/testing/clock.js', '<rootDir>/src/testing/nativeModules.js'],
  moduleNameMapper: {
    '^@/(.*)': '<rootDir>/src/$1',
    '^@assets/(.*)': '<rootDir>/assets/$1',
    // Its exports have only the "import" condition, which Metro uses and Jest does not.
    '^@zip.js/.*': '<rootDir>/../node_modules/$0',
  },
});

// Every test runs as on iOS. Those of whole flows run as on Android too.
export default {
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    phone('ios', ['**/*.test.js', '!**/*.android.test.js']),
    phone('android', ['**/*.flow.test.js', '**/*.android.test.js']),
  ],
};
