import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

/** A card of rows, with a separator between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
