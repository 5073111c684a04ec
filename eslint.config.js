const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const boundaryZones = [
  { target: './src', from: ['./dev', './test'] },
  { target: './src', from: './server', except: ['./domain'] },
  { target: './src/!(device)/**', from: './src/device' },
  { target: './server/src', from: ['./server/dev', './server/test', './server/bench'] },
  { target: './server/domain', from: ['./server/src', './src'] },
  {
    target: './server/src/{db,http,jobs,mail,storage}/**',
    from: './server/src/features',
  },
  { target: './server/src/features/media', from: './server/src/features/publishing' },
];

const noWebCheck = {
  selector: "BinaryExpression > Literal[value='web']",
  message: 'src/ is built for the phone. Hand a browser stand-in in from dev/.',
};

const noColorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/]',
  message: 'Color literals belong in src/theme/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.d.ts', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Both rules parse every imported package, and neither reads package exports.
      'import/namespace': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: 'fetch is not pinned. Use the API client.' },
      ],
      'no-restricted-syntax': ['error', noWebCheck, noColorLiteral],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', noWebCheck] } },
  {
    files: ['server/**', 'scripts/**', 'plugins/**', 'test/**', '**/*.config.js'],
    ignores: ['server/domain/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['server/domain/**'], rules: { 'import/no-nodejs-modules': 'error' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
