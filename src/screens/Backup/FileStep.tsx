import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BadgeMessage } from '../../components/BadgeMessage/BadgeMessage';
import { Button } from '../../components/Button/Button';
import { FormLayout } from '../../components/Form/FormLayout';
import { useStyles } from '../../hooks/useStyles';
import { RestoreFailureNotice } from './RestoreFailureNotice';
import { themedStyles } from './styles';
import type { BackupRestore } from './useRestoreBackup';

export function FileStep({ restore }: { restore: BackupRestore }): ReactNode {
  const styles = useStyles(themedStyles);
  const { failure, pickFile } = restore;

  return (
    <FormLayout
      footer={
        <>
          <RestoreFailureNotice failure={failure} />
          <Button
            label={failure === null ? 'Choose a file' : 'Choose another file'}
            icon="folder-open-outline"
            onPress={pickFile}
          />
        </>
      }>
      <View style={styles.centred}>
        <BadgeMessage
          icon="backup-restore"
          tone="violet"
          title="Bring your records back"
          message="You’ll need your backup file and its passphrase. Nothing changes until you confirm."
        />
      </View>
    </FormLayout>
  );
}
