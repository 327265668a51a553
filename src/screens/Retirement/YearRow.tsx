import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon/Icon';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import type { Formatter } from '../../domain/formatter';
import type { BalanceMovement, RetirementRow } from '../../domain/retirement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import type { Milestone } from './milestones';
import { themedStyles } from './styles';
import { YearDetails } from './YearDetails';
import { listYearFigures, MOVEMENT_COLUMNS } from './yearFigures';

/** Below this window width, four columns need a smaller type size. */
const NARROW_WIDTH = 360;

const CELL_PROPS = {
  align: 'right',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

/** Large text leaves room for the closing balance only. */
function useColumns(): typeof MOVEMENT_COLUMNS {
  return useIsLargeText() ? MOVEMENT_COLUMNS.slice(-1) : MOVEMENT_COLUMNS;
}

export function ColumnHeadings(): ReactNode {
  const styles = useStyles(themedStyles);
  const columns = useColumns();
  return (
    <View aria-hidden style={styles.columnHeadings}>
      <View style={styles.labelCell} />
      {columns.map(({ label }) => (
        <Text
          key={label}
          {...CELL_PROPS}
          variant="tag"
          color="textSecondary"
          style={styles.cell}>
          {label}
        </Text>
      ))}
    </View>
  );
}

function MovementLine({
  label,
  movement,
}: {
  label: string;
  movement: BalanceMovement;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatCompact, isMasked } = useFormatter();
  const columns = useColumns();
  const { width } = useWindowDimensions();
  const variant =
    columns.length > 1 && width < NARROW_WIDTH ? 'tag' : 'caption';
  return (
    <View style={styles.movementLine}>
      <Text
        variant={variant}
        weight="regular"
        color="textSecondary"
        style={styles.labelCell}>
        {label}
      </Text>
      {columns.map(({ key }) => (
        <Text
          key={key}
          {...CELL_PROPS}
          variant={variant}
          weight="regular"
          style={styles.cell}>
          {movement[key] === 0 && !isMasked
            ? '–'
            : formatCompact(movement[key])}
        </Text>
      ))}
    </View>
  );
}

function describeRow(
  row: RetirementRow,
  tags: string[],
  { formatPounds }: Formatter,
): string {
  const groups = listYearFigures(row).map(
    ({ title, figures }) =>
      `${title}: ${figures.map(({ label, pence }) => `${label} ${formatPounds(pence)}`).join(', ')}`,
  );
  return [`Age ${row.age}`, ...tags, ...groups].join('. ');
}

interface YearRowProps {
  row: RetirementRow;
  milestones: Milestone[];
  isExpanded: boolean;
  onToggle(age: number): void;
}

function YearRowView({
  row,
  milestones,
  isExpanded,
  onToggle,
}: YearRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const formatter = useFormatter();
  const tags = milestones
    .filter(({ age }) => age === row.age)
    .map(({ label }) => label);

  return (
    <Touchable
      aria-label={describeRow(row, tags, formatter)}
      aria-expanded={isExpanded}
      haptic="selection"
      onPress={() => onToggle(row.age)}
      style={styles.yearRow}>
      <View style={styles.yearTitleLine}>
        <View style={styles.yearTitle}>
          <Text variant="caption" weight="bold">
            Age {row.age}
          </Text>
          {tags.map(tag => (
            <Tag key={tag} label={tag} />
          ))}
          {row.shortfallPence > 0 && (
            <Text variant="caption" weight="semiBold" color="negative">
              {formatter.formatCompact(row.shortfallPence)} short
            </Text>
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color="textSecondary"
        />
      </View>
      <MovementLine label="Savings" movement={row.savings} />
      <MovementLine label="Pensions" movement={row.pension} />
      {isExpanded && <YearDetails row={row} />}
    </Touchable>
  );
}

export const YearRow = memo(YearRowView);
