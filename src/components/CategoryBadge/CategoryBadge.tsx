import type { ReactNode } from 'react';

import { CATEGORY_APPEARANCES } from '../../config/categories';
import type { Category } from '../../domain/holding';
import { CATEGORY_TONES } from '../../styles/tones';
import { IconBadge } from '../IconBadge/IconBadge';

interface CategoryBadgeProps {
  category: Category;
  size?: number;
}

export function CategoryBadge({
  category,
  size,
}: CategoryBadgeProps): ReactNode {
  return (
    <IconBadge
      icon={CATEGORY_APPEARANCES[category].icon}
      tone={CATEGORY_TONES[category]}
      size={size}
    />
  );
}
