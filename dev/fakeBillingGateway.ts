import { randomUUID } from 'expo-crypto';

import type { BillingGateway, StorePlan, StoreReceipt } from '@/adapters/billingGateway';

const ANNUAL_PLAN: StorePlan = { id: 'annual', period: 'year', price: '₹4,999' };

/** Sells one plan without payment. Only the development server accepts its receipts. */
export class FakeBillingGateway implements BillingGateway {
  private readonly receipts: StoreReceipt[] = [];

  async getPlans() {
    return [ANNUAL_PLAN];
  }

  async purchase(planId: string) {
    const receipt = { planId, receipt: randomUUID() };
    this.receipts.push(receipt);
    return receipt;
  }

  async restore() {
    return [...this.receipts];
  }
}
