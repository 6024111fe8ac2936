// The app's layers: routes → features → core and ui → platform.

const layer = (names) => `^app/src/(${names})/`;
const packages = (names) => `(^|/)node_modules/(${names.join('|')})/`;
const rule = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

const tests = '\\.test\\.tsx?$|/(test|tests|testing|__mocks__)/';

// Packages that reach the device, as opposed to those that only draw.
const nativeCapabilities = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-(calendar|camera|clipboard|contacts|crypto|document-picker|file-system|haptics|image-manipulator|image-picker)',
  'expo-(local-authentication|localization|notifications|secure-store|sharing)',
  'react-native-(keychain|view-shot)',
  'heic-to',
  'html2canvas-pro',
  'idb-keyval',
];

export default {
  forbidden: [
    rule(
      'no-cycles',
      'Modules do not import each other in a circle.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    rule('resolvable', 'Every import leads to a file.', {}, { couldNotResolve: true }),
    rule('routes-on-top', 'Nothing imports a route.', { pathNot: layer('app') }, { path: layer('app') }),
    rule(
      'features-above-the-rest',
      'Only routes and features import features.',
      { path: layer('core|ui|platform|locales') },
      { path: layer('features') },
    ),
    rule(
      'platform-at-the-bottom',
      'platform/ knows nothing of the app.',
      { path: layer('platform') },
      { path: layer('core|ui|locales') },
    ),
    rule(
      'ui-fetches-nothing',
      'ui/ gets its data as props.',
      { path: layer('ui') },
      {
        path: ['^app/src/core/api/', packages(['@tanstack'])],
        pathNot: '\\.gen\\.ts$',
        dependencyTypesNot: ['type-only'],
      },
    ),
    rule(
      'features-through-their-index',
      "A feature reaches another through that one's index.ts.",
      { path: '^app/src/features/([^/]+)/' },
      { path: layer('features'), pathNot: ['^app/src/features/$1/', '^app/src/features/[^/]+/index\\.ts$'] },
    ),
    rule(
      'native-only-in-platform',
      'Only platform/ imports a native capability.',
      { pathNot: layer('platform') },
      { path: packages(nativeCapabilities) },
    ),
  ],
  options: {
    exclude: { path: `^app/src/.*(${tests})` },
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${import.meta.dirname}/app/tsconfig.json` },
    enhancedResolveOptions: {
      extensions: ['.ts', '.tsx', '.js', '.json', '.d.ts'],
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
