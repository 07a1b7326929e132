import { useQueuedPunchWarning } from '@/features/attendance/hooks/useQueuedPunchWarning';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionActions';

/** Returns a function that signs out, after a confirmation when punches are still queued. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirmSignOut = useQueuedPunchWarning('signOut');

  return async () => {
    if (await confirmSignOut()) await dispatch(signOut());
  };
}
