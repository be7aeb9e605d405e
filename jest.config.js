const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  '@rn-primitives',
  'gifted-charts-core',
  'lucide-react-native',
];

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Screen and adapter tests run once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/native-modules.ts',
      '<rootDir>/test/setup/console.ts',
    ],
    transform: {
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...PATH_ALIASES,
      // Metro resolves the source of these packages; their CommonJS builds break worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/property-tests.ts'],
      moduleNameMapper: PATH_ALIASES,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
