import type { MemberInput } from '@/store/api';

/** Returns "Designation · Department", without the parts that are empty. */
export function describeJob({
  designation,
  department,
}: Pick<MemberInput, 'designation' | 'department'>): string {
  return [designation, department].filter(Boolean).join(' · ');
}
