import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { BrandGradient } from '../../components/BrandGradient/BrandGradient';
import { BrandMark } from '../../components/BrandMark/BrandMark';
import { Button } from '../../components/Button/Button';
import { FeatureList } from '../../components/FeatureList/FeatureList';
import { StickyFooter } from '../../components/Form/StickyFooter';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPro } from '../../hooks/useIsPro';
import { useStyles } from '../../hooks/useStyles';
import { useAppDispatch } from '../../store/hooks';
import { setToast } from '../../store/slices/toastSlice';
import { PRO_FEATURES } from './proFeatures';
import { PurchaseActions } from './PurchaseActions';
import { themedStyles } from './styles';

export function PaywallScreen(): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const isPro = useIsPro();
  // A widget that has not refreshed yet can open the paywall for a Pro user.
  const [wasOpenedWithPro] = useState(isPro);
  const closePaywall = (): void => navigation.goBack();

  // A toast from the previous screen would cover the purchase button.
  useEffect(() => {
    dispatch(setToast(null));
  }, [dispatch]);

  useEffect(() => {
    if (isPro && !wasOpenedWithPro) {
      navigation.goBack();
    }
  }, [isPro, wasOpenedWithPro, navigation]);

  const actions = isPro ? (
    <Button icon="check" label="Done" onPress={closePaywall} />
  ) : (
    <PurchaseActions />
  );

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false}>
        <View style={styles.header}>
          <BrandGradient />
          <View style={styles.closeButton}>
            <IconButton
              icon="close"
              variant="onGradient"
              accessibilityLabel="Close"
              onPress={closePaywall}
            />
          </View>
          <BrandMark size={64} />
          <Text
            role="heading"
            variant="title"
            align="center"
            style={styles.title}>
            Farthing Pro
          </Text>
          <Text color="textOnGradient" align="center">
            {isPro
              ? 'It’s yours for good. Thank you.'
              : 'Pay once and it’s yours for good.'}
          </Text>
        </View>
        <View style={styles.features}>
          <FeatureList features={PRO_FEATURES} />
        </View>
        {/* A fixed footer with a notice would cover the screen at this size. */}
        {isLargeText && <StickyFooter>{actions}</StickyFooter>}
      </ScrollView>
      {!isLargeText && <StickyFooter>{actions}</StickyFooter>}
    </View>
  );
}
