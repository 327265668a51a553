import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Pill } from '../../components/Pill/Pill';
import { Spinner } from '../../components/Spinner/Spinner';

interface ConfidenceCardProps {
  title: string;
  subtitle: string;
  isComputing?: boolean;
  action?: { label: string; accessibilityLabel: string; onPress(): void };
}

/** What it takes to succeed in 9 out of 10 markets. */
export function ConfidenceCard({
  title,
  subtitle,
  isComputing = false,
  action,
}: ConfidenceCardProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="shield-check-outline" tone="green" />}
        title={title}
        subtitle={subtitle}
        trailing={
          isComputing ? (
            <Spinner accessibilityLabel="Calculating" />
          ) : (
            action && <Pill {...action} />
          )
        }
      />
    </ListCard>
  );
}
