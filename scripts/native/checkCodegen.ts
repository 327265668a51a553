/** Compares our TurboModules with the interfaces that codegen generates. */
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { basename } from 'node:path';

import { codegenConfig } from '../../package.json';
import {
  ANDROID_SOURCES,
  BUILD_DIRECTORY,
  findCaptures,
  listFiles,
  readText,
  runCommand,
} from './support';

const OUTPUT_DIRECTORY = `${BUILD_DIRECTORY}/codegen`;
const IOS_HEADER_PATH = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
// The CLI ignores `javaPackageName`, which only the Gradle build applies.
const JAVA_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_MODULES = 'ios/FarthingKit/Modules';

const KOTLIN_TYPES: Record<string, string> = {
  double: 'Double',
  boolean: 'Boolean',
};

/** `implemented` must hold every one of `expected`, which cannot be empty. */
function assertImplemented(
  path: string,
  expected: string[],
  implemented: string[],
): void {
  assert.ok(expected.length > 0, `No method is expected of ${path}`);
  const missing = expected.filter(method => !implemented.includes(method));
  assert.ok(missing.length === 0, `${path} lacks ${missing.join(', ')}`);
}

function assertContains(path: string, snippets: string[]): void {
  const source = readText(path);
  for (const snippet of snippets) {
    assert.ok(source.includes(snippet), `${path} lacks ${snippet}`);
  }
}

function findObjectiveCMethods(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Returns the Kotlin signature that overrides each abstract Java method. */
function translateAbstractMethods(javaSource: string): string[] {
  const toKotlinType = (type: string): string => KOTLIN_TYPES[type] ?? type;
  return [...javaSource.matchAll(/abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType = '', name, parameters = '']) => {
      const kotlinParameters = parameters.replace(
        /(\w+) (\w+)/g,
        (_match, type, parameter) => `${parameter}: ${toKotlinType(type)}`,
      );
      const suffix =
        returnType === 'void' ? '' : `: ${toKotlinType(returnType)}`;
      return `${name}(${kotlinParameters})${suffix}`;
    },
  );
}

/** `name` is the spec's file name without `Native`, such as `Billing`. */
function checkIosModule(name: string, emitters: string[]): void {
  const className = `Farthing${name}Module`;
  const path = `${IOS_MODULES}/${className}.mm`;
  const [protocol = ''] = findCaptures(
    readText(IOS_HEADER_PATH),
    new RegExp(`@protocol Native${name}Spec ([^@]*)@end`, 'g'),
  );
  assertImplemented(
    path,
    findObjectiveCMethods(protocol),
    findObjectiveCMethods(readText(path)),
  );
  assertContains(path, [
    `@interface ${className} : Native${name}SpecBase <Native${name}Spec>`,
    `return @"Farthing${name}";`,
    `Native${name}SpecJSI>(params)`,
    ...emitters,
  ]);

  const providers: Record<string, string> = codegenConfig.ios.modulesProvider;
  assert.equal(providers[`Farthing${name}`], className);

  const bridgePath = `${IOS_MODULES}/Bridges.swift`;
  assertImplemented(
    bridgePath,
    findCaptures(readText(path), /Bridge (\w+?)(?:AndReturnError)?[:\]]/g),
    findCaptures(readText(bridgePath), /public static func (\w+)/g),
  );
}

function checkAndroidModule(
  name: string,
  javaSource: string,
  emitters: string[],
): void {
  const path = `${ANDROID_SOURCES}/modules/${name}Module.kt`;
  assertImplemented(
    path,
    translateAbstractMethods(javaSource),
    findCaptures(readText(path), /override fun (.+?) [{=]/g),
  );
  assertContains(path, [
    `import ${codegenConfig.android.javaPackageName}.Native${name}Spec`,
    `: Native${name}Spec(reactContext)`,
    ...emitters,
  ]);
  assertContains(`${ANDROID_SOURCES}/modules/FarthingPackage.kt`, [
    `Native${name}Spec.NAME to ::${name}Module`,
  ]);
}

export function checkCodegen(): string {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runCommand('npx', [
    ...['react-native', 'codegen', '--platform', 'all'],
    ...['--outputPath', OUTPUT_DIRECTORY],
  ]);

  const specPaths = listFiles(`${codegenConfig.jsSrcsDir}/Native*.ts`);
  for (const specPath of specPaths) {
    const name = basename(specPath, '.ts').replace('Native', '');
    const javaPath = `${JAVA_DIRECTORY}/Native${name}Spec.java`;
    assertContains(javaPath, [`NAME = "Farthing${name}"`]);
    const javaSource = readText(javaPath);
    const emitters = findCaptures(javaSource, /final void (emit\w+)/g);
    checkIosModule(name, emitters);
    checkAndroidModule(name, javaSource, emitters);
  }
  return `${specPaths.length} modules`;
}
