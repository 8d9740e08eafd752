process.env.TZ = 'America/Sao_Paulo';

/** Packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@native-html',
  '@shopify/flash-list',
  'character-entities',
  'stringify-entities',
  'standard-navigation',
  'typebox',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The React Native build needs XMLHttpRequest, which the preset mocks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['android', 'ios'].map(buildProject),
  // The first render transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
