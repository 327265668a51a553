/** Writes assets/licences.json, which the Licences screen lists. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_PATH = 'assets/licences.json';

/** The `dependencies` of these are build tools, which the app does not contain. */
const LEAF_PACKAGE_NAMES = [
  '@react-native-vector-icons/common',
  '@shopify/react-native-skia',
  'react-native',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-reanimated',
  'react-native-worklets',
];

/** Native code and artwork that ship inside a package or come from Gradle. */
const EMBEDDED_COMPONENTS: Array<[name: string, licence: string, url: string]> =
  [
    ['AndroidX', 'Apache-2.0', 'github.com/androidx/androidx'],
    ['Gson', 'Apache-2.0', 'github.com/google/gson'],
    ['Hermes', 'MIT', 'github.com/facebook/hermes'],
    ['Kotlin', 'Apache-2.0', 'github.com/JetBrains/kotlin'],
    ['Material Design Icons', 'Apache-2.0', 'pictogrammers.com'],
    ['OpenSSL', 'Apache-2.0', 'openssl.org'],
    ['Skia', 'BSD-3-Clause', 'skia.org'],
    ['SQLite', 'Public domain', 'sqlite.org'],
  ];

const manifestSchema = z.object({
  license: z.string().default('Unspecified'),
  dependencies: z.record(z.string(), z.string()).default({}),
});

interface LicenceEntry {
  name: string;
  licence: string;
  text: string;
}

function readManifest(directory: string): z.infer<typeof manifestSchema> {
  const json = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(json));
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function describeLicence(licence: string, url: string): string {
  return `Licence: ${licence}. The source and its terms are at ${url}.`;
}

function readPackageEntry(name: string, directory: string): LicenceEntry {
  const licence = readManifest(directory).license;
  const fileName = readdirSync(directory).find(candidate =>
    /^licen[cs]e/i.test(candidate),
  );
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : describeLicence(licence, `npmjs.com/package/${name}`);
  return { name, licence, text };
}

function collectDependencies(
  parentDirectory: string,
  entriesByName: Map<string, LicenceEntry>,
): void {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies)) {
    if (entriesByName.has(name) || name.startsWith('@types/')) {
      continue;
    }
    const nestedDirectory = path.join(parentDirectory, 'node_modules', name);
    const directory = existsSync(nestedDirectory)
      ? nestedDirectory
      : path.join('node_modules', name);
    entriesByName.set(name, readPackageEntry(name, directory));
    if (!LEAF_PACKAGE_NAMES.includes(name)) {
      collectDependencies(directory, entriesByName);
    }
  }
}

function listLicenceEntries(): LicenceEntry[] {
  const entriesByName = new Map<string, LicenceEntry>();
  collectDependencies('.', entriesByName);
  return [
    {
      name: 'Commissioner',
      licence: 'OFL-1.1',
      text: readParagraphs('assets/fonts/OFL.txt'),
    },
    ...EMBEDDED_COMPONENTS.map(([name, licence, url]) => ({
      name,
      licence,
      text: describeLicence(licence, url),
    })),
    ...entriesByName.values(),
  ].sort((left, right) =>
    left.name.localeCompare(right.name, 'en', { ignorePunctuation: true }),
  );
}

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(listLicenceEntries(), null, 2)}\n`,
);
