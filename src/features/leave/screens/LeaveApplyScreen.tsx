import type { ScreenProps } from '@/shared/navigation/routes';
import { useCurrentMember } from '@/store/useSession';

import { LeaveRequestForm } from '../components/LeaveRequestForm';

export default function LeaveApplyScreen({ route }: ScreenProps<'LeaveApply'>) {
  const { id } = useCurrentMember();
  return <LeaveRequestForm initialMemberId={route.params?.memberId ?? id} />;
}
