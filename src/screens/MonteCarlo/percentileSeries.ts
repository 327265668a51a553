import type { Theme } from '../../styles/theme';
import { getToneColors } from '../../styles/tones';
import type { Percentile } from './fanChartGeometry';

interface PercentileSeries {
  key: Percentile;
  label: string;
  description: string;
  color: string;
  strokeWidth: number;
}

export function listPercentileSeries(theme: Theme): PercentileSeries[] {
  return [
    {
      key: 'p90Pence',
      label: 'Good',
      description: '1 in 10 do better',
      color: theme.colors.accent,
      strokeWidth: 1.5,
    },
    {
      key: 'p50Pence',
      label: 'Middling',
      description: 'half do better',
      color: getToneColors('cyan', theme).foreground,
      strokeWidth: 2.5,
    },
    {
      key: 'p10Pence',
      label: 'Poor',
      description: '1 in 10 do worse',
      color: theme.colors.negative,
      strokeWidth: 1.5,
    },
  ];
}
