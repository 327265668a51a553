import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Notice } from '../Notice/Notice';
import { Pill } from '../Pill/Pill';

export function BlockedReminderNotice({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactNode {
  const { notifications } = useServices();
  const { showErrorToast } = useToast();

  function openSystemSettings(): void {
    notifications
      .openSystemSettings()
      .catch(() => showErrorToast('Your phone’s settings didn’t open.'));
  }

  return (
    <Notice
      kind="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="Allow them for Farthing in your phone’s settings and this reminder will start.">
      <Pill
        variant="primary"
        label="Open settings"
        onPress={openSystemSettings}
      />
      <Pill variant="onGradient" label="Not now" onPress={onDismiss} />
    </Notice>
  );
}
