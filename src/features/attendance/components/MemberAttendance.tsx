import { useState } from 'react';

import { getCurrentMonth } from '@/shared/format/date';
import { useListAttendanceQuery } from '@/store/api';

import { MonthAttendance } from './MonthAttendance';

/** A member's attendance by month, as content for a scrolling screen. */
export function MemberAttendance({ memberId }: { memberId: string }) {
  const [month, setMonth] = useState(getCurrentMonth);
  const query = useListAttendanceQuery({ month, memberId });
  return <MonthAttendance memberId={memberId} month={month} onChangeMonth={setMonth} query={query} />;
}
