const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** For each directory of `src/`, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: [
    'features',
    'shared',
    'store',
    'services',
    'i18n',
    'interfaces',
    'domain',
  ],
  features: ['shared', 'store', 'services', 'i18n', 'interfaces', 'domain'],
  shared: ['store', 'services', 'i18n', 'interfaces', 'domain'],
  store: ['services', 'domain'],
  services: ['database', 'api', 'pdf', 'interfaces', 'domain'],
  database: ['interfaces', 'domain'],
  api: ['interfaces', 'domain'],
  pdf: ['i18n', 'domain'],
  adapters: ['interfaces', 'domain'],
  interfaces: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers],
  }),
);

const featureZones = readdirSync(join(__dirname, 'src/features')).map(
  feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature],
    message:
      'Features reach each other by navigation. Move common UI to src/shared.',
  }),
);

const HERMES_MESSAGE = 'Not available in Hermes.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'android',
    'ios',
    'backend',
    'build',
    'output',
    '*.generated.ts',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          ...featureZones,
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'crypto',
            'document',
            'structuredClone',
            'TextDecoder',
            'window',
          ].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { object: 'AbortSignal', property: 'timeout' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Object', property: 'groupBy' },
            { property: 'toSorted' },
          ].map(property => ({ ...property, message: HERMES_MESSAGE })),
        ],
      },
    },
  ],
};
