import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { BadgeMessage } from '../../components/BadgeMessage/BadgeMessage';
import { TextField } from '../../components/Field/TextField';
import { FormSheet } from '../../components/Form/FormSheet';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import { useIsPro } from '../../hooks/useIsPro';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { formatLastBackup } from '../../utils/formatLastBackup';
import { useDeleteAllData } from './useDeleteAllData';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteDataScreen(): ReactNode {
  const navigation = useNavigation();
  const deleteAllData = useDeleteAllData();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const proNote = useIsPro() ? ' You keep Farthing Pro.' : '';
  const [typedText, setTypedText] = useState('');

  return (
    <FormSheet
      title="Delete all data"
      submitLabel="Delete everything"
      submitVariant="destructive"
      isSubmitDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      onSubmit={deleteAllData}>
      <BadgeMessage
        icon="trash-can-outline"
        tone="red"
        title="This can’t be undone"
        message={`Your holdings, history, goals and settings will be erased from this phone and its widgets.${proNote}`}
      />
      <Notice
        kind={lastBackupAt === null ? 'warning' : 'info'}
        title={formatLastBackup(lastBackupAt, today)}
        message="Only a backup can bring your records back.">
        <Pill
          variant="onGradient"
          label="Make a backup first"
          onPress={() => navigation.navigate('CreateBackup')}
        />
      </Notice>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </FormSheet>
  );
}
