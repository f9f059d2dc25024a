// The steps of an import that write nothing.
import {analyzeImport} from '../../models/transfer/analysis';
import type {
  ImportAnalysis,
  ImportAnswers,
} from '../../models/transfer/analysis';
import {assertFileSize, parseCsv} from '../../models/transfer/csvTable';
import type {CsvTable} from '../../models/transfer/csvTable';
import type {UnitPreferences} from '../../models/transfer/measures';
import {createImportPlanner, type ImportPlan} from '../../models/transfer/plan';
import {readSourceRow} from '../../models/transfer/sourceRows';
import type {ImportSource, SourceRow} from '../../models/transfer/sourceRows';
import {splitIntoBatches} from '../database/batches';
import type {Queryable} from '../database/database';
import {loadJournalIndex} from '../database/imports';
import type {DeviceCapabilities} from '../device/types';

/** Receives a value from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface CsvFile {
  name: string;
  table: CsvTable;
}

/** Returns null if the picker is cancelled. Rejects with a `CsvError` for a refused file. */
export async function pickCsvFile({
  documentPicker,
  files,
}: Pick<
  DeviceCapabilities,
  'documentPicker' | 'files'
>): Promise<CsvFile | null> {
  const document = await documentPicker.pickCsv();
  if (!document) {
    return null;
  }
  try {
    assertFileSize(document.sizeBytes);
    const table = parseCsv(await files.readBytes(document.uri));
    return {name: document.name, table};
  } finally {
    await files.deleteTemporaryFile(document.uri);
  }
}

/** Yields to the event loop between batches, so that the screen can draw. */
async function processInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = splitIntoBatches(items);
  for (const [index, batch] of batches.entries()) {
    onProgress?.(index / batches.length);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    batch.forEach(processItem);
  }
}

export async function analyzeSource(
  database: Queryable,
  source: ImportSource,
  preferences: UnitPreferences,
  onProgress?: ProgressListener,
): Promise<ImportAnalysis> {
  const rows: SourceRow[] = [];
  await processInBatches(
    source.table.rows,
    row => rows.push(readSourceRow(row, source.mapping)),
    onProgress,
  );
  const journal = await loadJournalIndex(database);
  return analyzeImport(source, rows, journal, preferences);
}

export async function planImport(
  database: Queryable,
  analysis: ImportAnalysis,
  answers: ImportAnswers,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const {plan, addRow} = createImportPlanner(
    analysis,
    answers,
    await loadJournalIndex(database),
    database.getNow(),
  );
  await processInBatches(analysis.rows, addRow, onProgress);
  return plan;
}
