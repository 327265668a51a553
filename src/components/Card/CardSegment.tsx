import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `ListCard` whose rows are the items of a virtualised list. */
export function CardSegment({
  children,
  isFirst,
  isLast,
}: CardSegmentProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}
