import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { styles } from './styles';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration !== undefined && (
        <View style={styles.illustration}>{illustration}</View>
      )}
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
