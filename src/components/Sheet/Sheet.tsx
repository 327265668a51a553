import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { themedStyles } from './styles';

interface SheetProps {
  title: string;
  children: ReactNode;
}

/** The title bar and surface of a route with the `sheet` presentation. */
export function Sheet({ title, children }: SheetProps): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();

  return (
    <View style={styles.sheet}>
      <View style={styles.titleBar}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          accessibilityLabel="Close"
          onPress={() => navigation.goBack()}
        />
      </View>
      {children}
    </View>
  );
}
