import { useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectMember, selectSession, type CurrentMember, type SessionState } from './sessionSlice';

export function useSession(): SessionState {
  return useSelector(selectSession);
}

/** For screens that require a role. Keeps returning the member while the screen closes after sign-out. */
export function useCurrentMember(): CurrentMember {
  const member = useSelector(selectMember, shallowEqual);
  const [initialMember] = useState(member);
  const currentMember = member ?? initialMember;
  if (!currentMember) throw new Error('useCurrentMember requires a selected company');
  return currentMember;
}

/** Reports whether the current member is the owner or HR. */
export function useIsManager(): boolean {
  return useCurrentMember().appRole !== 'employee';
}

export function useIsOwner(): boolean {
  return useCurrentMember().appRole === 'owner';
}

/** Returns a function that reports whether the current member may change the pay, attendance or leave of `memberId`. */
export function useCanManageMember(): (memberId: string) => boolean {
  const { id, appRole } = useCurrentMember();
  return useCallback(
    (memberId) => appRole === 'owner' || (appRole === 'hr' && memberId !== id),
    [appRole, id],
  );
}
