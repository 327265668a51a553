import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CATEGORY_APPEARANCES } from '../../config/categories';
import type { Category } from '../../domain/holding';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { SCREEN_MARGIN } from '../../styles/tokens';
import {
  applyOpacity,
  CATEGORY_TONES,
  getToneColors,
} from '../../styles/tones';
import { CategoryBadge } from '../CategoryBadge/CategoryBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;
/** Fits the longest label on one line at the default text size. */
const MIN_COLUMN_WIDTH = 80;

interface CategoryGridProps {
  categories: readonly Category[];
  /** Makes the tiles radio buttons. Without it they are plain buttons. */
  selectedCategory?: Category;
  onSelect(category: Category): void;
}

export function CategoryGrid({
  categories,
  selectedCategory,
  onSelect,
}: CategoryGridProps): ReactNode {
  const styles = useStyles(themedStyles);
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(
    (width - 2 * SCREEN_MARGIN) / (MIN_COLUMN_WIDTH * fontScale),
  );
  const columnCount = Math.max(
    Math.min(fittingColumnCount, categories.length, MAX_COLUMN_COUNT),
    MIN_COLUMN_COUNT,
  );
  // Rounded down, because three cells of 100 / 3 can overflow a row and wrap.
  const cellWidthPct = Math.floor(10_000 / columnCount) / 100;
  const isRadioGroup = selectedCategory !== undefined;

  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label="Category"
      style={styles.grid}>
      {categories.map(category => {
        const { label } = CATEGORY_APPEARANCES[category];
        const { tint } = getToneColors(CATEGORY_TONES[category], theme);
        const isSelected = category === selectedCategory;
        return (
          <View
            key={category}
            style={[styles.cell, { width: `${cellWidthPct}%` }]}>
            <Touchable
              role={isRadioGroup ? 'radio' : 'button'}
              aria-checked={isRadioGroup ? isSelected : undefined}
              aria-label={label}
              haptic="selection"
              onPress={() => onSelect(category)}
              style={[
                styles.tile,
                isSelected && {
                  borderColor: tint,
                  backgroundColor: applyOpacity(tint, 0.14),
                },
              ]}>
              <CategoryBadge category={category} />
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                align="center">
                {label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
