import type { EntitlementStatus } from '../domain/entitlement';
import { useAppSelector } from '../store/hooks';

export function useEntitlementStatus(): EntitlementStatus {
  return useAppSelector(state => state.entitlement.status);
}

export function useIsPro(): boolean {
  return useEntitlementStatus() === 'pro';
}
