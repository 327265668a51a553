import assert from 'node:assert/strict';
import { basename, delimiter } from 'node:path';

import {
  ANDROID_SOURCES,
  BUILD_DIRECTORY,
  listFiles,
  runCommand,
} from './support';

const DEBIAN_JAR_PATHS = ['gson', 'junit4', 'hamcrest'].map(
  name => `/usr/share/java/${name}.jar`,
);

/** `pattern` captures the number of tests in a test runner's `output`. */
function describeTestCount(output: string, pattern: RegExp): string {
  const testCount = Number(pattern.exec(output)?.[1]);
  assert.ok(testCount > 0, `No test ran:\n${output}`);
  return `${testCount} tests`;
}

export function checkXmlSyntax(): string {
  const paths = listFiles(
    'android/*.xml',
    ...['plist', 'entitlements', 'xcprivacy', 'storyboard', 'xcscheme'].map(
      extension => `ios/*.${extension}`,
    ),
  );
  runCommand('xmllint', ['--noout', '--nonet', ...paths]);
  return `${paths.length} files`;
}

export function lintSwift(): string {
  const paths = listFiles('ios/*.swift');
  runCommand('swiftc', ['-parse', ...paths]);
  runCommand('swift', ['format', 'lint', '--strict', ...paths]);
  return `${paths.length} files`;
}

export function lintKotlin(): string {
  const paths = listFiles('android/*.kt');
  runCommand('ktlint', ['--relative', ...paths]);
  return `${paths.length} files`;
}

export function runSwiftTests(): string {
  const output = runCommand('swift', [
    'test',
    '--package-path',
    'ios/FarthingKit',
    '--scratch-path',
    `${BUILD_DIRECTORY}/swift`,
  ]);
  return describeTestCount(output, /'All tests' passed.*\s+Executed (\d+)/);
}

/** Gson, JUnit 4 and Hamcrest come from `CLASSPATH`, or else from Debian. */
export function runKotlinTests(): string {
  const libraries = process.env.CLASSPATH ?? DEBIAN_JAR_PATHS.join(delimiter);
  const testPaths = listFiles('android/app/src/test/*.kt');
  const jarPath = `${BUILD_DIRECTORY}/kotlin-tests.jar`;
  runCommand('kotlinc', [
    ...listFiles(`${ANDROID_SOURCES}/core/*.kt`),
    ...testPaths,
    ...['-classpath', libraries, '-d', jarPath, '-include-runtime'],
    // The language version of the Gradle build.
    ...['-language-version', '2.1'],
  ]);

  const output = runCommand('java', [
    '-classpath',
    [jarPath, libraries, '__tests__/fixtures/native'].join(delimiter),
    'org.junit.runner.JUnitCore',
    ...testPaths
      .filter(path => path.endsWith('Test.kt'))
      .map(path => `app.farthing.core.${basename(path, '.kt')}`),
  ]);
  return describeTestCount(output, /OK \((\d+) tests/);
}
