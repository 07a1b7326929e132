import type { FieldErrorCode } from '@/store/api';
import type { ApiErrorCode } from '@/store/apiError';

/** A text for every code of the contract, so a code without a translation fails the type check. */
export interface ErrorTexts {
  codes: Record<ApiErrorCode, string>;
  fields: Record<FieldErrorCode, string>;
}
