import type { ReactElement, ReactNode } from 'react';
import { Platform, type RefreshControlProps, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useStyles } from '../../hooks/useStyles';
import { BrandGradient } from '../BrandGradient/BrandGradient';
import { Screen } from './Screen';
import { StatusBarBackdrop } from './StatusBarBackdrop';
import { themedStyles } from './styles';

interface ScrollScreenProps {
  /** Laid out in a column inside the screen margin, 12 apart. */
  children: ReactNode;
  /** Stays in place above the content, such as a `NavigationHeader`. */
  fixedHeader?: ReactNode;
  /** Scrolls with the content from under the status bar: a `GradientHeader`. */
  fullBleedHeader?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function ScrollScreen({
  children,
  fixedHeader,
  fullBleedHeader,
  refreshControl,
}: ScrollScreenProps): ReactNode {
  const styles = useStyles(themedStyles);
  const paddingBottom = useBottomPadding();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const isFullBleed = fullBleedHeader !== undefined;

  return (
    <Screen isFullBleed={isFullBleed}>
      {fixedHeader}
      <Animated.ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={handleScroll}>
        {isFullBleed && Platform.OS === 'ios' && (
          <View style={styles.overscrollFill}>
            <BrandGradient />
          </View>
        )}
        {fullBleedHeader}
        <View
          style={[
            styles.body,
            isFullBleed && styles.bodyBelowHeader,
            { paddingBottom },
          ]}>
          {children}
        </View>
      </Animated.ScrollView>
      {isFullBleed && <StatusBarBackdrop scrollOffset={scrollOffset} />}
    </Screen>
  );
}
