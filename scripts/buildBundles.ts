/**
 * Builds the release bundle of each platform and compiles it to Hermes bytecode. This checks the
 * app's JavaScript; Gradle and Xcode build the bundles that ship.
 */

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { formatMegabytes } from '@/domain/formatting';

const EXAMPLE_API_URL = 'https://rangeseal.example.com';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

/** The only project files that belong in the app. */
const SHIPPED_PATH = /^(?:index\.js$|app\.json$|node_modules\/|src\/(?!.*__tests__))/;

function listUnexpectedSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .filter((source) => path.isAbsolute(source))
    .map((source) => path.relative('.', source))
    .filter((source) => !SHIPPED_PATH.test(source));
}

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `build/${platform}.hbc`;

  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { env: { RANGESEAL_API_URL: EXAMPLE_API_URL, ...process.env }, stdio: 'inherit' },
  );

  const unexpectedSources = listUnexpectedSources(sourceMapPath);
  if (unexpectedSources.length > 0) {
    throw new Error(`${bundlePath} contains development files: ${unexpectedSources.join(', ')}`);
  }

  const hermescArguments = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(HERMESC_PATH, hermescArguments, { stdio: 'inherit' });
  for (const outputPath of [bundlePath, bytecodePath]) {
    console.log(`${outputPath}: ${formatMegabytes(statSync(outputPath).size)}`);
  }
}

mkdirSync('build', { recursive: true });
buildBundle('android');
buildBundle('ios');
