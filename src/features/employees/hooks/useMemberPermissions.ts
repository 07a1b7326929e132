import type { Member } from '@/store/api';
import { useCanManageMember, useCurrentMember } from '@/store/useSession';

/** What the server lets the current member change about `member`, or about a new member when it is undefined. */
export function useMemberPermissions(member: Member | undefined) {
  const currentMember = useCurrentMember();
  const canChangePay = useCanManageMember();
  const isOwner = currentMember.appRole === 'owner';
  const appRole = member?.appRole ?? 'employee';
  const canEdit = isOwner || (currentMember.appRole === 'hr' && appRole !== 'owner');
  const canChangeAccess = isOwner || (canEdit && appRole === 'employee');

  return {
    canEdit,
    /** Covers the mobile number, the e-mail address and reactivation. */
    canChangeAccess,
    canChangePay: canEdit && (!member || canChangePay(member.id)),
    canChangeRole: isOwner && appRole !== 'owner',
    canDeactivate: canEdit && appRole !== 'owner' && member?.id !== currentMember.id,
  };
}
