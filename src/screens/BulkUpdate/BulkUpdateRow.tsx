import { memo, type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { CategoryBadge } from '../../components/CategoryBadge/CategoryBadge';
import { MoneyField } from '../../components/Field/MoneyField';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import { getWrapperTag } from '../../config/wrappers';
import { previewChangePence } from '../../domain/bulkUpdate';
import { formatMoneyInput } from '../../domain/formatter';
import { isLiability, toNetWorthPence } from '../../domain/holding';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import { getChangeColor } from '../../styles/getChangeColor';
import { formatAge } from '../../utils/formatFreshness';
import type { BulkUpdateControl } from './bulkUpdateControl';
import { ContributionFields } from './ContributionFields';
import { styles } from './styles';

interface RowSummaryProps {
  control: BulkUpdateControl;
  holding: ValuedHolding;
}

function RowSummary({ control, holding }: RowSummaryProps): ReactNode {
  const { formatExact, formatSignedExact } = useFormatter();
  const age = formatAge(holding.lastValuedOn, useToday());
  const changePence = previewChangePence(
    holding,
    useWatch({ control, name: `rows.${holding.id}` }),
  );

  return (
    <ListRow
      leading={<CategoryBadge category={holding.category} />}
      title={holding.name}
      tag={getWrapperTag(holding)}
      subtitle={`${formatExact(holding.valuePence)} · ${age}`}
      value={changePence ? formatSignedExact(changePence) : undefined}
      valueColor={getChangeColor(
        toNetWorthPence(holding.category, changePence ?? 0),
      )}
      detail={changePence === 0 ? 'No change' : undefined}
    />
  );
}

interface BulkUpdateRowProps extends RowSummaryProps {
  /** The value field of every row, by holding id. Each row adds its own. */
  valueInputs: Map<string, TextInput | null>;
  isFirst: boolean;
  nextHoldingId: string | undefined;
}

function BulkUpdateRowView({
  control,
  valueInputs,
  holding,
  isFirst,
  nextHoldingId,
}: BulkUpdateRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const [hasContribution, setHasContribution] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: `rows.${holding.id}.value`,
  });
  const isDebt = isLiability(holding.category);
  const valueLabel = isDebt ? 'Owed now' : 'New value';
  const contributionLabel = isDebt ? 'Repaid' : 'Paid in';
  const unchangedValue = formatMoneyInput(holding.valuePence);
  const isUnchanged = field.value === unchangedValue;
  // The form's setFocus is deferred, so a quick digit would land in this field.
  const focusNextRow =
    nextHoldingId === undefined
      ? undefined
      : () => valueInputs.get(nextHoldingId)?.focus();

  function registerInput(input: TextInput | null): void {
    field.ref(input);
    valueInputs.set(holding.id, input);
  }

  return (
    <View style={styles.row}>
      <RowSummary control={control} holding={holding} />
      <View style={styles.controls}>
        <View style={styles.valueLine}>
          <MoneyField
            ref={registerInput}
            label={`${holding.name}, ${valueLabel}`}
            isLabelHidden
            placeholder={valueLabel}
            autoFocus={isFirst}
            selectTextOnFocus={false}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onNext={focusNextRow}
            style={isLargeText ? styles.stackedValueField : styles.valueField}
          />
          <View style={styles.pills}>
            <Pill
              label="Same"
              accessibilityLabel={`${holding.name}, Same as before${isUnchanged ? ', selected' : ''}`}
              variant={isUnchanged ? 'primary' : 'fill'}
              onPress={() => field.onChange(isUnchanged ? '' : unchangedValue)}
            />
            {!hasContribution && (
              <Pill
                label={contributionLabel}
                icon="plus"
                accessibilityLabel={`${holding.name}, Add amount ${contributionLabel.toLowerCase()}`}
                onPress={() => setHasContribution(true)}
              />
            )}
          </View>
        </View>
        {hasContribution && (
          <ContributionFields
            control={control}
            holding={holding}
            label={contributionLabel}
            onNext={focusNextRow}
            onRemove={() => setHasContribution(false)}
          />
        )}
      </View>
    </View>
  );
}

export const BulkUpdateRow = memo(BulkUpdateRowView);
