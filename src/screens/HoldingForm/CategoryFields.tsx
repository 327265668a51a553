import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CategoryGrid } from '../../components/CategoryGrid/CategoryGrid';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import {
  ASSET_CATEGORIES,
  type Category,
  isLiability,
  LIABILITY_CATEGORIES,
} from '../../domain/holding';
import type { HoldingFormValues } from '../../domain/holdingForm';
import { CATEGORY_RULES } from '../../domain/holdingRules';
import { styles } from './styles';

const SIDE_SEGMENTS = [
  { value: false, label: 'I own' },
  { value: true, label: 'I owe' },
];

export function CategoryFields({
  isNewHolding,
}: {
  isNewHolding: boolean;
}): ReactNode {
  const { control, getValues, setValue, clearErrors } =
    useFormContext<HoldingFormValues>();
  const category = useWatch({ control, name: 'category' });
  const isDebt = isLiability(category);

  function selectCategory(newCategory: Category): void {
    if (newCategory === category) {
      return;
    }
    const { wrappers, defaultWrapper } = CATEGORY_RULES[newCategory];
    // Browsing the categories of a blank form is not worth a discard prompt.
    setValue('category', newCategory, { shouldDirty: !isNewHolding });
    if (isNewHolding || !wrappers.includes(getValues('wrapper'))) {
      setValue('wrapper', defaultWrapper);
    }
    clearErrors();
  }

  function selectSide(isDebtSelected: boolean): void {
    if (isDebtSelected !== isDebt) {
      selectCategory(isDebtSelected ? 'credit_card' : 'cash');
    }
  }

  return (
    <View style={styles.categoryFields}>
      {isNewHolding && (
        <SegmentedControl
          accessibilityLabel="Own or owe"
          segments={SIDE_SEGMENTS}
          value={isDebt}
          onChange={selectSide}
        />
      )}
      <CategoryGrid
        categories={isDebt ? LIABILITY_CATEGORIES : ASSET_CATEGORIES}
        selectedCategory={category}
        onSelect={selectCategory}
      />
    </View>
  );
}
