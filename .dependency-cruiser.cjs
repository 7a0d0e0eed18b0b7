const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'types'];
const APP = '^apps/(mobile|backoffice)/src';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...LAYERS.map((layer, index) => ({
      name: `${layer}-import-downwards`,
      severity: 'error',
      from: { path: `${APP}/${layer}/` },
      to: {
        path: `${APP}/(${['App\\.tsx', ...LAYERS.slice(0, index).map((above) => `${above}/`)].join('|')})`,
      },
    })),
    {
      name: 'apps-stand-alone',
      comment: 'An app shares code with the others only through core.',
      severity: 'error',
      from: { path: '^apps/([^/]+)/src' },
      to: { path: '^(apps/|packages/sandbox)', pathNot: '^apps/$1/' },
    },
    {
      name: 'core-stands-alone',
      severity: 'error',
      from: { path: '^packages/core' },
      to: { path: '^(apps/|packages/sandbox)' },
    },
    {
      name: 'features-meet-at-their-index',
      comment: 'Tables are open too, for foreign keys and joins.',
      severity: 'error',
      from: { path: '^apps/server/src/features/([^/]+)/' },
      to: {
        path: '^apps/server/src/features/',
        pathNot: ['^apps/server/src/features/$1/', '/(index|tables)\\.ts$'],
      },
    },
    {
      name: 'platform-and-gateways-know-no-feature',
      severity: 'error',
      from: { path: '^apps/server/src/(platform|gateways)/' },
      to: { path: '^apps/server/src/(features|wiring)/' },
    },
  ],
  options: {
    exclude: ['node_modules', '\\.test\\.tsx?$'],
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
