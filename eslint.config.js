const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const USER_INTERFACE_DIRECTORIES = ['components', 'hooks', 'context'];
const SCREEN_DIRECTORIES = ['screens', 'navigation'];

const NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
];

const TEXT_PROPS =
  'label|title|subtitle|message|placeholder|hint|unit|aria-label';

function restrictImports(files, { directories, packages }) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packages,
          patterns: [
            {
              regex: `^(\\.\\.?/)+(${[...DEVELOPMENT_DIRECTORIES, ...directories].join('|')})/`,
              message: 'This import breaks the layers in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },

  restrictImports(['index.js', 'src/services/**'], {
    directories: [],
    packages: [],
  }),
  restrictImports(['src/*', 'src/{screens,navigation,config}/**'], {
    directories: ['services'],
    packages: NATIVE_PACKAGES,
  }),
  restrictImports(['src/{components,hooks,context}/**'], {
    directories: ['services', 'screens'],
    packages: NATIVE_PACKAGES,
  }),
  restrictImports(['src/{store,report,i18n,notifications}/**'], {
    directories: [
      'services',
      ...SCREEN_DIRECTORIES,
      ...USER_INTERFACE_DIRECTORIES,
    ],
    packages: [...NATIVE_PACKAGES, 'react', 'react-native'],
  }),
  restrictImports(['src/domain/**'], {
    directories: [
      'services',
      'store',
      'report',
      'i18n',
      'notifications',
      ...SCREEN_DIRECTORIES,
      ...USER_INTERFACE_DIRECTORIES,
    ],
    packages: [...NATIVE_PACKAGES, 'react', 'react-native', 'i18next'],
  }),

  {
    files: ['src/**/*.jsx'],
    ignores: ['**/__tests__/**'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'JSXText[value=/\\S/]',
            'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
            `JSXAttribute[name.name=/^(${TEXT_PROPS})$/] > Literal`,
          ].join(', '),
          message: 'Move literal text to src/i18n/locales and use t().',
        },
      ],
    },
  },
  {
    files: ['test/**', '**/__tests__/**'],
    languageOptions: {
      globals: {
        afterAll: 'readonly',
        afterEach: 'readonly',
        beforeAll: 'readonly',
        beforeEach: 'readonly',
        describe: 'readonly',
        expect: 'readonly',
        jest: 'readonly',
        setTimeZone: 'readonly',
        test: 'readonly',
      },
    },
  },
  {
    files: ['dev/**', 'test/**', 'scripts/**', '**/__tests__/**'],
    languageOptions: {
      globals: {
        btoa: 'readonly',
        Buffer: 'readonly',
        getComputedStyle: 'readonly',
        Image: 'readonly',
        MutationObserver: 'readonly',
        performance: 'readonly',
        XMLSerializer: 'readonly',
      },
    },
  },
];
