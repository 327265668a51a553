import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ANNUAL_SPEND_MULTIPLE, type GoalType } from '../../domain/goal';
import { convertAmountText } from '../../domain/goalFormSchema';
import { parseMoneyInput } from '../../domain/money';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { DateDial } from '../DateDial/DateDial';
import { FormTextField } from '../Field/FormTextField';
import { Pill } from '../Pill/Pill';
import { GoalEstimate, type GoalEstimateProps } from './GoalEstimate';
import { GoalTypeGrid } from './GoalTypeGrid';
import { themedStyles } from './styles';

/** Type, target and date: the fields that onboarding and the goal form share. */
export function GoalFields(props: GoalEstimateProps): ReactNode {
  const { control, setValue } = props.form;
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const [type, amount, isAnnualSpend] = useWatch({
    control,
    name: ['type', 'amount', 'isAnnualSpend'],
  });

  function toggleAmountKind(): void {
    setValue('isAnnualSpend', !isAnnualSpend, { shouldDirty: true });
    setValue('amount', convertAmountText(amount, !isAnnualSpend));
    props.form.clearErrors('amount');
  }

  function selectType(nextType: GoalType): void {
    setValue('type', nextType, { shouldDirty: true });
    if (isAnnualSpend && nextType !== 'fire') {
      toggleAmountKind();
    }
  }

  function describeTarget(): string {
    const result = parseMoneyInput(amount);
    return result.ok
      ? `${ANNUAL_SPEND_MULTIPLE} years of that is a target of ${formatPounds(result.pence * ANNUAL_SPEND_MULTIPLE)}`
      : `Your target will be ${ANNUAL_SPEND_MULTIPLE} times this`;
  }

  return (
    <View style={styles.fields}>
      <GoalTypeGrid selectedType={type} onSelect={selectType} />
      <FormTextField
        control={control}
        name="amount"
        label={isAnnualSpend ? 'Yearly spending' : 'Target'}
        hint={isAnnualSpend ? describeTarget() : undefined}
        isMoney
        isLarge
        trailing={
          type === 'fire' && (
            <Pill
              label={isAnnualSpend ? 'Use a target' : 'Use my spending'}
              onPress={toggleAmountKind}
            />
          )
        }
      />
      <Controller
        control={control}
        name="targetDate"
        render={({ field }) => (
          <DateDial value={field.value} onChange={field.onChange} />
        )}
      />
      <GoalEstimate {...props} />
    </View>
  );
}
