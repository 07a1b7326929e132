import type { IconName } from './Icon';

/** One entry of a chip list, segmented control, tab strip or option list. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  count?: number;
}
