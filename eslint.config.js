const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'screens', 'components', 'state', 'tasks', ['database', 'services'], 'domain'].map(
  (layer) => [layer].flat(),
);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((directories, index) => ({
    target: directories.map((directory) => `src/${directory}`),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map((directory) => `src/${directory}`),
    message: 'Imports run one way: app, screens, components, state, tasks, database and services, domain.',
  })),
  { target: ['src', 'index.tsx'], from: 'dev', message: 'The phone app imports nothing from dev/.' },
  {
    target: ['dev/**', 'src/!(services)/**', 'src/services/*.ts'],
    from: 'src/services/device',
    message: 'Only the phone entry point reaches the device services.',
  },
];

const DEVICE_MODULES = {
  regex: '^(expo(-(?!font$|status-bar$).*)?|@react-native-community/datetimepicker)(/.*)?$',
  allowTypeImports: true,
  message: 'Use a service. Only src/services/device/ and src/widgets/ import native modules.',
};

const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
  message: 'Use the primitives in src/components/ui/.',
};

const PHONE_SYNTAX = [
  { selector: "MemberExpression[property.name='toSorted']", message: 'Hermes lacks toSorted.' },
  {
    selector:
      "MemberExpression[property.name='formatToParts']:not([object.callee.property.name='DateTimeFormat'])",
    message: 'Hermes on iOS lacks NumberFormat.formatToParts.',
  },
  { selector: "Identifier[name='__DEV__']", message: 'Development code belongs in dev/.' },
  { selector: "BinaryExpression > Literal[value='web']", message: 'src/ has no browser branch.' },
];

const TOKEN_SYNTAX = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a color from src/constants/.' },
  {
    selector: 'Property[key.name=/^(fontSize|border\\w*Radius)$/] > Literal.value[value!=0]',
    message: 'Use a token from src/constants/.',
  },
  { selector: "Property[key.name='fontWeight']", message: 'Use a font family from src/constants/.' },
];

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/dist', '**/.expo', 'src/database/migrations']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'max-params': ['error', 3],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // tsc covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX, ...TOKEN_SYNTAX],
      'no-restricted-imports': ['error', { paths: [RAW_COMPONENTS], patterns: [DEVICE_MODULES] }],
    },
  },
  {
    files: ['src/constants/**', 'src/widgets/**'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_SYNTAX] },
  },
  {
    files: ['src/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }] },
  },
  { files: ['src/services/device/**', 'src/widgets/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand|tanstack)', message: 'Domain rules are pure.' }] },
      ],
    },
  },
  {
    files: ['*.js', '{dev,plugins,scripts,benchmarks,tests}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  // The peer library is installed only by the benchmark command.
  { files: ['benchmarks/layout/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
