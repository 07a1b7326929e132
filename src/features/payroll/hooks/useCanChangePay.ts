import { useCurrentMember } from '@/store/useSession';

/** Returns a function that is false for an HR manager's own pay, which only the owner can change. */
export function useCanChangePay(): (memberId: string) => boolean {
  const { id, appRole } = useCurrentMember();
  return (memberId) => appRole === 'owner' || memberId !== id;
}
