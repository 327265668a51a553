import type { ReactNode } from 'react';

import type { Tone } from '../../styles/tones';
import { ListCard } from '../Card/ListCard';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { ListRow } from '../ListRow/ListRow';

export interface Feature {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

interface FeatureListProps {
  features: Feature[];
}

function renderFeature({ icon, tone, title, subtitle }: Feature): ReactNode {
  return (
    <ListRow
      key={title}
      leading={<IconBadge icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
    />
  );
}

export function FeatureList({ features }: FeatureListProps): ReactNode {
  return features.map(renderFeature);
}

export function FeatureCard({ features }: FeatureListProps): ReactNode {
  return <ListCard>{features.map(renderFeature)}</ListCard>;
}
