import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { findCaptures, listFiles, readText } from './support';
import { readXcodeProject, type XcodeTarget } from './xcodeProject';

/** The `dstSubfolderSpec` of the phase that embeds each target in the app. */
const EMBED_DESTINATIONS: Record<string, number> = {
  FarthingWidgets: 13,
  FarthingWatch: 16,
};
/** Its pod adds this font to the app's resources. */
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';
/** The `source_files` of FarthingKit.podspec, and the Swift package's own. */
const FARTHING_KIT_FILE_PATTERN =
  /^ios\/FarthingKit\/((Core|CoreTests)\/[^/]+\.swift|Modules\/[^/]+\.(swift|mm)|Package\.swift)$/;

function listPhasePaths(target: XcodeTarget): string[] {
  return target.phases.flatMap(phase => phase.paths);
}

function assertExists(path: string): void {
  assert.ok(existsSync(path), `${path} is referenced but does not exist`);
}

function checkMembership(targets: XcodeTarget[]): void {
  const builtPaths = targets.flatMap(listPhasePaths);
  const paths = listFiles(
    ...['swift', 'm', 'mm', 'storyboard', 'xcprivacy'].map(
      extension => `ios/*.${extension}`,
    ),
  );
  for (const path of paths) {
    assert.ok(
      builtPaths.includes(path) || FARTHING_KIT_FILE_PATTERN.test(path),
      `${path} belongs to no target`,
    );
  }
}

function checkTargetFiles(target: XcodeTarget): void {
  const builtNames = listPhasePaths(target).map(path => basename(path));
  for (const settings of target.configurations) {
    const infoPlist = readText(`ios/${settings.INFOPLIST_FILE}`);
    const requiredNames = [
      'PrivacyInfo.xcprivacy',
      ...findCaptures(infoPlist, /<string>(.+\.ttf)</g),
    ];
    for (const name of requiredNames) {
      assert.ok(
        builtNames.includes(name) || name === ICON_FONT_FILE_NAME,
        `${target.name} does not copy ${name}`,
      );
    }
  }
}

function checkAssetCatalogs(): void {
  for (const path of listFiles('ios/*/Contents.json')) {
    findCaptures(readText(path), /"filename" ?: "(.+)"/g)
      .map(fileName => join(dirname(path), fileName))
      .forEach(assertExists);
  }
}

/** An embed phase after a pod's script phase makes a dependency cycle. */
function checkEmbedding(app: XcodeTarget, target: XcodeTarget): void {
  const embedIndex = app.phases.findIndex(
    phase =>
      phase.dstSubfolderSpec === EMBED_DESTINATIONS[target.name] &&
      phase.paths.includes(target.productName),
  );
  assert.ok(embedIndex >= 0, `${app.name} does not embed ${target.name}`);

  const isaNames = app.phases.map(phase => phase.isa);
  const scriptIndex = isaNames.indexOf(
    'PBXShellScriptBuildPhase',
    isaNames.indexOf('PBXResourcesBuildPhase'),
  );
  assert.ok(
    embedIndex < scriptIndex,
    `${target.name} is embedded after a script phase`,
  );
  assert.ok(
    app.dependencyNames.includes(target.name),
    `${app.name} does not depend on ${target.name}`,
  );
}

export function checkXcodeProject(): string {
  const { filePaths, targets } = readXcodeProject();
  // `pod install` creates ios/Pods.
  filePaths.filter(path => !path.startsWith('ios/Pods/')).forEach(assertExists);
  checkAssetCatalogs();
  checkMembership(targets);
  targets.forEach(checkTargetFiles);

  const [app, ...embeddedTargets] = targets;
  assert.equal(app?.name, 'Farthing');
  assert.deepEqual(
    embeddedTargets.map(target => target.name),
    Object.keys(EMBED_DESTINATIONS),
  );
  embeddedTargets.forEach(target => checkEmbedding(app, target));
  return `${targets.length} targets`;
}
