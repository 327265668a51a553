import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ListCard } from '../../components/Card/ListCard';
import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { Heading } from '../../components/Heading/Heading';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import type { GoalPlan } from '../../domain/goalPlan';
import { toNetWorthPence } from '../../domain/holding';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useFormatter } from '../../hooks/useFormatter';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useToast } from '../../hooks/useToast';
import { setCountsTowardGoal } from '../../operations/goalOperations';
import { styles } from './styles';

interface HoldingGroupProps {
  title: string;
  holdings: readonly ValuedHolding[];
}

function HoldingSwitchView({ holding }: { holding: ValuedHolding }): ReactNode {
  const { id, name, category, valuePence, countsTowardGoal } = holding;
  const { formatPounds } = useFormatter();
  const runOperation = useRunOperation();
  const { showSaveErrorToast } = useToast();

  return (
    <SwitchRow
      title={name}
      subtitle={formatPounds(toNetWorthPence(category, valuePence))}
      leading={<CategoryBadge category={category} />}
      isOn={countsTowardGoal}
      onChange={isOn =>
        runOperation(setCountsTowardGoal, {
          holdingId: id,
          countsTowardGoal: isOn,
        }).catch(showSaveErrorToast)
      }
    />
  );
}

const HoldingSwitch = memo(HoldingSwitchView);

function HoldingGroup({ title, holdings }: HoldingGroupProps): ReactNode {
  const rows = useDeferredRows(holdings);

  if (holdings.length === 0) {
    return null;
  }
  return (
    <>
      <Heading title={title} />
      <ListCard>
        {rows.map(holding => (
          <HoldingSwitch key={holding.id} holding={holding} />
        ))}
      </ListCard>
    </>
  );
}

export function GoalHoldings({ plan }: { plan: GoalPlan }): ReactNode {
  const navigation = useNavigation();
  const { countedHoldings, uncountedHoldings } = plan;

  if (countedHoldings.length + uncountedHoldings.length === 0) {
    return (
      <>
        <Heading title="What counts" />
        <Card style={styles.messageCard}>
          <Text color="textSecondary">
            Nothing counts towards this goal yet. Add what you’ve already saved
            and the monthly amount comes down.
          </Text>
          {!plan.isReadOnly && (
            <Button
              label="Add a holding"
              variant="secondary"
              icon="plus"
              onPress={() => navigation.navigate('HoldingForm')}
            />
          )}
        </Card>
      </>
    );
  }
  return (
    <>
      <HoldingGroup title="What counts" holdings={countedHoldings} />
      <HoldingGroup title="Not counted" holdings={uncountedHoldings} />
    </>
  );
}
