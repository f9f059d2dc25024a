const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_FILES = ['dev/**', 'test/**', 'benchmarks/**'];
const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}){1,2}$|(rgb|hsl)a?\\()/i';

function forbidDirectories(directories) {
  return {
    regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
    message: `This file must not import from ${directories.join(', ')}.`,
  };
}

const ICON_BARRELS = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB.',
};

const REACT_PACKAGES = {
  regex: '^(react|expo|@react-)',
  message: 'Models are pure: no React and no I/O.',
};

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {patterns: [ICON_BARRELS, ...patterns]},
    ],
  };
}

// Source obeys `patterns` and imports no tooling. Its tests may import test/.
function createLayerConfigs(directory, patterns) {
  return [
    {
      files: [`${directory}/*.{js,ts,tsx}`],
      ignores: TOOLING_FILES,
      rules: restrictImports([
        ...patterns,
        forbidDirectories(['dev', 'test', 'benchmarks']),
      ]),
    },
    {
      files: [`${directory}/*.test.{ts,tsx}`],
      ignores: TOOLING_FILES,
      rules: restrictImports([forbidDirectories(['dev', 'benchmarks'])]),
    },
  ];
}

const {plugins: typescriptPlugins} = reactNativeConfig.find(
  config => config.plugins?.['@typescript-eslint'],
);

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'test-results/',
      '**/.expo/',
      '.jest-inline-modules/',
      'services/database/migrations/',
    ],
  },
  // The project has no Flow, and the preset's Flow plugin predates ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {plugins: typescriptPlugins, linterOptions: {noInlineConfig: true}},
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  ...createLayerConfigs('**', []),
  ...createLayerConfigs('services/**', [
    forbidDirectories(['components', 'App']),
  ]),
  ...createLayerConfigs('models/**', [
    forbidDirectories(['components', 'services', 'App']),
    REACT_PACKAGES,
  ]),
  {
    files: ['App.tsx', '{components,services,models}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/artwork/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Color literals belong in stylesheets/ or in artwork.',
        },
      ],
    },
  },
];
