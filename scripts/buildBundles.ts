import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevModules } from './findDevModules';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist/bundles';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const relativePath = HERMESC_BY_HOST[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermesc has no binary for host "${process.platform}"`);
  }
  return path.join('node_modules/hermes-compiler/hermesc', relativePath);
}

/** Hermes takes unminified input, as in the Xcode and Gradle builds. */
function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.join(OUTPUT_DIRECTORY, platform),
  };
  execFileSync('react-native', ['bundle', ...Object.entries(options).flat()], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertNoDevModules(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = findDevModules(sourceMap.sources, process.cwd());
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains ${devModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    getHermescPath(),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = statSync(bytecodePath).size / 1024 / 1024;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(1)} MB, no module from dev/`);
}
