import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/Bar/ProgressBar';
import { Text } from '../../components/Text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

interface TaskProgressProps {
  label: string;
  /** Null renders nothing. */
  fraction: number | null;
}

export function TaskProgress({
  label,
  fraction,
}: TaskProgressProps): ReactNode {
  const styles = useStyles(themedStyles);
  useAnnouncement(fraction === null ? null : label);

  if (fraction === null) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </View>
  );
}
