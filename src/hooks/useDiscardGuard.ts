import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDialogs } from './useDialogs';

/**
 * Asks before the screen closes while `isDirty`. Returns a function that closes
 * it without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldClose =
      isSavedRef.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you’ve entered won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSavedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
