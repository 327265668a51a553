import type { ReactNode } from 'react';

import { Button } from '../../components/Button/Button';
import { CategoryGrid } from '../../components/CategoryGrid/CategoryGrid';
import { Heading } from '../../components/Heading/Heading';
import {
  ASSET_CATEGORIES,
  type Category,
  LIABILITY_CATEGORIES,
} from '../../domain/holding';
import type { Destination } from '../../navigation/types';
import { StepLayout } from './StepLayout';

interface HoldingStepProps {
  /** `destination` opens over Home. Null opens Home alone. */
  onFinish(destination: Destination | null): Promise<void>;
}

export function HoldingStep({ onFinish }: HoldingStepProps): ReactNode {
  const selectCategory = (category: Category): Promise<void> =>
    onFinish({ name: 'HoldingForm', params: { category } });

  return (
    <StepLayout
      title="Add your first holding"
      message="Start with anything. The rest can wait."
      footer={
        <>
          <Button
            label="Import from a spreadsheet"
            variant="secondary"
            icon="file-table-outline"
            onPress={() => onFinish({ name: 'Import', params: undefined })}
          />
          <Button
            label="Skip for now"
            variant="text"
            onPress={() => onFinish(null)}
          />
        </>
      }>
      <Heading title="I own" level="group" />
      <CategoryGrid categories={ASSET_CATEGORIES} onSelect={selectCategory} />
      <Heading title="I owe" level="group" />
      <CategoryGrid
        categories={LIABILITY_CATEGORIES}
        onSelect={selectCategory}
      />
    </StepLayout>
  );
}
