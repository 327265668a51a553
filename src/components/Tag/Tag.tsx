import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { Text } from '../Text/Text';
import { themedStyles } from './styles';

interface TagProps {
  label: string;
  variant?: 'fill' | 'surface';
}

export function Tag({ label, variant = 'fill' }: TagProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.tag, styles[variant]]}>
      <Text variant="tag" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
