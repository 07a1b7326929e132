import { parseEmail, parseMobile } from '@/shared/format/parse';

export type SignInAddress = { mobile: string } | { email: string };

/** Returns null when `text` is neither an Indian mobile number nor an e-mail address. */
export function parseSignInAddress(text: string): SignInAddress | null {
  const mobile = parseMobile(text);
  if (mobile) return { mobile };
  const email = parseEmail(text);
  return email ? { email } : null;
}

/** Keeps enough of the address for its owner to notice a typing mistake. */
export function maskSignInAddress(address: SignInAddress): string {
  if ('mobile' in address) return `+91 ${address.mobile.slice(0, 2)}••• •${address.mobile.slice(-4)}`;
  return address.email.replace(/^([^@]{1,2})[^@]*@/, '$1•••@');
}
