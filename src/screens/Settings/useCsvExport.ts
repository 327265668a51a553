import { useRef, useState } from 'react';

import { useConfirmIdentity } from '../../hooks/useAuthentication';
import { useDatabase } from '../../hooks/useDatabase';
import { useProGate } from '../../hooks/useProGate';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { createCsvExport } from '../../operations/createCsvExport';

interface CsvExport {
  /** Opens the paywall without Pro. Ignored while an export is running. */
  startExport(): void;
  /** From 0 to 1 while the files are being written, otherwise null. */
  progress: number | null;
}

export function useCsvExport(): CsvExport {
  const confirmIdentity = useConfirmIdentity();
  const database = useDatabase();
  const { clock, files } = useServices();
  const runWithPro = useProGate();
  const { showErrorToast } = useToast();
  const [progress, setProgress] = useState<number | null>(null);
  const isRunningRef = useRef(false);

  async function exportFiles(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      if (await confirmIdentity('Export your data')) {
        setProgress(0);
        const csvFiles = await createCsvExport(
          { database, clock },
          setProgress,
        );
        setProgress(null);
        await files.shareFiles(csvFiles);
      }
    } catch {
      showErrorToast(
        'The export didn’t work. Free up some space and try again.',
      );
    } finally {
      setProgress(null);
      isRunningRef.current = false;
    }
  }

  return { startExport: () => runWithPro(exportFiles), progress };
}
