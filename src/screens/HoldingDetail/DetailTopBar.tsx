import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import type { Holding } from '../../domain/holding';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/tokens';
import { themedStyles } from './styles';
import { useHeaderTint } from './useHeaderTint';

/** The scroll offsets between which the name fades in. */
const TITLE_FADE_RANGE = [16, 56];

interface DetailTopBarProps {
  holding: Holding;
  scrollOffset: SharedValue<number>;
  onOpenMenu(): void;
}

/** Stays in place above the list, and shows the name once that scrolls away. */
export function DetailTopBar({
  holding,
  scrollOffset,
  onOpenMenu,
}: DetailTopBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { background } = useHeaderTint(holding);
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View
      style={[
        styles.topBar,
        { paddingTop: insets.top + spacing.sm, backgroundColor: background },
      ]}>
      <IconButton
        icon="chevron-left"
        variant="onGradient"
        accessibilityLabel="Back"
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.topBarTitle, titleStyle]}>
        <Text
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}>
          {holding.name}
        </Text>
      </Animated.View>
      <IconButton
        icon="dots-horizontal"
        variant="onGradient"
        accessibilityLabel="More actions"
        onPress={onOpenMenu}
      />
    </View>
  );
}
