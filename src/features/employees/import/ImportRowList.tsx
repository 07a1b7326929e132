import type { ReactNode } from 'react';

import { ListScreen } from '@/shared/components/ListScreen';
import type { ScreenFrameProps } from '@/shared/components/ScreenFrame';
import type { MemberImport } from '@/store/api';

import { ImportRowCard } from './ImportRowCard';

export type RowFilter = 'valid' | 'invalid';

interface ImportRowListProps extends Pick<ScreenFrameProps, 'title' | 'footer' | 'onBack'> {
  report: MemberImport;
  filter: RowFilter;
  children: ReactNode;
}

/** A page with the valid or the invalid rows of a report, virtualised because a file can have 10,000. */
export function ImportRowList({ report, filter, ...screen }: ImportRowListProps) {
  return (
    <ListScreen
      narrow
      query={{ currentData: report, isFetching: false, refetch: () => undefined }}
      items={report.items.filter(({ errors }) => (errors.length === 0) === (filter === 'valid'))}
      getKey={({ rowNumber }) => String(rowNumber)}
      renderItem={(row) => <ImportRowCard row={row} fields={report.fields} />}
      empty={null}
      {...screen}
    />
  );
}
