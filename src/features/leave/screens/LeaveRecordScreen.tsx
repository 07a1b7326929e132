import type { ScreenProps } from '@/shared/navigation/routes';

import { LeaveRequestForm } from '../components/LeaveRequestForm';

/** Records leave for a member whom the manager has yet to choose. */
export default function LeaveRecordScreen({ route }: ScreenProps<'LeaveRecord'>) {
  return <LeaveRequestForm initialMemberId="" initialDate={route.params?.date} />;
}
