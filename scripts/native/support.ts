import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export const ANDROID_SOURCES = 'android/app/src/main/java/app/farthing';
export const BUILD_DIRECTORY = 'node_modules/.cache/check-native';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the command's output. Throws, with that output, if it fails. */
export function runCommand(command: string, args: string[]): string {
  const result = spawnSync(command, args, { encoding: 'utf8' });
  if (result.error) {
    throw new Error(
      `Cannot run ${command} (${result.error.message}). docs/building.md lists the required tools.`,
    );
  }
  const output = result.stdout + result.stderr;
  if (result.status !== 0) {
    throw new Error(`${command} exited with ${result.status}:\n${output}`);
  }
  return output;
}

/** Lists the files that match `pathspecs` and that git does not ignore. */
export function listFiles(...pathspecs: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard'];
  const paths = runCommand('git', ['ls-files', ...options, ...pathspecs]);
  if (paths === '') {
    throw new Error(`No file matches ${pathspecs.join(', ')}`);
  }
  return paths.trim().split('\n');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
