const APP = '^apps/mobile/';
const TESTS = '\\.test\\.tsx?$|/testing/';

/** Under components/shared, from top to bottom. */
const SHARED = [
  'outbox',
  'payment',
  'messages',
  'ledger',
  'order',
  'draft',
  'product',
  'when',
  'places',
  'card',
  'person',
  'location',
  'map',
];

/** Any folder of components/ that no other row names. */
const AREA = `${APP}components/(?!shell/|shared/|ui/)`;

const APP_ROWS = [
  `${APP}app/`,
  `${APP}components/shell/`,
  AREA,
  ...SHARED.map((folder) => `${APP}components/shared/${folder}/`),
  `${APP}components/ui/`,
  `${APP}api/`,
  `${APP}stores/`,
  `${APP}lib/`,
  `${APP}styles/`,
];

/** No row imports from a row above it. */
function downwardOnly(name, rows) {
  return rows.slice(1).map((row, index) => ({
    name,
    severity: 'error',
    from: { path: row, pathNot: TESTS },
    to: { path: rows.slice(0, index + 1) },
  }));
}

module.exports = {
  forbidden: [
    ...downwardOnly('app-layers', APP_ROWS),
    {
      name: 'areas-stay-apart',
      severity: 'error',
      from: { path: `${AREA}([^/]+)/`, pathNot: TESTS },
      to: { path: AREA, pathNot: `${APP}components/$1/` },
    },
    {
      name: 'shared-folder-has-a-row',
      severity: 'error',
      from: {},
      to: { path: `${APP}components/shared/(?!(${SHARED.join('|')})/)` },
    },
    {
      name: 'own-imports-resolve',
      comment: 'An import that is not followed would escape every rule above.',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(@/|\\.)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/(dist|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.layers.json' },
  },
};
