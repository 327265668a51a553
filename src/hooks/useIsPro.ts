import { useAppSelector } from '../store/hooks';

export function useIsPro(): boolean {
  return useAppSelector(state => state.entitlement.isPro);
}
