import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Field/TextField';
import { FormLayout } from '../../components/Form/FormLayout';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { useStyles } from '../../hooks/useStyles';
import type { BackupEnvelope } from '../../services/backupEnvelope';
import { FAILURE_MESSAGES, RestoreFailureNotice } from './RestoreFailureNotice';
import { themedStyles } from './styles';
import { TaskProgress } from './TaskProgress';
import { usePassphraseInput } from './usePassphraseInput';
import type { BackupRestore } from './useRestoreBackup';

interface PassphraseStepProps {
  restore: BackupRestore;
  fileName: string;
  envelope: BackupEnvelope;
}

export function PassphraseStep({
  restore,
  fileName,
  envelope,
}: PassphraseStepProps): ReactNode {
  const { failure, progress } = restore;
  const styles = useStyles(themedStyles);
  const inputProps = usePassphraseInput();
  const [passphrase, setPassphrase] = useState('');
  const isEmpty = passphrase.trim() === '';
  const isWrongPassphrase = failure === 'wrongPassphrase';

  function submitPassphrase(): void {
    if (!isEmpty) {
      restore.submitPassphrase(envelope, passphrase);
    }
  }

  return (
    <FormLayout
      footer={
        <>
          {!isWrongPassphrase && <RestoreFailureNotice failure={failure} />}
          <TaskProgress label="Checking your backup" fraction={progress} />
          <Button
            label="Open backup"
            isBusy={progress !== null}
            isDisabled={isEmpty}
            onPress={submitPassphrase}
          />
        </>
      }>
      <View style={styles.panel}>
        <ListRow
          leading={<IconBadge icon="file-lock-outline" tone="violet" />}
          title={fileName}
          subtitle="Choose another file"
          hasChevron
          onPress={restore.pickFile}
        />
      </View>
      <TextField
        {...inputProps}
        label="Passphrase"
        hint="The one you chose when you made this backup."
        error={isWrongPassphrase ? FAILURE_MESSAGES[failure] : undefined}
        autoComplete="current-password"
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
      />
    </FormLayout>
  );
}
