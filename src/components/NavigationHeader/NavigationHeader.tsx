import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface NavigationHeaderProps {
  title: string;
  /** One `IconButton`. */
  trailing?: ReactNode;
}

export function NavigationHeader({
  title,
  trailing,
}: NavigationHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        maxFontSizeMultiplier={1.4}
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
