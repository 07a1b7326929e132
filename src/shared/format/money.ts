const PAISE_PER_RUPEE = 100;

/** Groups the digits of a non-negative integer in the Indian style: 1234567 becomes "12,34,567". */
export function groupDigits(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Formats the magnitude of `paise` without a currency sign. Decimals appear only when they are not zero. */
export function formatAmount(paise: number): string {
  const magnitude = Math.abs(Math.round(paise));
  const rupees = groupDigits(Math.floor(magnitude / PAISE_PER_RUPEE));
  const remainder = magnitude % PAISE_PER_RUPEE;
  return remainder === 0 ? rupees : `${rupees}.${String(remainder).padStart(2, '0')}`;
}

/** Formats `paise` as rupees: "₹1,23,456", or "−₹500" when negative. */
export function formatMoney(paise: number): string {
  return `${paise < 0 ? '−' : ''}₹${formatAmount(paise)}`;
}

/** Formats a difference with its sign: "+₹500", "−₹500" or "₹0". */
export function formatMoneyChange(paise: number): string {
  return `${paise > 0 ? '+' : ''}${formatMoney(paise)}`;
}

export function isWholeRupees(paise: number): boolean {
  return paise % PAISE_PER_RUPEE === 0;
}
