// Writes the version and the licenses that the About screen shows.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {dependencies, version} from '../package.json';

interface License {
  name: string;
  spdxId: string;
  /** Null when the package ships no license file. */
  text: string | null;
}

const FONT_LICENSE_FILES = {
  Fraunces: 'assets/fonts/Fraunces-OFL.txt',
  'DM Sans': 'assets/fonts/DMSans-OFL.txt',
};

/** Joins the hard-wrapped lines of each paragraph, so that the text fits a phone. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageLicense(name: string): License {
  const directory = path.join('node_modules', name);
  const manifest: {license: string} = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    spdxId: manifest.license,
    text: fileName ? readLicenseText(path.join(directory, fileName)) : null,
  };
}

const fonts = Object.entries(FONT_LICENSE_FILES).map(
  ([name, filePath]): License => ({
    name,
    spdxId: 'OFL-1.1',
    text: readLicenseText(filePath),
  }),
);
const libraries = Object.keys(dependencies).map(readPackageLicense);

writeFileSync(
  'assets/about.json',
  `${JSON.stringify({version, fonts, libraries}, null, 2)}\n`,
);
