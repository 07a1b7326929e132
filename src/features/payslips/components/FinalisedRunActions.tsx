import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { combineQueries } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { Row, Stack } from '@/shared/components/Stack';
import { useIsWide } from '@/shared/theme/useIsWide';
import { useGetPayrollExportsQuery, useGetRunDuesQuery, type PayrollExport, type RunDues } from '@/store/api';

import { DuesCard } from './DuesCard';
import { ExportRow } from './ExportRow';

const PANELS = ['dues', 'exports'] as const;

/** What a finalised run owes, and its files. It has no scroll view of its own. */
export function FinalisedRunActions({ runId }: { runId: string }) {
  const duesQuery = useGetRunDuesQuery({ id: runId });
  const exportsQuery = useGetPayrollExportsQuery({ id: runId });
  const query = combineQueries({ dues: duesQuery, exports: exportsQuery });

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
      {({ dues, exports }) => <RunPanels runId={runId} dues={dues} files={exports.files} />}
    </QueryState>
  );
}

/** Side by side on a wide window; one at a time on a phone, so that the run's rows stay within reach. */
function RunPanels({ runId, dues, files }: { runId: string; dues: RunDues; files: PayrollExport[] }) {
  const { t } = useTranslation('payslips');
  const isWide = useIsWide();
  const [activePanel, setActivePanel] = useState<(typeof PANELS)[number]>('dues');
  const contents = {
    dues: <DuesCard dues={dues} />,
    exports: (
      <ListGroup>
        {files.map((file) => (
          <ExportRow key={file.exportType} runId={runId} file={file} />
        ))}
      </ListGroup>
    ),
  };

  if (isWide) {
    return (
      <Row align="flex-start">
        {PANELS.map((panel) => (
          <Stack key={panel} fill>
            <SectionHeading title={t(`${panel}.title`)} />
            {contents[panel]}
          </Stack>
        ))}
      </Row>
    );
  }
  return (
    <Stack>
      <SegmentedControl
        label={t('afterPayroll')}
        options={PANELS.map((panel) => ({ value: panel, label: t(`${panel}.title`) }))}
        value={activePanel}
        onChange={setActivePanel}
      />
      {contents[activePanel]}
    </Stack>
  );
}
