export interface StorePlan {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** As the store formats it, with the currency. */
  price: string;
}

/** The body of `POST /billing/receipt`. */
export interface StoreReceipt {
  planId: string;
  receipt: string;
}

/** The billing of the App Store or Google Play. */
export interface BillingGateway {
  getPlans(): Promise<StorePlan[]>;
  /** Resolves to null when the user cancels. */
  purchase(planId: string): Promise<StoreReceipt | null>;
  /** Resolves to the current purchases of the device's store account. */
  restore(): Promise<StoreReceipt[]>;
}
