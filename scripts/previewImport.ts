// Prints the balances that the importer reads from a CSV file, as JSON.
// Unreadable cells and ignored rows or columns are listed on standard error.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { toCalendarDate } from '../src/domain/calendarDate';
import {
  compareCellPositions,
  formatCellPosition,
  getCellErrorMessage,
} from '../src/domain/import/cell';
import { parseImportFile } from '../src/domain/import/parseImportFile';
import { previewBalances } from '../src/domain/import/previewBalances';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function readBytes(filePath: string): Uint8Array {
  try {
    // npm runs scripts in the project root; INIT_CWD is the caller's directory.
    return readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath));
  } catch (error) {
    return exitWithMessage(`Cannot read ${filePath}: ${String(error)}`);
  }
}

function printPreview(filePath: string): void {
  const today = toCalendarDate(new Date());
  const result = parseImportFile(readBytes(filePath), { today });
  if (!result.ok) {
    exitWithMessage(result.message);
  }

  const { balances, unreadableCells, ignoredLabels } = previewBalances(
    result.file,
  );
  for (const cell of unreadableCells.sort(compareCellPositions)) {
    const message = getCellErrorMessage(cell.error);
    console.error(`${formatCellPosition(cell)} (${cell.text}): ${message}`);
  }
  if (ignoredLabels.length > 0) {
    console.error(`Not holdings: ${ignoredLabels.join(', ')}`);
  }
  if (result.file.isDateOrderAmbiguous) {
    console.error('Dates were read with the day first.');
  }
  console.log(JSON.stringify(balances, null, 2));
}

printPreview(
  process.argv[2] ?? exitWithMessage('Usage: npm run import:preview -- FILE'),
);
