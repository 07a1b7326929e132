import { useGetDashboardQuery } from '@/store/api';

/** The number on the Approvals tab. It comes with Home's data, so the badge costs no request. */
export function useApprovalCount(): number {
  const { currentData } = useGetDashboardQuery();
  return Object.values(currentData?.team?.pending ?? {}).reduce((total, count) => total + count, 0);
}
