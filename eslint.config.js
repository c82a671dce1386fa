import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each feature, and the features that it may import. */
const featureDependencies = {
  auth: [],
  players: [],
  pro: [],
  wallet: [],
  onboarding: ['auth', 'players'],
  notifications: ['players'],
  nearby: ['players'],
  highlights: ['players'],
  schedule: ['players'],
  tournaments: ['players', 'wallet'],
  rankings: ['players'],
  games: ['players'],
  stats: ['players', 'games', 'rankings'],
  chat: ['players', 'games'],
  settings: ['auth', 'players', 'pro', 'tournaments', 'highlights'],
  profile: ['players', 'games', 'stats', 'chat', 'highlights', 'schedule'],
  home: ['players', 'games', 'stats', 'schedule', 'pro'],
};

const layers = [
  { target: './functions/domain', from: '.', except: ['./functions/domain', './node_modules'] },
  { target: './functions', from: ['./src', './navigation', './scripts'] },
  { target: ['./src', './navigation'], from: './functions', except: ['./domain'] },
  { target: './src', from: './navigation' },
  { target: './src/{components,hooks,lib,services,theme}/**', from: './src/features' },
  ...Object.entries(featureDependencies).map(([feature, allowed]) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...allowed].map((name) => `./${name}`),
  })),
];

const noFirebase = {
  group: ['firebase/*', '**/lib/firebase.js', '**/lib/firestore.js'],
  message: "Reach Firebase through the feature's api.js.",
};
const noScreens = {
  regex: '/[A-Z]\\w*Screen\\.js$',
  caseSensitive: true,
  message: 'Only navigation/ imports screens.',
};
const noServer = {
  regex: '^(zod|luxon|@basketball/functions/(?!domain/))',
  message: 'This stays on the server.',
};
const noWholeLibrary = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/\\w+)$',
  message: 'Import one module: the bundler keeps everything that an import reaches.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [noWholeLibrary, ...patterns] }],
});

export default defineConfig([
  globalIgnores(['dist', '.local', '.expo', 'test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layers }],
      'import/no-named-as-default-member': 'off',
    },
    // This resolver follows packages' `exports`; it checks no types.
    settings: { 'import/resolver': { typescript: { extensions: ['.js', '.json'] } } },
  },
  { files: ['src/**'], ignores: ['**/*.test.js'], rules: forbid(noFirebase, noScreens, noServer) },
  {
    files: ['src/{lib,services}/**', 'src/features/*/{api,*Api}.js'],
    rules: forbid(noScreens, noServer),
  },
  {
    files: ['functions/domain/**'],
    rules: forbid({ group: ['firebase*', 'react*', 'node:*'], message: 'The domain stays pure.' }),
  },
  {
    files: ['{functions,scripts,tests,bench}/**', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'tests/{support,rules,backend}/**'],
    languageOptions: { globals: globals.jest },
  },
]);
