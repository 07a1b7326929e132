const PAISE_PER_RUPEE = 100;

export function isWholeRupees(paise: number): boolean {
  return paise % PAISE_PER_RUPEE === 0;
}
