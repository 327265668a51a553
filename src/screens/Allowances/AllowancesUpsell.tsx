import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandGradient } from '../../components/BrandGradient/BrandGradient';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import {
  type Feature,
  FeatureList,
} from '../../components/FeatureList/FeatureList';
import { Heading } from '../../components/Heading/Heading';
import { Icon } from '../../components/Icon/Icon';
import { Pill } from '../../components/Pill/Pill';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { Text } from '../../components/Text/Text';
import { useEntitlementStatus } from '../../hooks/useIsPro';
import { useStyles } from '../../hooks/useStyles';
import { Countdown, TaxYearRing } from './Countdown';
import { themedStyles } from './styles';

const FEATURES: Feature[] = [
  {
    icon: 'sprout-outline',
    tone: 'green',
    title: 'See what’s left in your ISA',
    subtitle: 'Lifetime and flexible ISAs too',
  },
  {
    icon: 'beach',
    tone: 'violet',
    title: 'Stay within your pension limit',
    subtitle: 'With tax relief and carry forward',
  },
  {
    icon: 'bell-ring-outline',
    tone: 'amber',
    title: 'Never miss 5 April',
    subtitle: 'Reminders while there’s some left',
  },
];

export function AllowancesUpsell(): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const isPending = useEntitlementStatus() === 'pending';

  return (
    <ScrollScreen>
      <Heading level="screen" title="Allowances" />
      <View style={styles.tile}>
        <Countdown />
        <TaxYearRing>
          <Icon name="lock-outline" color="tileText" />
        </TaxYearRing>
      </View>
      <Card style={styles.upsellCard}>
        <View style={styles.upsellHeader}>
          <BrandGradient />
          <Pill variant="onGradient" label="Farthing Pro" />
          <Text role="heading" variant="section">
            Make the most of your tax-free allowances
          </Text>
        </View>
        <FeatureList features={FEATURES} />
        <View style={styles.upsellFooter}>
          <Button
            label={isPending ? 'Waiting for approval' : 'Unlock with Pro'}
            icon={isPending ? 'clock-outline' : undefined}
            variant={isPending ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('Paywall')}
          />
          <Text variant="caption" color="textSecondary" align="center">
            Contributions you record now will count.
          </Text>
        </View>
      </Card>
    </ScrollScreen>
  );
}
