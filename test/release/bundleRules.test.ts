import {TEST_PASSWORD} from '../../dev/testLogins';
import {findViolations, MAX_BYTECODE_SIZE} from './bundleRules';

const BUNDLE = {
  bytecode: Buffer.alloc(MAX_BYTECODE_SIZE),
  modulePaths: ['/App.tsx', '/node_modules/expo/src/dev/menu.ts'],
};

it('accepts a bundle of app code at the size limit', () => {
  expect(findViolations(BUNDLE)).toEqual([]);
});

it('rejects a bundle above the size limit', () => {
  const bytecode = Buffer.alloc(MAX_BYTECODE_SIZE + 1);
  expect(findViolations({...BUNDLE, bytecode})).toEqual([
    'exceeds 8000000 bytes',
  ]);
});

it.each([
  '/dev/fakes/index.ts',
  '/test/fakes/index.ts',
  '/models/units.test.ts',
  '/node_modules/@sentry/core/index.js',
  '/node_modules/expo-observe/index.js',
  '/node_modules/@segment/analytics-react-native/index.js',
])('rejects the module %s', path => {
  const modulePaths = [...BUNDLE.modulePaths, path];
  expect(findViolations({...BUNDLE, modulePaths})).toEqual([
    `contains the module ${path}`,
  ]);
});

it.each([TEST_PASSWORD, 'doubleclick.net'])('rejects the string %s', text => {
  const bytecode = Buffer.from(`before${text}after`);
  expect(findViolations({...BUNDLE, bytecode})).toEqual([
    `contains the string ${text}`,
  ]);
});

it('rejects a source map whose paths the rules would not match', () => {
  const modulePaths = ['/home/project/App.tsx'];
  expect(findViolations({...BUNDLE, modulePaths})).toEqual([
    'has a source map that does not list /App.tsx',
  ]);
});

it('accepts the interface that expo-image imports, which is inert without expo-observe', () => {
  const modulePaths = ['/App.tsx', '/node_modules/expo-observe-interface/a.js'];
  expect(findViolations({...BUNDLE, modulePaths})).toEqual([]);
});
