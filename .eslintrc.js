// A layer may import only from the layers listed after it.
const LAYERS = [
  'index.js',
  'App.tsx',
  'screens',
  'controls',
  'contexts',
  'routes.ts',
  'theme.ts',
  'services',
  'model',
  'text',
  'audio',
  'theory',
  'assets',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'dev', 'test', 'server'],
  message: 'Imports must point down the layer list in .eslintrc.js.',
}));

const deviceAdapterZone = {
  target: ['App.tsx', 'screens', 'controls', 'contexts'],
  from: 'services/device',
  message: 'Use the interface from useServices() instead of a native adapter.',
};

const serverZone = { target: 'server', from: ['dev', 'test'] };

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'test-results'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, deviceAdapterZone, serverZone] },
    ],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['audio/**', 'theory/**', 'model/**', 'text/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-native'] },
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { browser: true, node: true } },
    { files: ['server/**'], env: { node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
