import type { Control } from 'react-hook-form';

import type { BulkUpdateValues, HoldingUpdate } from '../../domain/bulkUpdate';

export type BulkUpdateControl = Control<
  BulkUpdateValues,
  unknown,
  HoldingUpdate[]
>;
