import {existsSync, globSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {parse as parsePlist} from 'plist';
import type {PlistObject} from 'plist';
import {parseStringPromise} from 'xml2js';

import {LANGUAGES} from '../../models/language';

const APP_DIRECTORY = 'ios/Glassoff';

const readAppFile = (path: string) =>
  readFileSync(join(APP_DIRECTORY, path), 'utf8');
const readPlist = (path: string) =>
  parsePlist(readAppFile(path)) as PlistObject;
const info = readPlist('Info.plist');
const project = require('xcode')
  .project('ios/Glassoff.xcodeproj/project.pbxproj')
  .parseSync();

/** Returns the objects of a project section, without the parser's comment entries. */
function listObjects(
  section: Record<string, Record<string, string> | string>,
): Record<string, string>[] {
  return Object.values(section).filter(value => typeof value !== 'string');
}

function listBundledResources(): string[] {
  return project
    .pbxResourcesBuildPhaseObj()
    .files.map(({comment}: {comment: string}) =>
      comment.replace(' in Resources', ''),
    );
}

it('references only files that exist', () => {
  const missingPaths = listObjects(project.pbxFileReferenceSection())
    .map(({path}) => path.replaceAll('"', ''))
    // The product and CocoaPods' files exist only after a build.
    .filter(
      path =>
        !/Pods|\.app$|ExpoModulesProvider/.test(path) &&
        !existsSync(join('ios', path)),
    );
  expect(missingPaths).toEqual([]);
});

it('bundles and registers every font', () => {
  const fontFileNames = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  expect(info.UIAppFonts).toEqual(fontFileNames);
  expect(listBundledResources()).toEqual(expect.arrayContaining(fontFileNames));
});

it('bundles the privacy manifest and the translated permission prompts', () => {
  expect(listBundledResources()).toEqual(
    expect.arrayContaining(['PrivacyInfo.xcprivacy', 'InfoPlist.strings']),
  );
});

it.each(LANGUAGES)('explains every permission in %s', language => {
  const translatedKeys = readAppFile(
    `${language}.lproj/InfoPlist.strings`,
  ).match(/(?<=^")\w+(?=" = "[^"]+";$)/gm);
  expect(translatedKeys).toEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  );
});

it('declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
  });
});

it('allows no cleartext traffic to the internet', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('has every image that the asset catalog lists', () => {
  const imagePaths = globSync(
    `${APP_DIRECTORY}/Images.xcassets/*/Contents.json`,
  ).flatMap(path => {
    const {images = []} = JSON.parse(readFileSync(path, 'utf8'));
    return images.map(({filename}: {filename: string}) =>
      join(dirname(path), filename),
    );
  });
  expect(imagePaths).not.toHaveLength(0);
  expect(imagePaths.filter(path => !existsSync(path))).toEqual([]);
});

it('has a launch screen', async () => {
  const storyboard = await parseStringPromise(
    readAppFile(`${info.UILaunchStoryboardName}.storyboard`),
  );
  expect(storyboard.document.$.launchScreen).toBe('YES');
});
