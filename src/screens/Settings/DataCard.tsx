import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { useIsPro } from '../../hooks/useIsPro';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { formatLastBackup } from '../../utils/formatLastBackup';
import { useCsvExport } from './useCsvExport';

function CsvExportRow(): ReactNode {
  const { startExport, progress } = useCsvExport();

  return (
    <ListRow
      icon="tray-arrow-up"
      title="Export CSV"
      tag={useIsPro() ? undefined : 'PRO'}
      detail={progress === null ? undefined : `${Math.floor(progress * 100)}%`}
      hasChevron
      onPress={startExport}
    />
  );
}

export function DataCard(): ReactNode {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const today = useToday();

  return (
    <ListCard>
      <ListRow
        icon="backup-restore"
        title="Backup and restore"
        subtitle={formatLastBackup(lastBackupAt, today)}
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="tray-arrow-down"
        title="Import from a spreadsheet"
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <CsvExportRow />
      <ListRow
        icon="trash-can-outline"
        title="Delete all data"
        titleColor="negative"
        hasChevron
        onPress={() => navigation.navigate('DeleteData')}
      />
    </ListCard>
  );
}
