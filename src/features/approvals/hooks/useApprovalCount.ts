import { usePendingRequests } from './usePendingRequests';

/** The number on the Approvals tab. Only mounted for the owner and HR. */
export function useApprovalCount(): number {
  const { currentData } = usePendingRequests();
  return currentData ? Object.values(currentData).reduce((count, { items }) => count + items.length, 0) : 0;
}
