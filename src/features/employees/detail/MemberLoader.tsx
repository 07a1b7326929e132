import type { ReactElement } from 'react';

import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { QueryState } from '@/shared/components/QueryState';
import { combineQueries } from '@/shared/components/queryResult';
import { Screen } from '@/shared/components/Screen';
import { api, useGetMemberQuery, type Member } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

import { useCompanySetup, type CompanySetup } from '../hooks/useCompanySetup';

export interface LoadedMember {
  member: Member;
  setup: CompanySetup;
  /** Refetches the member and whatever the open tab shows. */
  refresh: () => unknown;
}

interface MemberLoaderProps {
  memberId: string;
  title: string;
  children: (loaded: LoadedMember) => ReactElement;
}

/** Renders a member's page once it has loaded, and a loading or error page until then. */
export function MemberLoader({ memberId, title, children }: MemberLoaderProps) {
  const dispatch = useAppDispatch();
  const query = combineQueries({ member: useGetMemberQuery({ id: memberId }), setup: useCompanySetup() });

  function refresh() {
    dispatch(api.util.invalidateTags(['Members', 'Attendance', 'Leave', 'Payroll']));
    return query.refetch();
  }

  if (query.currentData) return children({ ...query.currentData, refresh });
  return (
    <Screen header={<HeaderBlock title={title} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
