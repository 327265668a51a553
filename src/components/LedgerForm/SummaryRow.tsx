import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { ListRow } from '../ListRow/ListRow';
import type { RowContentProps } from '../ListRow/RowContent';
import { themedStyles } from './styles';

/** A read-only row at the top of a form, naming what the form changes. */
export function SummaryRow(content: RowContentProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.summary}>
      <ListRow {...content} />
    </View>
  );
}
