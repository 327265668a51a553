import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgeMessage } from '../../components/BadgeMessage/BadgeMessage';
import { Button } from '../../components/Button/Button';
import { FormLayout } from '../../components/Form/FormLayout';
import { ListRow } from '../../components/ListRow/ListRow';
import { Notice } from '../../components/Notice/Notice';
import { toCalendarDate } from '../../domain/calendarDate';
import { getFormatter } from '../../domain/formatter';
import { useDialogs } from '../../hooks/useDialogs';
import { useSettings } from '../../hooks/useSettings';
import { useStyles } from '../../hooks/useStyles';
import type { BackupContent } from '../../operations/backup/backupContent';
import {
  formatLongDate,
  formatMonthAndYear,
  formatTime,
} from '../../utils/formatDate';
import { RestoreFailureNotice } from './RestoreFailureNotice';
import { themedStyles } from './styles';
import { TaskProgress } from './TaskProgress';
import type { BackupRestore } from './useRestoreBackup';

function ContentSummary({ content }: { content: BackupContent }): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = getFormatter(
    useSettings().privacyMode || content.settings.privacyMode,
  );
  const { goals, holdings, entries, snapshots } = content.tables;
  // A backup lists the snapshots in date order.
  const firstSnapshot = snapshots[0];

  return (
    <View style={styles.panel}>
      <ListRow
        icon="chart-line"
        title="Net worth"
        value={formatPounds(snapshots.at(-1)?.netWorthPence ?? 0)}
      />
      <ListRow
        icon="wallet-outline"
        title="Holdings"
        value={holdings.length.toLocaleString('en-GB')}
      />
      <ListRow
        icon="format-list-bulleted"
        title="Entries"
        value={entries.length.toLocaleString('en-GB')}
      />
      <ListRow
        icon="flag-variant-outline"
        title="Goals"
        value={goals.length.toLocaleString('en-GB')}
      />
      {firstSnapshot && (
        <ListRow
          icon="history"
          title="History from"
          value={formatMonthAndYear(firstSnapshot.date)}
        />
      )}
    </View>
  );
}

interface ReviewStepProps {
  restore: BackupRestore;
  content: BackupContent;
  hasRecords: boolean;
}

export function ReviewStep({
  restore,
  content,
  hasRecords,
}: ReviewStepProps): ReactNode {
  const { failure, progress } = restore;
  const { confirmAction } = useDialogs();
  const creationDate = formatLongDate(toCalendarDate(content.createdAt));

  async function confirmRestore(): Promise<void> {
    const isConfirmed =
      !hasRecords ||
      (await confirmAction({
        title: 'Replace everything on this phone?',
        message: `Your records and settings will be replaced by those from ${creationDate}. This can’t be undone.`,
        confirmLabel: 'Replace everything',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await restore.replaceData(content);
    }
  }

  return (
    <FormLayout
      footer={
        <>
          <RestoreFailureNotice failure={failure} />
          <TaskProgress label="Restoring your records" fraction={progress} />
          <Button label="Restore this backup" onPress={confirmRestore} />
        </>
      }>
      <BadgeMessage
        icon="file-check-outline"
        tone="green"
        title="Ready to restore"
        message={`Made on ${creationDate} at ${formatTime(content.createdAt)}`}
      />
      <ContentSummary content={content} />
      {hasRecords && (
        <Notice
          kind="warning"
          message="This replaces the records and settings on this phone. Pro and the lock stay as they are."
        />
      )}
    </FormLayout>
  );
}
