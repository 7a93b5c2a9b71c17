import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import logins from '../dev/logins.json';

const OUTPUT_DIRECTORY = 'build/bundles';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

const FORBIDDEN_SOURCE =
  /^(bench|dev|e2e|scripts|test)\/|^src\/.*\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

/** A login's `key` is left out, because "owner" and "admin" are also the names of roles. */
const FORBIDDEN_VALUES = logins.flatMap(({key, ...login}) =>
  Object.values(login),
);

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // The native builds also leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
}

function compileBundle(bundlePath: string): Buffer {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return readFileSync(bytecodePath);
}

function findForbiddenSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => FORBIDDEN_SOURCE.test(source));
}

/** Hermes stores a string as UTF-16 if any of its characters is not ASCII. */
function findForbiddenValues(bytecode: Buffer): string[] {
  return FORBIDDEN_VALUES.filter(
    value =>
      bytecode.includes(value) ||
      bytecode.includes(Buffer.from(value, 'utf16le')),
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  const bytecode = compileBundle(bundlePath);

  const forbiddenContent = [
    ...findForbiddenSources(`${bundlePath}.map`),
    ...findForbiddenValues(bytecode),
  ];
  if (forbiddenContent.length > 0) {
    console.error(
      `${bundlePath} contains development code or logins:\n${forbiddenContent.join('\n')}`,
    );
    process.exit(1);
  }
  console.log(`${platform}: ${bytecode.length} bytes of Hermes bytecode`);
}
