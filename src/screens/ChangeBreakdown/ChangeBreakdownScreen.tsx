import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { QueryView } from '../../components/QueryView/QueryView';
import { Screen } from '../../components/Screen/Screen';
import { ScrollScreen } from '../../components/Screen/ScrollScreen';
import { getMonthStart } from '../../domain/calendarDate';
import { getPresetPeriod } from '../../domain/changeBreakdown';
import { useChangeBreakdown } from '../../hooks/useChangeBreakdown';
import { useIsPro } from '../../hooks/useIsPro';
import { useToday } from '../../hooks/useToday';
import { BreakdownList } from './BreakdownList';
import { PeriodPicker, type PeriodSelection } from './PeriodPicker';

const TITLE = 'What moved';

function ChangeBreakdownContent(): ReactNode {
  const today = useToday();
  const [selection, setSelection] = useState<PeriodSelection>('1M');
  const period =
    typeof selection === 'string'
      ? getPresetPeriod(selection, today)
      : selection;
  const query = useChangeBreakdown(period);

  function chooseDates(): void {
    setSelection({
      ...period,
      startDate: period.startDate ?? getMonthStart(today),
    });
  }

  return (
    <Screen>
      <NavigationHeader
        title={TITLE}
        trailing={
          <IconButton
            icon="calendar-range-outline"
            accessibilityLabel="Choose dates"
            onPress={chooseDates}
          />
        }
      />
      <QueryView query={query}>
        {breakdown => (
          <BreakdownList
            breakdown={breakdown}
            endDate={period.endDate}
            periodPicker={
              <PeriodPicker selection={selection} onChange={setSelection} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** Shown when Pro is refunded while the screen is open. */
function ProRequired(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollScreen fixedHeader={<NavigationHeader title={TITLE} />}>
      <EmptyState
        illustration={
          <IconBadge icon="chart-waterfall" tone="cyan" size={72} />
        }
        title="What moved is part of Pro"
        message="See how much of each change was your saving, and how much was the market.">
        <Button
          label="See Farthing Pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      </EmptyState>
    </ScrollScreen>
  );
}

export function ChangeBreakdownScreen(): ReactNode {
  return useIsPro() ? <ChangeBreakdownContent /> : <ProRequired />;
}
