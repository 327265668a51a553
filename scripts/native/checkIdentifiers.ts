/** Checks the values that TypeScript, Swift, Kotlin and the projects repeat. */
import assert from 'node:assert/strict';

import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import {
  APP_GROUP_ID,
  WIDGET_SUMMARY_KEY,
} from '../../src/config/sharedStorage';
import { ANDROID_SOURCES, findCaptures, listFiles, readText } from './support';
import { readXcodeProject } from './xcodeProject';

const BUNDLE_ID = APP_GROUP_ID.replace(/^group\./, '');
const PRODUCT_ID = `${BUNDLE_ID}.pro`;
const [URL_SCHEME = ''] = DEEP_LINK_URLS.home.split(':');

const BUNDLE_IDS: Record<string, string> = {
  Farthing: BUNDLE_ID,
  FarthingWidgets: `${BUNDLE_ID}.widgets`,
  FarthingWatch: `${BUNDLE_ID}.watchkitapp`,
};

const APP_GROUP_PATTERN = /application-groups<\/key>\s*<array>\s*<string>(.*)</;
const GRADLE_PATH = 'android/app/build.gradle';
const SWIFT_STORAGE_PATH = 'ios/FarthingKit/Core/SharedStorage.swift';
const KOTLIN_STORAGE_PATH = `${ANDROID_SOURCES}/widgets/SummaryStore.kt`;

/** A file, a pattern that captures a value in it, and the expected value. */
// prettier-ignore
const DECLARATIONS: Array<[string, RegExp, string]> = [
  [SWIFT_STORAGE_PATH, /appGroupId = "(.*)"/, APP_GROUP_ID],
  [KOTLIN_STORAGE_PATH, /PREFERENCES_NAME = "(.*)"/, APP_GROUP_ID],
  [SWIFT_STORAGE_PATH, /summaryKey = "(.*)"/, WIDGET_SUMMARY_KEY],
  [KOTLIN_STORAGE_PATH, /SUMMARY_KEY = "(.*)"/, WIDGET_SUMMARY_KEY],
  [GRADLE_PATH, /applicationId "(.*)"/, BUNDLE_ID],
  [GRADLE_PATH, /versionName "(.*)"/, version],
  ['ios/FarthingWatch/Info.plist', /CompanionAppBundleIdentifier<\/key>\s*<string>(.*)</, BUNDLE_ID],
  ['ios/FarthingKit/Modules/ProStore.swift', /productId = "(.*)"/, PRODUCT_ID],
  ['ios/Farthing.storekit', /"productID" ?: "(.*)"/, PRODUCT_ID],
  [`${ANDROID_SOURCES}/modules/ProStore.kt`, /PRODUCT_ID = "(.*)"/, PRODUCT_ID],
  ['ios/Farthing/Info.plist', /URLSchemes<\/key>\s*<array>\s*<string>(.*)</, URL_SCHEME],
  ['android/app/src/main/AndroidManifest.xml', /android:scheme="(.*)"/, URL_SCHEME],
  ['ios/Farthing/AppDelegate.swift', /withModuleName: "(\w*)"/, componentName],
  [`${ANDROID_SOURCES}/MainActivity.kt`, /ComponentName\(\): String = "(.*)"/, componentName],
];

function assertEqual(
  subject: string,
  actual: unknown,
  expected: unknown,
): void {
  assert.equal(
    actual,
    expected,
    `${subject} is "${actual}", expected "${expected}"`,
  );
}

function checkDeclaration(
  path: string,
  pattern: RegExp,
  expected: string,
): void {
  const actual = pattern.exec(readText(path))?.[1];
  assertEqual(`${pattern} in ${path}`, actual, expected);
}

function checkXcodeTargets(): void {
  const buildNumber = /versionCode (\d+)/.exec(readText(GRADLE_PATH))?.[1];
  for (const { name, configurations } of readXcodeProject().targets) {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: BUNDLE_IDS[name],
      MARKETING_VERSION: version,
      CURRENT_PROJECT_VERSION: buildNumber,
    };
    for (const settings of configurations) {
      for (const [key, expected] of Object.entries(expectedSettings)) {
        assertEqual(`${key} of ${name}`, String(settings[key]), expected);
      }
      // An App Group does not span the phone and the watch.
      if (name !== 'FarthingWatch') {
        const path = `ios/${settings.CODE_SIGN_ENTITLEMENTS}`;
        checkDeclaration(path, APP_GROUP_PATTERN, APP_GROUP_ID);
      }
    }
  }
}

function checkDeepLinks(): void {
  const knownUrls: string[] = Object.values(DEEP_LINK_URLS);
  for (const path of listFiles('ios/*.swift', 'android/*.kt')) {
    for (const url of findCaptures(readText(path), /"(\w+:\/\/[^"]*)"/g)) {
      assert.ok(knownUrls.includes(url), `${path} opens unknown URL ${url}`);
    }
  }
}

export function checkIdentifiers(): void {
  DECLARATIONS.forEach(declaration => checkDeclaration(...declaration));
  checkXcodeTargets();
  checkDeepLinks();
}
