// These packages ship untranspiled JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@gorhom',
  '@exodus',
  '@?firebase',
  'p-timeout',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

function defineNodeProject(name, options) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    modulePathIgnorePatterns: ['<rootDir>/.local'],
    transformIgnorePatterns: ['/node_modules/(?!(@exodus|p-timeout)/)'],
    transform: {
      '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.js'],
    ...options,
  };
}

function definePhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/.local'],
    // Metro reads these packages' sources; their CommonJS builds have broken worklets.
    moduleNameMapper: {
      '^(react-native-draggable-flatlist|@gorhom/bottom-sheet)$': '<rootDir>/node_modules/$1/src',
    },
    transformIgnorePatterns,
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  };
}

export default {
  testTimeout: 120000,
  projects: [
    defineNodeProject('unit'),
    defineNodeProject('server', {
      setupFilesAfterEnv: ['<rootDir>/test/server/setup.js'],
      globalSetup: '<rootDir>/test/server/globalSetup.js',
      globalTeardown: '<rootDir>/test/server/globalTeardown.js',
    }),
    defineNodeProject('release'),
    definePhoneProject('ios'),
    definePhoneProject('android'),
  ],
};
