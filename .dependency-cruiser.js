const MODULES = 'apps/server/src/modules';

// A module may import only the modules before it.
const moduleOrder = Object.entries({
  core: ['auth', 'organisation', 'files', 'ledger'],
  workforce: ['attendance', 'location', 'compensation', 'performance-reviews', 'assets', 'offboarding'],
  trade: ['contacts', 'documents', 'catalogue', 'inventory', 'payments', 'stock-docs', 'sales'],
  reporting: ['reports', 'financial-mode', 'dashboards', 'imports', 'audit', 'exports'],
}).flatMap(([group, names]) => names.map((name) => `${group}/${name}`));

const rules = [
  ...moduleOrder.map((name, index) => ({
    name: 'module-order',
    from: { path: `^${MODULES}/${name}/` },
    to: { path: `^${MODULES}/`, pathNot: `^${MODULES}/(${moduleOrder.slice(0, index + 1).join('|')})/` },
  })),
  {
    name: 'module-entry-point',
    from: { path: `^${MODULES}/([^/]+/[^/]+)/` },
    to: { path: `^${MODULES}/`, pathNot: [`^${MODULES}/$1/`, `^${MODULES}/[^/]+/[^/]+/index\\.ts$`] },
  },
  { name: 'platform-imports-no-module', from: { path: '^apps/server/src/platform/' }, to: { path: `^${MODULES}/` } },
  {
    name: 'product-imports-no-tooling',
    from: { path: ['^(apps/mobile|apps/server|packages/[^/]+)/src/', '^apps/mobile/index'] },
    to: { path: ['^(apps|packages)/[^/]+/(test|dev|benchmark)/', '^apps/preview/'] },
  },
  { name: 'app-imports-no-server', from: { path: '^apps/mobile/src/' }, to: { path: '^apps/server/' } },
  { name: 'package-imports-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  { name: 'domain-imports-no-contract', from: { path: '^packages/domain/' }, to: { path: '^packages/contract/' } },
  {
    name: 'only-entry-imports-device-implementations',
    from: { path: '^apps/mobile/src/', pathNot: '^apps/mobile/src/device/expo/' },
    to: { path: '^apps/mobile/src/device/expo/' },
  },
  { name: 'no-runtime-cycle', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: ['node_modules', '/dist/', '/\\.expo/', '^apps/mobile/(android|ios)/'],
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'node', 'default'] },
  },
};
