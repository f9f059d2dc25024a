import {globSync, readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {parseStringPromise} from 'xml2js';

const SOURCE_DIRECTORY = 'android/app/src';

interface XmlElement {
  $: Record<string, string>;
}

const xmlPaths = readdirSync(SOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(path => path.endsWith('.xml'));
const readSource = (path: string) =>
  readFileSync(join(SOURCE_DIRECTORY, path), 'utf8');

async function readManifest(): Promise<Record<string, XmlElement[]>> {
  return (await parseStringPromise(readSource('main/AndroidManifest.xml')))
    .manifest;
}

/** Returns the resources that a file defines, each as `type/name`. */
function listDefinedResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${basename(path, '.xml')}`];
  }
  return [
    ...readSource(path).matchAll(/<(color|string|style) name="([^"]+)"/g),
  ].map(([, tag, name]) => `${tag}/${name}`);
}

it.each(xmlPaths)('%s is well-formed', async path => {
  await expect(parseStringPromise(readSource(path))).resolves.not.toBeNull();
});

it("defines every resource that it references, apart from AppCompat's", () => {
  const references = xmlPaths.flatMap(
    path =>
      readSource(path).match(
        /(?<=@)(color|drawable|mipmap|string|style|xml)\/(?!abc_)[\w.]+/g,
      ) ?? [],
  );
  expect(xmlPaths.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

it('requests only the permissions that the app uses', async () => {
  const requested = (await readManifest())['uses-permission']
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].replace('android.permission.', ''));
  expect(requested).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('declares or removes every permission that a dependency merges in', async () => {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  const mergedPermissions = globSync(
    Object.keys(dependencies).map(
      name => `node_modules/${name}/android/src/main/AndroidManifest*.xml`,
    ),
  ).flatMap(
    path => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? [],
  );
  const handledPermissions = (await readManifest())['uses-permission'].map(
    ({$}) => $['android:name'],
  );
  expect(mergedPermissions).not.toHaveLength(0);
  expect(handledPermissions).toEqual(expect.arrayContaining(mergedPermissions));
});

it('allows neither cleartext traffic nor backups in a release', async () => {
  expect((await readManifest()).application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
  });
});

it('never signs with the debug key explicitly', () => {
  expect(
    readFileSync('android/app/build.gradle', 'utf8').match(
      /signingConfigs\.\w+/g,
    ),
  ).toEqual(['signingConfigs.release']);
});
