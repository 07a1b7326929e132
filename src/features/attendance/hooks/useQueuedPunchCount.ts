import { useAppSelector } from '@/store/hooks';
import { selectQueuedPunches } from '@/store/punchQueueSlice';
import { selectMember } from '@/store/sessionSlice';

/** Returns the number of the current member's punches that the server has not received. */
export function useQueuedPunchCount(): number {
  return useAppSelector((state) => {
    const member = selectMember(state);
    return member ? selectQueuedPunches(state, member.id).length : 0;
  });
}
