import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BadgeMessage } from '../../components/BadgeMessage/BadgeMessage';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import {
  FeatureCard,
  type Feature,
} from '../../components/FeatureList/FeatureList';
import { Heading } from '../../components/Heading/Heading';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { useSettings } from '../../hooks/useSettings';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatLastBackup } from '../../utils/formatLastBackup';
import { themedStyles } from './styles';

const FEATURES: Feature[] = [
  {
    icon: 'file-check-outline',
    tone: 'cyan',
    title: 'Everything in one file',
    subtitle: 'Holdings, history, goals and settings',
  },
  {
    icon: 'key-outline',
    tone: 'violet',
    title: 'Encrypted on this phone',
    subtitle: 'Only your passphrase opens it',
  },
  {
    icon: 'folder-outline',
    tone: 'green',
    title: 'Kept where you choose',
    subtitle: 'Somewhere other than this phone is best',
  },
];

export function BackupScreen(): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const hasBackup = lastBackupAt !== null;

  return (
    <ScrollScreen fixedHeader={<NavigationHeader title="Backup and restore" />}>
      <Card style={styles.statusCard}>
        <BadgeMessage
          icon={hasBackup ? 'shield-check-outline' : 'shield-alert-outline'}
          tone={hasBackup ? 'green' : 'amber'}
          title={formatLastBackup(lastBackupAt, today)}
          message="Farthing stays out of iCloud and Google backups, so a backup file is the only way to bring your records to a new phone."
        />
        <Button
          label="Make a backup"
          icon="tray-arrow-up"
          onPress={() => navigation.navigate('CreateBackup')}
        />
        <Button
          label="Restore a backup"
          icon="backup-restore"
          variant="secondary"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </Card>

      <Heading level="group" title="How it works" />
      <FeatureCard features={FEATURES} />
    </ScrollScreen>
  );
}
