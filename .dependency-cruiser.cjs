const SERVER = '^apps/server/src/';
const APP = '^apps/mobile/';
const TESTS = '\\.test\\.tsx?$|/testing/';

/** From top to bottom. Each imports only from rows below its own, so the folders of one row stay apart. */
const SERVER_ROWS = [
  ['cli/'],
  ['demo/'],
  ['app.ts'],
  [
    'ordering/',
    'dispatch/',
    'paying/',
    'links/',
    'messages/',
    'accounts/',
    'notices/',
    'console/',
    'events/',
    'status/',
    'upkeep/',
  ],
  ['orders/'],
  ['ledger/', 'catalogue/', 'areas/', '(city/|cityThread.js)'],
  ['photos/', 'settings/'],
  ['people/'],
  ['http/'],
  ['services.ts'],
  ['ports/'],
  ['db/'],
  ['programFiles.ts', 'secrets.ts'],
].map((row) => row.map((part) => SERVER + part));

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
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'workspaces-share-only-core',
      severity: 'error',
      from: { path: '^((?:apps|packages)/[^/]+)/', pathNot: TESTS },
      to: { path: '^apps/', pathNot: '^$1/' },
    },
    ...SERVER_ROWS.flatMap((row, index) =>
      row.map((part) => ({
        name: 'server-layers',
        severity: 'error',
        from: { path: part, pathNot: TESTS },
        to: { path: SERVER_ROWS.slice(0, index + 1).flat(), pathNot: part },
      })),
    ),
    {
      name: 'server-folder-has-a-row',
      severity: 'error',
      from: {},
      to: { path: SERVER, pathNot: [...SERVER_ROWS.flat(), TESTS] },
    },
    {
      name: 'source-imports-no-tests',
      comment: 'Tests are free of the layers, so an import of one would be a way round them.',
      severity: 'error',
      from: { pathNot: TESTS },
      to: { path: TESTS, pathNot: 'node_modules' },
    },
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
