// Checks the output of `npm run bundle:release`.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/paths';
import {findViolations} from './bundleRules';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');

function readOutputFile(filename: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, filename));
}

const {fileMetadata} = JSON.parse(readOutputFile('metadata.json').toString());

for (const platform of ['ios', 'android']) {
  const filename = fileMetadata[platform].bundle;
  const bytecode = readOutputFile(filename);
  const {sources} = JSON.parse(readOutputFile(`${filename}.map`).toString());
  console.log(
    `${platform}: ${bytecode.length} bytes of Hermes bytecode, ${sources.length} modules`,
  );
  for (const violation of findViolations({bytecode, modulePaths: sources})) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
