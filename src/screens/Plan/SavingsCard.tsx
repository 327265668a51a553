import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { GoalPlan } from '../../domain/goalPlan';
import {
  calculateSliderMaxPence,
  SLIDER_STEP_PENCE,
} from '../../domain/goalProjection';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNeededPounds } from '../../utils/formatGoal';
import { ProjectionChart } from './ProjectionChart';
import { ProjectionOutcome } from './ProjectionOutcome';
import { Slider } from './Slider/Slider';
import { styles } from './styles';
import { useMonthlyAmountDraft } from './useMonthlyAmountDraft';

/** The only part of Plan that renders on each step of the slider. */
export function SavingsCard({ plan }: { plan: GoalPlan }): ReactNode {
  const { requiredMonthlyPence, isReadOnly } = plan;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { monthlyPence, previewAmount, saveAmount } =
    useMonthlyAmountDraft(plan);
  const scale = useMemo(
    () => ({
      max: calculateSliderMaxPence(
        plan.requiredMonthlyPence,
        plan.monthlyPence,
      ),
      step: SLIDER_STEP_PENCE,
      detent: plan.requiredMonthlyPence,
    }),
    [plan],
  );
  const amount =
    monthlyPence === requiredMonthlyPence
      ? formatNeededPounds(monthlyPence, formatter)
      : formatter.formatExact(monthlyPence);
  const amountText = (
    <Text weight="medium" color="textSecondary" style={styles.amountText}>
      <Text variant="section">{amount}</Text> a month
    </Text>
  );

  return (
    <Card style={styles.savingsCard}>
      <View style={isLargeText ? styles.stackedAmountRow : styles.amountRow}>
        <Text weight="medium" style={styles.amountLabel}>
          If you save
        </Text>
        {isReadOnly ? (
          <View style={styles.amountButton}>{amountText}</View>
        ) : (
          <Touchable
            aria-label={`Type a monthly amount, now ${amount} a month`}
            haptic="selection"
            onPress={() => navigation.navigate('MonthlyAmountForm')}
            style={styles.amountButton}>
            {amountText}
            <Icon name="pencil-outline" size={16} color="textSecondary" />
          </Touchable>
        )}
      </View>
      <Slider
        accessibilityLabel="Monthly amount"
        value={monthlyPence}
        valueText={`${amount} a month`}
        scale={scale}
        minLabel={formatter.formatPounds(0)}
        maxLabel={formatter.formatPounds(scale.max)}
        detentLabel="Needed"
        isDisabled={isReadOnly}
        onChange={previewAmount}
        onChangeEnd={saveAmount}
      />
      <ProjectionChart plan={plan} monthlyPence={monthlyPence} />
      <ProjectionOutcome plan={plan} monthlyPence={monthlyPence} />
    </Card>
  );
}
