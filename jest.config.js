// Packages that publish only ES modules, JSX or Flow, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@dr.pogodin',
  '@op-engineering',
  '@sayem314',
  '@shopify',
  '@wuba',
  'echarts',
  'zrender',
  'marked',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,server}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNative.js'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
    },
  ],
};
