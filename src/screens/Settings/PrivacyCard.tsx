import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { useAuthenticationMethod } from '../../hooks/useAuthentication';
import { useLockSetting } from '../../hooks/useLock';
import { useApplySettings, useSettings } from '../../hooks/useSettings';
import type { AuthenticationMethod } from '../../services/authentication';

const LOCK_TITLES: Record<AuthenticationMethod, string> = {
  faceId: 'Lock with Face ID',
  touchId: 'Lock with Touch ID',
  biometrics: 'Lock with biometrics',
  passcode: 'Lock with passcode',
  none: 'Lock Farthing',
};

export function PrivacyCard(): ReactNode {
  const method = useAuthenticationMethod();
  const { isEnabled, changeLockSetting } = useLockSetting();
  const { privacyMode } = useSettings();
  const applySettings = useApplySettings();
  const hasNoPasscode = method === 'none';

  return (
    <ListCard>
      <SwitchRow
        icon="lock-outline"
        title={LOCK_TITLES[method ?? 'none']}
        isOn={isEnabled && !hasNoPasscode}
        isDisabled={hasNoPasscode}
        onChange={changeLockSetting}
      />
      {hasNoPasscode && (
        <ListRow
          icon="information-outline"
          title="This phone has no passcode"
          subtitle="Set one in your phone’s settings to use the lock."
        />
      )}
      <SwitchRow
        icon="eye-off-outline"
        title="Privacy mode"
        isOn={privacyMode}
        onChange={isOn => applySettings({ privacyMode: isOn })}
      />
    </ListCard>
  );
}
