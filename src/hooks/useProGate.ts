import { useNavigation } from '@react-navigation/native';

import { useIsPro } from './useIsPro';

/** Returns a function that runs `action` for Pro and opens the paywall otherwise. */
export function useProGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return action => (isPro ? action() : navigation.navigate('Paywall'));
}
