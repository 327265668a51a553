import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

const FEATURES = [
  {
    icon: 'flag-outline',
    tone: 'green',
    title: 'As many goals as you like',
    subtitle: 'Each tracks its own holdings',
  },
  {
    icon: 'shield-check-outline',
    tone: 'violet',
    title: 'ISA and pension allowances',
    subtitle: 'Use them before 5 April',
  },
  {
    icon: 'chart-waterfall',
    tone: 'cyan',
    title: 'See what moved',
    subtitle: 'Your saving, or the market',
  },
  {
    icon: 'widgets-outline',
    tone: 'amber',
    title: 'A bigger widget',
    subtitle: 'Net worth and goal side by side',
  },
  {
    icon: 'tray-arrow-up',
    tone: 'orange',
    title: 'CSV export',
    subtitle: 'Everything, ready for a spreadsheet',
  },
] as const;

export function ProFeatureList(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.features}>
      {FEATURES.map(({ icon, tone, title, subtitle }) => (
        <ListRow
          key={title}
          leading={<IconBadge icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </View>
  );
}
