import { useState } from 'react';

import { readStoredRecords } from '../db/csvQueries';
import type { DateOrder } from '../domain/import/dateCell';
import {
  planSuggestionsInSlices,
  type SeriesPlan,
} from '../domain/import/importPlan';
import type { StoredRecords } from '../domain/import/importTarget';
import {
  type ImportedFile,
  parseImportFileInSlices,
} from '../domain/import/parseImportFile';
import {
  MAX_IMPORT_BYTE_COUNT,
  REFUSAL_MESSAGES,
} from '../domain/import/refusal';
import { runInSlices } from '../utils/slicedComputation';
import { useDatabase } from './useDatabase';
import { useHaptics } from './useHaptics';
import { useServices } from './useServices';
import { useToday } from './useToday';

interface ImportSource {
  name: string;
  bytes: Uint8Array;
  dateOrder: DateOrder;
}

export interface LoadedImport {
  source: ImportSource;
  file: ImportedFile;
  records: StoredRecords;
  suggestedPlans: SeriesPlan[];
}

interface ImportFileState {
  loadedImport: LoadedImport | null;
  /** Why the last file was refused. */
  refusalMessage: string | null;
  isReading: boolean;
}

interface ImportFile extends ImportFileState {
  /** Cancelling the picker keeps the current file. */
  pickFile(): Promise<void>;
  changeDateOrder(dateOrder: DateOrder): Promise<void>;
}

const IDLE_STATE: ImportFileState = {
  loadedImport: null,
  refusalMessage: null,
  isReading: false,
};

export function useImportFile(): ImportFile {
  const database = useDatabase();
  const { files } = useServices();
  const today = useToday();
  const triggerHaptic = useHaptics();
  const [state, setState] = useState(IDLE_STATE);

  function refuseFile(refusalMessage: string): void {
    triggerHaptic('error');
    setState({ ...IDLE_STATE, refusalMessage });
  }

  async function loadSource(source: ImportSource): Promise<void> {
    const result = await runInSlices(
      parseImportFileInSlices(source.bytes, {
        today,
        defaultDateOrder: source.dateOrder,
      }),
    );
    if (!result.ok) {
      return refuseFile(result.message);
    }
    const records = await database.read(readStoredRecords);
    const { file } = result;
    const suggestedPlans = await runInSlices(
      planSuggestionsInSlices(file.series, records),
    );
    const loadedImport = { source, file, records, suggestedPlans };
    setState({ ...IDLE_STATE, loadedImport });
  }

  async function pickAndLoadFile(): Promise<void> {
    const picked = await files.pickFile({
      maxByteCount: MAX_IMPORT_BYTE_COUNT,
    });
    if (picked.status === 'tooLarge') {
      refuseFile(REFUSAL_MESSAGES.tooLarge);
    } else if (picked.status === 'picked') {
      setState({ ...IDLE_STATE, isReading: true });
      const { name, bytes } = picked;
      await loadSource({ name, bytes, dateOrder: 'dayFirst' });
    }
  }

  const refuseUnreadableFile = (): void =>
    refuseFile(REFUSAL_MESSAGES.unreadable);

  return {
    ...state,
    pickFile: () => pickAndLoadFile().catch(refuseUnreadableFile),
    changeDateOrder: async dateOrder => {
      if (state.loadedImport) {
        const source = { ...state.loadedImport.source, dateOrder };
        await loadSource(source).catch(refuseUnreadableFile);
      }
    },
  };
}
