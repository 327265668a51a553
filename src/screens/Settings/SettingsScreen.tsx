import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { Heading } from '../../components/Heading/Heading';
import { ListRow } from '../../components/ListRow/ListRow';
import { ReminderRow } from '../../components/ReminderRow/ReminderRow';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { AppearanceRow } from './AppearanceRow';
import { AssumptionsCard } from './AssumptionsCard';
import { DataCard } from './DataCard';
import { PrivacyCard } from './PrivacyCard';
import { ProBanner } from './ProBanner/ProBanner';
import { RestorePurchaseRow } from './RestorePurchaseRow';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();

  return (
    <ScrollScreen>
      <Heading level="screen" title="Settings" />
      <ProBanner />

      <Heading level="group" title="Privacy" />
      <PrivacyCard />

      <Heading level="group" title="Assumptions" />
      <AssumptionsCard />

      <Heading level="group" title="Your data" />
      <DataCard />

      <Heading level="group" title="Reminders" />
      <ListCard>
        <ReminderRow kind="monthly" />
        <ReminderRow kind="allowance" />
      </ListCard>

      <Heading level="group" title="App" />
      <ListCard>
        <AppearanceRow />
        <RestorePurchaseRow />
        <ListRow
          icon="information-outline"
          title="About Farthing"
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
