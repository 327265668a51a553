import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../hooks/useServices';
import { TIMED_OUT, waitWithTimeout } from '../../utils/waitWithTimeout';

const PRODUCT_TIMEOUT_MS = 8_000;

/** The store's localised price, or null if it is unavailable or too slow. */
export function useProPrice(): UseQueryResult<string | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['proPrice'],
    queryFn: async () => {
      const product = await waitWithTimeout(
        billing.getProduct(),
        PRODUCT_TIMEOUT_MS,
      );
      return product !== TIMED_OUT && product.status === 'available'
        ? product.displayPrice
        : null;
    },
    gcTime: 0,
  });
}
