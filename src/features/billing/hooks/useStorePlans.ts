import { useEffect, useState } from 'react';

import type { BillingGateway, StorePlan } from '@/adapters/billingGateway';

/** `plans` is undefined while loading, and empty when the store is unreachable or sells nothing. */
export function useStorePlans(gateway: BillingGateway) {
  const [plans, setPlans] = useState<StorePlan[]>();
  const isLoading = plans === undefined;

  useEffect(() => {
    if (isLoading) gateway.getPlans().then(setPlans, () => setPlans([]));
  }, [gateway, isLoading]);

  return { plans, reloadPlans: () => setPlans(undefined) };
}
