/** Resolves the resources and classes that the Android sources refer to. */
import assert from 'node:assert/strict';
import { basename, dirname, extname } from 'node:path';

import { findCaptures, listFiles, readText } from './support';

const MAIN_DIRECTORY = 'android/app/src/main';
const LIBRARY_RESOURCES = [
  'layout/glance_default_loading_layout',
  'drawable/abc_textfield_default_mtrl_alpha',
  'drawable/abc_textfield_activated_mtrl_alpha',
  'dimen/abc_edit_text_inset_horizontal_material',
  'dimen/abc_edit_text_inset_top_material',
  'dimen/abc_edit_text_inset_bottom_material',
];

/** Returns the resources that the file at `path` defines, as `type/name`. */
function listDefinitions(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${basename(path, extname(path))}`];
  }
  const pattern = /<(color|dimen|string|style) name="([\w.]+)"/g;
  return [...readText(path).matchAll(pattern)].map(
    match => `${match[1]}/${match[2]}`,
  );
}

function listReferences(path: string): string[] {
  const pattern = path.endsWith('.kt')
    ? /\bR\.(\w+)\.(\w+)/g
    : /[">]@(\w+)\/([\w.]+)/g;
  return [...readText(path).matchAll(pattern)].map(
    match => `${match[1]}/${match[2]}`,
  );
}

function checkResources(): void {
  const definitions = [
    ...LIBRARY_RESOURCES,
    ...listFiles(`${MAIN_DIRECTORY}/res`).flatMap(listDefinitions),
  ];
  const paths = listFiles(`${MAIN_DIRECTORY}/*.xml`, `${MAIN_DIRECTORY}/*.kt`);
  for (const path of paths) {
    for (const reference of listReferences(path)) {
      assert.ok(
        definitions.includes(reference),
        `${path} refers to undefined resource ${reference}`,
      );
    }
  }
}

function checkManifestClasses(): void {
  const classNames = listFiles(`${MAIN_DIRECTORY}/*.kt`).flatMap(path => {
    const source = readText(path);
    const [packageName] = findCaptures(source, /^package app\.farthing(.*)/gm);
    return findCaptures(source, /^class (\w+)/gm).map(
      className => `${packageName}.${className}`,
    );
  });
  const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  for (const name of findCaptures(manifest, /android:name="(\.[\w.]+)"/g)) {
    assert.ok(
      classNames.includes(name),
      `AndroidManifest.xml names undefined class ${name}`,
    );
  }
}

export function checkAndroidReferences(): void {
  checkResources();
  checkManifestClasses();
}
