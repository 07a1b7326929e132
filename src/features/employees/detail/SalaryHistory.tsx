import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { confirmAction } from '@/shared/components/confirm';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Pill } from '@/shared/components/Pill';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton } from '@/shared/components/Skeleton';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatDate, getToday } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import {
  useDeleteSalaryStructureMutation,
  useListSalaryStructuresQuery,
  type Member,
  type SalaryStructure,
} from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

import { SALARY_COMPONENTS, sumComponents } from '../salary';

interface SalaryHistoryProps {
  member: Member;
  /** Set when the viewer may change this salary. */
  onChange?: () => void;
}

/** A member's salary structures, latest first. */
export function SalaryHistory({ member, onChange }: SalaryHistoryProps) {
  const { t } = useTranslation('employees');
  const query = useListSalaryStructuresQuery({ id: member.id, ...ALL_RECORDS });
  const [openStructure, setOpenStructure] = useState<SalaryStructure>();

  function renderPill({ id, effectiveFrom }: SalaryStructure) {
    if (id === member.salary?.id) return <Pill label={t('salary.current')} tone="success" />;
    return effectiveFrom > getToday() && <Pill label={t('salary.upcoming')} tone="primary" />;
  }

  return (
    <>
      <SectionHeading
        title={t('form.steps.salary')}
        action={onChange && { label: t(member.salary ? 'salary.change' : 'salary.add'), onPress: onChange }}
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ items }) => (
          <ListGroup>
            {items.length === 0 && <ListRow icon="wallet-outline" tone="neutral" title={t('salary.none')} />}
            {items.map((structure) => (
              <ListRow
                key={structure.id}
                icon="wallet-outline"
                tone={structure.id === member.salary?.id ? 'success' : 'neutral'}
                title={t('salary.perMonth', { amount: formatMoney(sumComponents(structure)) })}
                subtitle={t('salary.from', { date: formatDate(structure.effectiveFrom) })}
                trailing={items.length > 1 && renderPill(structure)}
                onPress={() => setOpenStructure(structure)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {openStructure && (
        <StructureSheet
          structure={openStructure}
          canDelete={Boolean(onChange)}
          onClose={() => setOpenStructure(undefined)}
        />
      )}
    </>
  );
}

interface StructureSheetProps {
  structure: SalaryStructure;
  canDelete: boolean;
  onClose: () => void;
}

function StructureSheet({ structure, canDelete, onClose }: StructureSheetProps) {
  const { t } = useTranslation(['employees', 'common']);
  const reportWrite = useReportedWrite();
  const [deleteSalaryStructure, { isLoading }] = useDeleteSalaryStructureMutation();
  const amount = formatMoney(sumComponents(structure));
  const date = formatDate(structure.effectiveFrom);

  async function deleteStructure() {
    const isConfirmed = await confirmAction({
      title: t('salary.deleteTitle'),
      message: t('salary.deleteMessage', { amount, date }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await reportWrite(deleteSalaryStructure({ id: structure.id }), t('salary.deleted'));
    // Also after a failure, because in a browser the sheet would cover the toast.
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('salary.split')}
      subtitle={t('salary.from', { date })}
      onClose={onClose}
      footer={
        canDelete && (
          <Button
            variant="tonal"
            tone="danger"
            icon="trash-outline"
            label={t('salary.delete')}
            loading={isLoading}
            onPress={deleteStructure}
          />
        )
      }
    >
      {SALARY_COMPONENTS.filter((component) => structure[component] > 0).map((component) => (
        <ValueRow
          key={component}
          label={t(`salary.${component}`)}
          value={formatMoney(structure[component])}
        />
      ))}
      <ValueRow isTotal label={t('salary.monthly')} value={amount} />
      {structure.monthlyTds > 0 && (
        <ValueRow label={t('salary.monthlyTds')} value={formatMoney(structure.monthlyTds)} />
      )}
      {structure.pfOptIn && <Pill icon="checkmark" label={t('salary.pfDeducted')} tone="success" />}
    </BottomSheet>
  );
}
