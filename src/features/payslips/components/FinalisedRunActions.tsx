import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { combineQueries } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Stack } from '@/shared/components/Stack';
import { useIsWide } from '@/shared/theme/useIsWide';
import { useGetPayrollExportsQuery, useGetRunDuesQuery } from '@/store/api';

import { DuesCard } from './DuesCard';
import { ExportRow } from './ExportRow';

/** What a finalised run owes, and its files. It has no scroll view of its own. */
export function FinalisedRunActions({ runId }: { runId: string }) {
  const { t } = useTranslation('payslips');
  const isWide = useIsWide();
  const query = combineQueries({
    dues: useGetRunDuesQuery({ id: runId }),
    exports: useGetPayrollExportsQuery({ id: runId }),
  });

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
      {({ dues, exports }) => (
        <Stack style={{ flexDirection: isWide ? 'row' : 'column' }}>
          <Stack fill={isWide}>
            <SectionHeading title={t('dues.title')} />
            <DuesCard dues={dues} />
          </Stack>
          <Stack fill={isWide}>
            <SectionHeading title={t('exports.title')} />
            <ListGroup>
              {exports.files.map((file) => (
                <ExportRow key={file.exportType} runId={runId} file={file} />
              ))}
            </ListGroup>
          </Stack>
        </Stack>
      )}
    </QueryState>
  );
}
