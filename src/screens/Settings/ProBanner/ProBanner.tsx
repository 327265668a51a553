import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandGradient } from '../../../components/BrandGradient/BrandGradient';
import { BrandMark } from '../../../components/BrandMark/BrandMark';
import { Pill } from '../../../components/Pill/Pill';
import { Text } from '../../../components/Text/Text';
import type { EntitlementStatus } from '../../../domain/entitlement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useEntitlementStatus } from '../../../hooks/useIsPro';
import { styles } from './styles';

const CAPTIONS: Record<EntitlementStatus, string> = {
  free: 'Pay once. No subscription.',
  pending: 'Waiting for approval.',
  pro: 'Yours for good.',
  refunded: 'Ended. Your records are kept.',
};

export function ProBanner(): ReactNode {
  const navigation = useNavigation();
  const status = useEntitlementStatus();
  const isLargeText = useIsLargeText();
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <View style={styles.banner}>
      <BrandGradient />
      <View style={[styles.summary, isLargeText && styles.fullWidth]}>
        <BrandMark size={32} />
        <View style={styles.text}>
          <Text variant="subheading">Farthing Pro</Text>
          <Text variant="caption">{CAPTIONS[status]}</Text>
        </View>
      </View>
      {status === 'pro' && (
        <Pill variant="onGradient" icon="check" label="Active" />
      )}
      {status === 'pending' && (
        <Pill
          variant="onGradient"
          icon="clock-outline"
          label="Pending"
          onPress={openPaywall}
        />
      )}
      {(status === 'free' || status === 'refunded') && (
        <Pill variant="primary" label="Buy Pro" onPress={openPaywall} />
      )}
    </View>
  );
}
