import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '../../components/Heading/Heading';
import { IconButton } from '../../components/IconButton/IconButton';
import { ToastHost } from '../../components/Toast/ToastHost';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useStyles } from '../../hooks/useStyles';
import { sizes } from '../../styles/tokens';
import { RestoreFlow } from '../Backup/RestoreFlow';
import { themedStyles } from './styles';

interface RecoveryRestoreProps {
  onClose(): void;
  onRestored(): Promise<unknown>;
}

/** Hosts the restore flow where there is no navigator. */
export function RecoveryRestore({
  onClose,
  onRestored,
}: RecoveryRestoreProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Heading
          level="screen"
          title="Restore a backup"
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              accessibilityLabel="Close"
              onPress={onClose}
            />
          }
        />
      </View>
      <RestoreFlow hasRecords onRestored={onRestored} />
      <ToastHost bottomOffset={sizes.control} />
    </View>
  );
}
