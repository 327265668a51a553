/**
 * The plaintext of a backup, as JSON Lines: a manifest, then one line for each
 * page of a table. No line is large, so the UI can render between them.
 */
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { countAllRows, TABLE_NAMES } from '../../db/allTables';
import { forEachPage } from '../../db/bulkRows';
import type { Executor } from '../../db/database';
import {
  COLUMN_SCHEMAS,
  type TableName,
  type TableRow,
} from '../../db/rowSchemas';
import { TABLES } from '../../db/schema';
import { BackupError } from '../../domain/backup/backupError';
import { settingsSchema } from '../../domain/settings/settings';
import type { ProgressReporter } from '../../utils/progress';

const LINE_FEED = 0x0a;

type UnknownRow = Record<string, unknown>;

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
});

const pageSchema = z.object({
  table: z.enum(TABLE_NAMES),
  rows: z.custom<UnknownRow[]>(Array.isArray),
});

type Manifest = z.infer<typeof manifestSchema>;

export interface BackupContent extends Manifest {
  tables: { [Name in TableName]: TableRow<Name>[] };
}

function encodeLine(value: object): Uint8Array {
  return utf8fromString(`${JSON.stringify(value)}\n`);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function encodeBackupContent(
  executor: Executor,
  manifest: Manifest,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  const totalRowCount = await countAllRows(executor);
  const lines = [encodeLine(manifest)];
  let encodedRowCount = 0;
  for (const table of TABLE_NAMES) {
    await forEachPage(executor, TABLES[table], async rows => {
      lines.push(encodeLine({ table, rows }));
      encodedRowCount += rows.length;
      await reportProgress(encodedRowCount / totalRowCount);
    });
  }
  return concatenateBytes(lines);
}

function splitLines(bytes: Uint8Array): Uint8Array[] {
  const lines = [];
  for (let start = 0; start < bytes.length;) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, start);
    const end = lineFeedIndex === -1 ? bytes.length : lineFeedIndex;
    lines.push(bytes.subarray(start, end));
    start = end + 1;
  }
  return lines;
}

function decodeLine(line: Uint8Array = new Uint8Array()): unknown {
  return JSON.parse(utf8toString(line));
}

/**
 * Returns a function that throws if a value in `rows` is invalid. Ids, dates and
 * prices repeat throughout a history, so each distinct value is parsed once.
 */
function createRowValidator(): (table: TableName, rows: UnknownRow[]) => void {
  const validValuesBySchema = new Map<z.ZodType, Set<unknown>>();

  return (table, rows) => {
    const columns = Object.entries<z.ZodType>(COLUMN_SCHEMAS[table]);
    for (const [key, schema] of columns) {
      const validValues = validValuesBySchema.get(schema) ?? new Set();
      validValuesBySchema.set(schema, validValues);
      const newValues = [];
      for (const { [key]: value } of rows) {
        if (!validValues.has(value)) {
          validValues.add(value);
          newValues.push(value);
        }
      }
      z.array(schema).parse(newValues);
    }
  };
}

async function parseLines(
  [manifestLine, ...pageLines]: Uint8Array[],
  reportProgress: ProgressReporter,
): Promise<BackupContent> {
  const manifest = manifestSchema.parse(decodeLine(manifestLine));
  const tables: BackupContent['tables'] = {
    goals: [],
    holdings: [],
    entries: [],
    snapshots: [],
    snapshotShares: [],
    prices: [],
    recurringContributions: [],
  };
  const validateRows = createRowValidator();
  for (const [index, line] of pageLines.entries()) {
    await reportProgress(index / pageLines.length);
    const { table, rows } = pageSchema.parse(decodeLine(line));
    validateRows(table, rows);
    const tableRows: unknown[] = tables[table];
    tableRows.push(...rows);
  }
  if (tables.goals.length === 0) {
    throw new RangeError('The goals table must have at least 1 row');
  }
  return { ...manifest, tables };
}

/** Validates every value. Rejects with `BackupError`. */
export async function parseBackupContent(
  plaintext: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<BackupContent> {
  try {
    return await parseLines(splitLines(plaintext), reportProgress);
  } catch (error) {
    throw new BackupError('invalidContent', error);
  }
}
