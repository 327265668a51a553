import type { ReactNode } from 'react';

import { ListRow } from '../../components/ListRow/ListRow';
import { useRestorePurchase } from './useRestorePurchase';

export function RestorePurchaseRow(): ReactNode {
  const { isRestoring, restorePurchase } = useRestorePurchase();
  return (
    <ListRow
      icon="receipt-text-check-outline"
      title="Restore purchase"
      detail={isRestoring ? 'Checking…' : undefined}
      isDisabled={isRestoring}
      onPress={restorePurchase}
    />
  );
}
