import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppRole, Membership, Session } from './api.generated';

/** Only what navigation and greetings need, because it is stored on the device. */
export interface CurrentMember {
  id: string;
  name: string;
  appRole: AppRole;
  companyId: string;
  companyName: string;
}

export type SessionEndReason = 'UNAUTHENTICATED' | 'MEMBER_DEACTIVATED';

export interface SessionState {
  isSignedIn: boolean;
  /** Null until a company is selected. */
  member: CurrentMember | null;
  memberships: Membership[];
  /** Why the server ended the last session or the access to the last company. */
  endReason: SessionEndReason | null;
  /** True from a sign-in through "Create company" until Company setup opens. */
  isCompanySetupPending: boolean;
}

const initialState: SessionState = {
  isSignedIn: false,
  member: null,
  memberships: [],
  endReason: null,
  isCompanySetupPending: false,
};

type SessionIdentity = Pick<Session, 'member' | 'memberships'>;

function toCurrentMember({ member, memberships }: SessionIdentity): CurrentMember | null {
  const membership = memberships.find(({ memberId }) => memberId === member?.id);
  if (!member || !membership) return null;
  const { companyId, companyName, appRole } = membership;
  return { id: member.id, name: member.name, appRole, companyId, companyName };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionReceived(state, { payload }: PayloadAction<SessionIdentity>) {
      state.isSignedIn = true;
      state.member = toCurrentMember(payload);
      state.memberships = payload.memberships;
      state.endReason = null;
    },
    sessionEnded: (_state, { payload: endReason }: PayloadAction<SessionEndReason | null>) => ({
      ...initialState,
      endReason,
    }),
    memberDeactivated(state) {
      const membership = state.memberships.find(({ memberId }) => memberId === state.member?.id);
      if (membership) membership.active = false;
      state.member = null;
      state.endReason = 'MEMBER_DEACTIVATED';
    },
    companySetupPendingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isCompanySetupPending = payload;
    },
  },
  selectors: {
    selectSession: (state) => state,
    selectMember: (state) => state.member,
  },
});

export const { sessionReceived, sessionEnded, memberDeactivated, companySetupPendingChanged } =
  sessionSlice.actions;
export const { selectSession, selectMember } = sessionSlice.selectors;
