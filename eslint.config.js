const { readdirSync } = require('node:fs');
const path = require('node:path');

const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const importSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');
const typescript = require('typescript-eslint');

/** A folder of app/ imports only from those after it. */
const LAYERS = [
  'Routes',
  'Screens',
  'Components',
  'Hooks',
  'Contexts',
  'Stores',
  'Storage',
  'Services',
  'Locales',
  'Planning',
  'Constants',
  'Types',
];

const NOT_SHIPPED = { regex: '(^|/)(test|dev|bench)/', message: 'A release holds none of these.' };

function importRules(layer, index) {
  const above = LAYERS.slice(0, index).join('|');
  const screens = readdirSync(path.join(__dirname, 'app/Screens')).join('|');
  const patterns = [
    NOT_SHIPPED,
    above && { regex: `^(@|(\\.\\./)+)(${above})/`, message: `It lies above ${layer}.` },
    layer === 'Screens' && {
      regex: `^(@Screens|(\\.\\./)+(${screens}))/`,
      message: 'What two screens share belongs in Components.',
    },
    layer === 'Planning' && { regex: '^@?(react|expo)', message: 'Planning is pure.' },
  ].filter(Boolean);
  return {
    files: [`app/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const TEXT_PROPS =
  '/^(label|title|hint|message|detail|aside|placeholder|aria-label|accessibility(Label|Hint))$/';
const WORDS = '/[A-Za-z]{2}/';
const STRING = `Literal[value=${WORDS}]`;
const TEXT_PROP = `JSXAttribute[name.name=${TEXT_PROPS}]`;
const SHOWN = `:matches(JSXElement, ${TEXT_PROP}) > JSXExpressionContainer`;
const BARE_STRINGS = [
  `JSXText[value=${WORDS}]`,
  `${TEXT_PROP} > ${STRING}`,
  `${SHOWN} > ${STRING}`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > ${STRING}`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
  `Property[key.name=${TEXT_PROPS}] > Literal[value=/^[A-Z]| /]`,
].map((selector) => ({ selector, message: 'Words that users meet come from a translation key.' }));

const MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'Locale',
  'DisplayNames',
].map((property) => ({
  object: 'Intl',
  property,
  message: 'Hermes lacks it.',
}));

module.exports = typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort, 'unused-imports': unusedImports },
    rules: {
      'simple-import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation's routes are typed by merging into a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      eqeqeq: 'error',
    },
  },
  { files: ['**/*.js', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', 'App.tsx', 'app/**/*.{ts,tsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    rules: {
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Nothing is logged, so no task or event can leak that way.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'crypto',
        'Temporal',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'confirm',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
      ],
      'no-restricted-syntax': ['error', ...BARE_STRINGS],
      'no-restricted-imports': ['error', { patterns: [NOT_SHIPPED] }],
    },
  },
  LAYERS.map(importRules),
  {
    files: ['app/Planning/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Planning is handed the time.',
        },
      ],
    },
  },
);
