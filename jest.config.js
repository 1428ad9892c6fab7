const alias = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/tests/bench/peers/'];

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'sonner-native',
  'lucide-react-native',
];

/** Components render once as each phone platform, on the real CanvasKit. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/tests/support/phone-setup.ts',
  ],
  transform: {
    '\\.mjs$': 'babel-jest',
    // Jest cannot run `import()`.
    'deferred\\.tsx$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  modulePathIgnorePatterns,
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: {
    ...alias,
    // Phones bundle its source. In the prebuilt copy Babel cannot tell which callbacks are worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/support/seed.ts'],
      moduleNameMapper: alias,
      modulePathIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
