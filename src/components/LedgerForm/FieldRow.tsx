import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

/** Lays fields out side by side, or stacked when text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  const isStacked = useIsLargeText();

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.map(children, child => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}
