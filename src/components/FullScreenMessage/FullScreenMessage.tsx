import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/tokens';
import { Ribbon } from '../BrandGradient/Ribbon';
import { AppIcon } from '../BrandMark/AppIcon';
import { Text } from '../Text/Text';
import { themedStyles } from './styles';

interface FullScreenMessageProps {
  title: string;
  message: string;
  /** Notices and buttons at the bottom of the screen. */
  children: ReactNode;
}

export function FullScreenMessage({
  title,
  message,
  children,
}: FullScreenMessageProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
      ]}>
      <Ribbon />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={styles.body}>
          <AppIcon />
          <Text
            role="heading"
            variant="title"
            align="center"
            style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
