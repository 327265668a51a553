import type { ReactNode } from 'react';

import { Sheet } from '../../components/Sheet/Sheet';
import { useHasGoal } from '../../hooks/useGoals';
import { RestoreFlow } from './RestoreFlow';

export function RestoreBackupScreen(): ReactNode {
  const { data: hasGoal } = useHasGoal();
  return (
    <Sheet title="Restore a backup">
      <RestoreFlow hasRecords={hasGoal !== false} />
    </Sheet>
  );
}
