/** Each layer of the app may import only the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['sync'],
  ['data'],
  ['pdf'],
  ['domain'],
];

function forbid(regex, message) {
  return { regex, message };
}

const DEV_CODE = forbid('(^|/)dev/', 'Product code never imports dev/.');

const DEVICE_LIBRARIES = forbid(
  [
    '^@bam\\.tech/',
    '^@dr\\.pogodin/',
    '^@react-native-(async-storage|community)/',
    '^@sayem314/',
    '^react-native-(image-picker|keychain|localize|permissions|quick-|share|sound|view-shot)',
    '^@/(specs|platform/native)',
  ].join('|'),
  'Only src/platform/ imports a device library. Use PlatformServices.',
);

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the barrel adds 2,000 modules.',
};

function forbidLayers(directories) {
  return forbid(
    `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    'This import points against the layer order.',
  );
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
    },
  };
}

function restrictAppImports(directory, patterns) {
  return restrictImports([`src/${directory}/**`], [DEVICE_LIBRARIES, ICON_BARREL, ...patterns]);
}

export const importRules = [
  restrictImports(['src/**'], [DEVICE_LIBRARIES, ICON_BARREL]),
  restrictImports(
    ['index.js', 'src/platform/**'],
    [forbidLayers(['screens', 'components', 'hooks', 'store', 'sync'])],
  ),
  ...LAYERS.slice(1).flatMap((layer, index) =>
    layer.map((directory) =>
      restrictAppImports(directory, [forbidLayers(LAYERS.slice(0, index + 1).flat())]),
    ),
  ),
  restrictAppImports('components/{atoms,molecules}', [
    forbidLayers(['screens', 'store', 'hooks/store', 'sync', 'data']),
    forbid('^react-redux$', 'Atoms and molecules take props and do not read the store.'),
  ]),
  restrictAppImports('{domain,pdf}', [
    forbidLayers(['screens', 'components', 'hooks', 'store', 'sync', 'data', 'platform']),
    forbid('^(react|axios|node:)', 'This layer imports no React and does no I/O.'),
  ]),
  restrictImports(
    ['console/src/**'],
    [
      forbid(
        '^@/(?!domain/|pdf|assets/|data/schema$)',
        'The console shares only the domain, the PDF, the assets and the API types.',
      ),
    ],
  ),
];
