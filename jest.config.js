/** Name prefixes of the packages that ship ES modules, JSX, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  '@backpackapp-io',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  'expo',
  'lucide-react-native',
  'react-native',
  'sql-template-tag',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const [, ...babelPluginPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/screens/support/stylesheet.ts',
      // Metro loads these from source too; their worklets do not survive the CommonJS build.
      '^(@gorhom/bottom-sheet|@backpackapp-io/react-native-toast)$': '$1/src',
    },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/.*/lib/commonjs/.*\\.js$',
      ...babelPluginPatterns,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its components lazily, so the first test of a cold run includes their compilation.
  testTimeout: 120_000,
};
