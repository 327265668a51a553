import type { ReactNode } from 'react';

import type { Tone } from '../../styles/tones';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { ListRow } from '../ListRow/ListRow';

export interface Feature {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactNode {
  return features.map(({ icon, tone, title, subtitle }) => (
    <ListRow
      key={title}
      leading={<IconBadge icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
    />
  ));
}
