const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'uuid',
  'color',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
};
