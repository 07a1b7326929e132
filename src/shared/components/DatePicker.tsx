import { lazy, Suspense } from 'react';

import type { CalendarSheetProps } from './CalendarSheet';

const CalendarSheet = lazy(() => import('./CalendarSheet'));

/** A calendar for choosing one date. It is open while mounted, and its code loads on first use. */
export function DatePicker(props: CalendarSheetProps) {
  return (
    <Suspense>
      <CalendarSheet {...props} />
    </Suspense>
  );
}
