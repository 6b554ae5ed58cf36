const { availableParallelism } = require('node:os');
const { resolve } = require('node:path');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@sentry',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'firebase',
  '@firebase',
];
const modulePathIgnorePatterns = ['<rootDir>/(mobile|functions|dev/app|dev/functions)/dist'];

/** `*.test.tsx` drives screens on both platforms. `*.test.ts` of the phone's services runs on one. */
function createPhoneProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns,
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.(m?[jt]sx?)$': [transformer, { ...babelOptions, configFile: resolve('mobile/babel.config.js') }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      '\\.css$': '<rootDir>/tests/support/mocks/stylesheet.cjs',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
  };
}

const SCREEN_TESTS = ['<rootDir>/**/*.test.tsx'];
const PHONE_SERVICE_TESTS = ['<rootDir>/mobile/**/*.test.ts', '<rootDir>/tests/fault-injection/**/*.test.ts'];

module.exports = {
  testTimeout: 120_000,
  // The emulators need cores too, and they serve every worker.
  maxWorkers: availableParallelism() >= 4 ? 3 : 2,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/mobile/', '<rootDir>/tests/fault-injection/'],
      modulePathIgnorePatterns,
      transform: { '\\.(ts|m?js)$': '<rootDir>/tests/support/esbuildTransform.cjs' },
      // These packages ship only as ES modules.
      transformIgnorePatterns: [
        '/node_modules/(?!(stemmer|normalize-url|oauth2-mock-server|is-plain-obj|encoding-sniffer|@exodus)/)',
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupNode.ts'],
    },
    createPhoneProject('ios', [...SCREEN_TESTS, ...PHONE_SERVICE_TESTS]),
    createPhoneProject('android', SCREEN_TESTS),
  ],
};
