import type { ReactElement } from 'react';

import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { combineQueries } from '@/shared/components/queryResult';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { ListSkeleton } from '@/shared/components/Skeleton';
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

  return (
    <RecordLoader header={<HeaderBlock title={title} />} query={query} skeleton={<ListSkeleton />}>
      {(loaded) => children({ ...loaded, refresh })}
    </RecordLoader>
  );
}
