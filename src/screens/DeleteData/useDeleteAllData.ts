import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { useConfirmIdentity } from '../../hooks/useAuthentication';
import { useDatabase } from '../../hooks/useDatabase';
import { useRestartSession } from '../../hooks/useRestartSession';
import { useServices } from '../../hooks/useServices';
import { deleteAllData } from '../../operations/deleteAllData';
import { useAppDispatch } from '../../store/hooks';
import { setLockEnabled } from '../../store/slices/lockSlice';

/** Returns a function that authenticates, deletes and returns to onboarding. */
export function useDeleteAllData(): () => Promise<void> {
  const services = useServices();
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const confirmIdentity = useConfirmIdentity();
  const restartSession = useRestartSession();

  return async () => {
    if (await confirmIdentity('Delete all your data')) {
      await deleteAllData({ ...services, database });
      dispatch(setLockEnabled(false));
      restartSession(DEFAULT_SETTINGS);
    }
  };
}
