import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingGateway, StoreReceipt } from '@/adapters/billingGateway';
import { showToast } from '@/shared/components/toast';
import { formatDate, toDate } from '@/shared/format/date';
import { useErrorText } from '@/shared/i18n/useErrorText';
import { useRedeemReceiptMutation, type Plan } from '@/store/api';

type StoreAction = { type: 'purchase'; planId: string } | { type: 'restore' };

/** Buys or restores a plan in the store, and sends the receipts to the server. */
export function usePurchase(gateway: BillingGateway) {
  const { t } = useTranslation('billing');
  const getErrorText = useErrorText();
  const [redeemReceipt] = useRedeemReceiptMutation();
  const [activeAction, setActiveAction] = useState<StoreAction>();
  const [errorText, setErrorText] = useState<string>();

  async function fetchReceipts(action: StoreAction): Promise<StoreReceipt[]> {
    if (action.type === 'restore') return gateway.restore();
    const receipt = await gateway.purchase(action.planId);
    return receipt ? [receipt] : [];
  }

  /** One accepted receipt is a success, since a store account can also hold those of other companies. */
  async function redeemReceipts(receipts: StoreReceipt[]) {
    let plan: Plan | undefined;
    let lastError: unknown;
    for (const receiptInput of receipts) {
      const { data, error } = await redeemReceipt({ receiptInput });
      plan = data ?? plan;
      lastError = error ?? lastError;
    }
    if (!plan) return setErrorText(`${getErrorText(lastError)} ${t('store.paymentIsSafe')}`);
    if (plan.planStatus !== 'active') return showToast(t('store.nothingToRestore'), 'neutral');
    showToast(t('store.activated', { date: formatDate(toDate(plan.planEndsAt)) }));
  }

  async function runAction(action: StoreAction) {
    setActiveAction(action);
    setErrorText(undefined);
    try {
      const receipts = await fetchReceipts(action);
      if (receipts.length > 0) await redeemReceipts(receipts);
      else if (action.type === 'restore') showToast(t('store.nothingToRestore'), 'neutral');
    } catch {
      setErrorText(t('store.failed'));
    } finally {
      setActiveAction(undefined);
    }
  }

  return { runAction, activeAction, errorText };
}
