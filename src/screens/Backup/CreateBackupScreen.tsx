import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/Field/FormTextField';
import { FormLayout } from '../../components/Form/FormLayout';
import { SubmitButton } from '../../components/Form/SubmitButton';
import { Notice } from '../../components/Notice/Notice';
import { Sheet } from '../../components/Sheet/Sheet';
import {
  MIN_PASSPHRASE_LENGTH,
  newPassphraseSchema,
} from '../../domain/backup/passphrase';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHaptics } from '../../hooks/useHaptics';
import { useToast } from '../../hooks/useToast';
import { TaskProgress } from './TaskProgress';
import { useCreateBackup } from './useCreateBackup';
import { usePassphraseInput } from './usePassphraseInput';

export function CreateBackupScreen(): ReactNode {
  const { shareBackup, progress } = useCreateBackup();
  const { showToast } = useToast();
  const triggerHaptic = useHaptics();
  const inputProps = usePassphraseInput();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(newPassphraseSchema),
  });
  const closeSheet = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async ({ passphrase }) => {
    if (await shareBackup(passphrase)) {
      triggerHaptic('success');
      closeSheet();
      showToast('Backup made. Keep its passphrase safe.');
    }
  });

  return (
    <Sheet title="Make a backup">
      <FormLayout
        footer={
          <>
            <TaskProgress label="Encrypting your records" fraction={progress} />
            <SubmitButton submitLabel="Save backup" onSubmit={submitForm} />
          </>
        }>
        <FormTextField
          {...inputProps}
          control={control}
          name="passphrase"
          label="Passphrase"
          hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four random words work well.`}
          autoComplete="new-password"
          onNext={() => setFocus('confirmation')}
        />
        <FormTextField
          {...inputProps}
          control={control}
          name="confirmation"
          label="Passphrase again"
          autoComplete="new-password"
          trailing={null}
        />
        <Notice
          kind="warning"
          icon="key-outline"
          title="It can’t be reset"
          message="Farthing doesn’t keep your passphrase, and nobody can open the backup without it. Write it down or use a password manager."
        />
      </FormLayout>
    </Sheet>
  );
}
