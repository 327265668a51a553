import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Overlay } from '../../components/Overlay/Overlay';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useAppSelector } from '../../store/hooks';
import { BackgroundCover } from './BackgroundCover';
import { LockScreen } from './LockScreen';
import { styles } from './styles';

/**
 * Mounts `children` at the first unlock. A later lock covers them and keeps
 * them mounted, which preserves the navigation state and any form's input.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useIsLocked();
  const needsAuthentication = useAppSelector(state => state.lock.isLocked);
  const hasUnlocked = useAppSelector(state => state.lock.hasUnlocked);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
        {hasUnlocked && children}
      </View>
      {isCovered && (
        <Overlay isModal>
          <View
            role="dialog"
            aria-label="Lock screen"
            aria-modal
            style={styles.layer}>
            {needsAuthentication ? <LockScreen /> : <BackgroundCover />}
          </View>
        </Overlay>
      )}
    </>
  );
}
