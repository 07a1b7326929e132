/** The number on the Approvals tab. Only mounted for the owner and HR. */
export function useApprovalCount(): number {
  return 0;
}
