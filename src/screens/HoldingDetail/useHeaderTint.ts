import type { Holding } from '../../domain/holding';
import { useTheme } from '../../hooks/useTheme';
import {
  CATEGORY_TONES,
  getToneColors,
  type ToneColors,
} from '../../styles/tones';

/** A closed holding loses its category's colour. */
export function useHeaderTint({ category, archivedAt }: Holding): ToneColors {
  const tone = archivedAt === null ? CATEGORY_TONES[category] : 'grey';
  return getToneColors(tone, useTheme());
}
