import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { deleteAllData } from '../operations/deleteAllData';
import { useAppDispatch } from '../store/hooks';
import { setLockEnabled } from '../store/slices/lockSlice';
import { useConfirmIdentity } from './useAuthentication';
import { useDatabase } from './useDatabase';
import { useRestartSession } from './useRestartSession';
import { useServices } from './useServices';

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
