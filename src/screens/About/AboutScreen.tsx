import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { AppIcon } from '../../components/BrandMark/AppIcon';
import { ListCard } from '../../components/Card/ListCard';
import {
  FeatureCard,
  type Feature,
} from '../../components/FeatureList/FeatureList';
import { Heading } from '../../components/Heading/Heading';
import { ListRow } from '../../components/ListRow/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { Text } from '../../components/Text/Text';
import { useServices } from '../../hooks/useServices';
import { styles } from './styles';

const PRICE_DISCLOSURE: Feature = {
  icon: 'chart-line',
  tone: 'cyan',
  title: 'Tickers, to fetch prices',
  subtitle:
    'The price service sees each ticker and your IP address, never how much you hold.',
};

const DISCLOSURES: Feature[] = [
  {
    icon: 'storefront-outline',
    tone: 'amber',
    title: 'A check for Pro',
    subtitle: 'Farthing asks your app store whether you’ve bought it.',
  },
  {
    icon: 'watch-variant',
    tone: 'violet',
    title: 'A summary for your watch',
    subtitle:
      'Only to a paired Apple Watch, and without amounts in privacy mode.',
  },
  {
    icon: 'tray-arrow-up',
    tone: 'green',
    title: 'Files you choose to share',
    subtitle: 'Backups are encrypted. CSV exports aren’t.',
  },
];

export function AboutScreen(): ReactNode {
  const navigation = useNavigation();
  const { priceSource } = useServices();

  return (
    <ScrollScreen fixedHeader={<NavigationHeader title="About" />}>
      <View style={styles.identity}>
        <AppIcon />
        <Text variant="title" style={styles.appName}>
          Farthing
        </Text>
        <Text color="textSecondary">Version {version}</Text>
        <Text color="textSecondary" align="center">
          No account, no bank link and no tracking.
        </Text>
      </View>

      <Heading level="group" title="What leaves this phone" />
      <FeatureCard
        features={
          priceSource === null
            ? DISCLOSURES
            : [PRICE_DISCLOSURE, ...DISCLOSURES]
        }
      />
      <Text variant="caption" color="textSecondary" align="center">
        Everything else stays here, and is kept out of iCloud and Google
        backups.
      </Text>

      <ListCard>
        <ListRow
          icon="text-box-outline"
          title="Open source licences"
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
