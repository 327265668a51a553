import { useMemo } from 'react';

import { useAppDispatch } from '../store/hooks';
import { setToast, type Toast } from '../store/slices/toastSlice';
import { useHaptics } from './useHaptics';

interface ToastActions {
  showToast(message: string, action?: Toast['action']): void;
  showErrorToast(message: string): void;
  showSaveErrorToast(): void;
}

export function useToast(): ToastActions {
  const dispatch = useAppDispatch();
  const triggerHaptic = useHaptics();

  return useMemo(() => {
    function showErrorToast(message: string): void {
      triggerHaptic('error');
      dispatch(setToast({ message }));
    }

    return {
      showToast: (message, action) => {
        dispatch(setToast({ message, action }));
      },
      showErrorToast,
      showSaveErrorToast: () =>
        showErrorToast('That didn’t save. Please try again.'),
    };
  }, [dispatch, triggerHaptic]);
}
