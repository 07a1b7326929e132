import { useAppSelector } from '@/store/hooks';
import { selectQueuedPunches } from '@/store/punchQueueSlice';
import { useCurrentMember } from '@/store/useSession';

/** Returns the number of the current member's punches that the server has not received. */
export function useQueuedPunchCount(): number {
  const { id } = useCurrentMember();
  return useAppSelector((state) => selectQueuedPunches(state, id).length);
}
