import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { folderOrderRule } from './scripts/folder-order-rule.js';

// In both lists a folder may import only the folders before it.
const MODEL_ORDER = [
  'activity',
  'accounts',
  'vehicles',
  'transports',
  'handovers',
  'orders',
  'calendar',
  'overview',
];
const FEATURE_ORDER = [
  // Parts that several subjects use
  'directory',
  'activity',
  'outbox',
  'photos',
  'sign-off',
  'sync',
  'condition',
  'notifications',
  'account',
  // Subjects
  'vehicles',
  'yard',
  'handover',
  'transports',
  'inspections',
  'orders',
  'calendar',
  'pipeline',
  'locations',
  'users',
  'network',
  'data',
  'settings',
  // Screens that join subjects
  'fleet',
  'planning',
  'search',
  'more',
  'home',
  'shell',
];

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', '**/__mocks__/**', 'e2e/**'];

const ban = (regex, message, rest) => ({ regex, message, ...rest });
const NO_SERVER = ban('^(\\.\\./)+server/', 'The app reaches the server only over HTTP.');
const NO_APP = ban('^((\\.\\./)+|@yardline/)mobile(/|$)', 'Rules that both sides need belong in domain/.');
const DOMAIN_BY_NAME = ban('^(\\.\\./)+domain/', 'Import it as @yardline/domain/….');
const ONLY_RULES = ban(
  '^(?!\\./|(zod|luxon|big\\.js)$)',
  'domain/ holds rules alone: it imports neither side, and nothing that does I/O.',
);
const NO_NODE = ban(`^(node:|(${builtinModules.join('|')})$)`, 'Node’s modules do not exist on a phone.');
const NO_SQL = ban('^(kysely|pg)(/|$)', 'Queries belong in server/models/.');
const NO_HTTP = ban('^@?fastify|/routes/', 'HTTP belongs in server/routes/.');
const NO_REACT = ban(
  '^(react|react-dom|react-native|react-redux)(/|$)',
  'The outbox runs without React. Its hooks and screens belong in features/.',
);
const NO_FEATURES = ban(
  '^(@/|(\\.\\./)+)(features|app)/',
  'Features use the shared folders, never the other way round.',
);
const ONE_ICON_FONT = ban('^@expo/vector-icons$', 'This ships 19 fonts. Import @expo/vector-icons/Ionicons.');

const SERVER = [NO_APP, DOMAIN_BY_NAME];
const APP = [NO_SERVER, DOMAIN_BY_NAME, NO_NODE, ONE_ICON_FONT];

const boundary = (folder, patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const local = { rules: { 'folder-order': folderOrderRule } };
const foldersInOrder = (root, order) => ({
  files: [`${root}/**/*.{ts,tsx}`],
  ignores: TESTS,
  plugins: { local },
  rules: { 'local/folder-order': ['error', { root, order }] },
});

// Import cycles and unused code are knip's to find: it reads the whole graph once.
export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', 'test-results', '**/expo-env.d.ts']),
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**'],
    extends: [expo],
    // The compiler and knip check imports already, and these rules parse every imported package again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  boundary('domain', [ONLY_RULES]),
  {
    files: ['domain/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'process', 'console', 'window', 'localStorage'] },
  },
  boundary('server', SERVER),
  boundary('server/routes', [...SERVER, NO_SQL]),
  {
    files: ['server/routes/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
          message: NO_SQL.message,
        },
      ],
    },
  },
  boundary('server/models', [...SERVER, NO_HTTP]),
  foldersInOrder('server/models', MODEL_ORDER),
  boundary('mobile', [...APP, NO_FEATURES]),
  boundary('mobile/{app,features}', APP),
  { ...boundary('mobile', APP), files: ['mobile/index.ts'] },
  {
    files: ['mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'Phones refuse text outside a Text, though the web shows it.',
        },
      ],
    },
  },
  boundary('mobile/outbox', [...APP, NO_FEATURES, NO_REACT]),
  foldersInOrder('mobile/features', FEATURE_ORDER),
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-globals': ['error', 'fit', 'fdescribe', 'xit', 'xtest', 'xdescribe'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(only|skip|skipIf|runIf|fixme|todo)$/]:has(Identifier[name=/^(it|test|describe)$/])',
          message: 'Every test runs, every time.',
        },
      ],
    },
  },
);
