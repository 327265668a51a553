import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';

export function FirstHoldingCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="plus" tone="green" />}
        title="Add your first holding"
        subtitle="Savings, a pension, a home or a debt"
        hasChevron
        onPress={() => navigation.navigate('HoldingForm')}
      />
      <ListRow
        leading={<IconBadge icon="table-arrow-down" tone="violet" />}
        title="Bring in your history"
        subtitle="Import past balances from a spreadsheet"
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
    </ListCard>
  );
}
