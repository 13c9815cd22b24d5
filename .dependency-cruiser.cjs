const TESTS = '\\.test\\.tsx?$|/testing/';

/** Each layer of the app may import only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'services'];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
    {
      name: 'core-is-pure',
      comment: 'Both the app and the server run core, so it does no I/O and imports neither.',
      from: { path: '^core/', pathNot: TESTS },
      to: { pathNot: '^core/|node_modules/(zod|date-fns|libphonenumber-js)/' },
    },
    {
      name: 'core-through-its-index',
      from: { pathNot: '^core/' },
      to: { path: '^core/', pathNot: '^core/src/index\\.ts$' },
    },
    { name: 'server-without-the-app', from: { path: '^server/' }, to: { path: '^mobile/' } },
    { name: 'app-without-the-server', from: { path: '^mobile/', pathNot: TESTS }, to: { path: '^server/' } },
    {
      name: 'features-through-their-index',
      from: { path: '^server/src/([^/]+)', pathNot: TESTS },
      to: { path: '^server/src/[^/]+/', pathNot: '^server/src/($1/|platform/|[^/]+/index\\.ts$)' },
    },
    {
      name: 'platform-knows-no-feature',
      from: { path: '^server/src/platform/', pathNot: TESTS },
      to: { path: '^server/src/', pathNot: '^server/src/platform/' },
    },
    {
      name: 'no-test-code-in-the-product',
      from: { path: '^(core|server|mobile)/', pathNot: TESTS },
      to: { path: `^(core|server|mobile)/.*(${TESTS})|^(e2e|bench)/`, pathNot: 'node_modules' },
    },
    ...APP_LAYERS.slice(1).map((layer, index) => ({
      name: `${layer}-import-downward`,
      from: { path: `^mobile/${layer}/`, pathNot: TESTS },
      to: { path: `^mobile/(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
    })),
    { name: 'every-import-resolves', from: { pathNot: TESTS }, to: { couldNotResolve: true } },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
