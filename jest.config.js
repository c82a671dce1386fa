const esModules = ['any-ascii', 'p-timeout'];
const phoneModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
];
const transformOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const nodeProject = (displayName, testMatch, setup) => ({
  displayName,
  testMatch,
  transformIgnorePatterns: transformOnly(esModules),
  setupFilesAfterEnv: [`<rootDir>/tests/support/${setup}.js`],
});

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,navigation}/**/*.screen.test.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: transformOnly([...esModules, ...phoneModules]),
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.js'],
});

export default {
  testTimeout: 90_000,
  projects: [
    nodeProject('unit', ['<rootDir>/{src,functions,scripts}/**/!(*.screen).test.js'], 'setupUnit'),
    phoneProject('ios'),
    phoneProject('android'),
    nodeProject('rules', ['<rootDir>/tests/rules/**/*.test.js'], 'setupUnit'),
    nodeProject('backend', ['<rootDir>/tests/backend/**/*.test.js'], 'setupBackend'),
  ],
};
