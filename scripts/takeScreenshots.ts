import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { writeContactSheet } from './contactSheet';

const OUTPUT_DIRECTORY = 'screenshots';
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const SCREENSHOTS_PER_SHEET = 5;

/** Returns the PNG files written since `sinceMs`, in the order of writing. */
function listNewScreenshots(sinceMs: number): string[] {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.png'))
    .map(fileName => path.join(OUTPUT_DIRECTORY, fileName))
    .filter(filePath => statSync(filePath).mtimeMs >= sinceMs)
    .sort((left, right) => statSync(left).mtimeMs - statSync(right).mtimeMs);
}

async function writeSheets(filePaths: string[], prefix: string): Promise<void> {
  const sheetCount = Math.ceil(filePaths.length / SCREENSHOTS_PER_SHEET);
  for (let index = 0; index < sheetCount; index += 1) {
    const start = index * SCREENSHOTS_PER_SHEET;
    const sheetPath = path.join(SHEET_DIRECTORY, `${prefix}-${index + 1}.png`);
    await writeContactSheet(
      filePaths.slice(start, start + SCREENSHOTS_PER_SHEET),
      sheetPath,
    );
    console.log(sheetPath);
  }
}

/** Each of `filters` is a regular expression for the name `area/state`. */
async function takeScreenshots(filters: string[]): Promise<void> {
  const startMs = Date.now();
  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SHEET_DIRECTORY, { recursive: true });

  const grepOptions = filters.length > 0 ? ['--grep', filters.join('|')] : [];
  const { status } = spawnSync(
    'playwright',
    ['test', '--project', 'screenshots', ...grepOptions],
    { stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;

  const filePaths = listNewScreenshots(startMs);
  for (const colorScheme of ['light', 'dark']) {
    await writeSheets(
      filePaths.filter(filePath => filePath.endsWith(`.${colorScheme}.png`)),
      colorScheme,
    );
  }
}

takeScreenshots(process.argv.slice(2));
