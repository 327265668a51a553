import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Text } from '../../components/Text/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

/** A number is an amount in pence. */
type ExampleCell = string | number;

interface LayoutExample {
  label: string;
  description: string;
  rows: ExampleCell[][];
}

const DATES_DOWN_EXAMPLE: LayoutExample = {
  label: 'Down',
  description: 'Dates down the side, holdings across the top',
  rows: [
    ['Date', 'Savings', 'ISA'],
    ['Jan 2025', 420_000, 1_150_000],
    ['Feb 2025', 445_000, 1_192_000],
    ['Mar 2025', 470_000, 1_231_000],
  ],
};

const EXAMPLES: LayoutExample[] = [
  DATES_DOWN_EXAMPLE,
  {
    label: 'Across',
    description: 'Dates across the top, holdings down the side',
    rows: [
      ['Holding', 'Jan 2025', 'Feb 2025'],
      ['Savings', 420_000, 445_000],
      ['ISA', 1_150_000, 1_192_000],
      ['Car loan', 610_000, 585_000],
    ],
  },
  {
    label: 'List',
    description: 'One row for each date, holding and balance',
    rows: [
      ['Date', 'Holding', 'Balance'],
      ['31/01/25', 'Savings', 420_000],
      ['31/01/25', 'ISA', 1_150_000],
      ['28/02/25', 'Savings', 445_000],
    ],
  },
];

const SEGMENTS = EXAMPLES.map(value => ({ value, label: value.label }));

/** A small spreadsheet that shows each layout that the importer reads. */
export function LayoutExamples(): ReactNode {
  const styles = useStyles(themedStyles);
  const { formatPounds } = useFormatter();
  const [example, setExample] = useState(DATES_DOWN_EXAMPLE);

  return (
    <Card style={styles.examples}>
      <SegmentedControl
        accessibilityLabel="Example layout"
        segments={SEGMENTS}
        value={example}
        onChange={setExample}
      />
      <View aria-hidden style={styles.sheet}>
        {example.rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.sheetRow}>
            {row.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                variant="caption"
                weight={rowIndex === 0 ? 'semiBold' : 'regular'}
                color={rowIndex === 0 ? 'tileAccent' : 'textPrimary'}
                align={columnIndex === 0 ? 'left' : 'right'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={[
                  styles.sheetCell,
                  rowIndex === 0 && styles.sheetHeading,
                ]}>
                {typeof cell === 'number' ? formatPounds(cell) : cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {example.description}
      </Text>
    </Card>
  );
}
