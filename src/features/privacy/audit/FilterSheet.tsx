import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MemberPicker } from '@/features/employees/components/MemberPicker';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { DateField } from '@/shared/forms/DateField';
import { optionalDate } from '@/shared/forms/schemas';
import { useAppForm } from '@/shared/forms/useAppForm';

import type { AuditFilters } from './filters';

interface FilterSheetProps {
  filters: AuditFilters;
  onApply: (filters: AuditFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation('privacy');
  const [people, setPeople] = useState({ actor: filters.actor, member: filters.member });
  const form = useAppForm({
    schema: z
      .object({ from: optionalDate, to: optionalDate })
      .refine(({ from, to }) => to === '' || from <= to, {
        path: ['to'],
        message: t('audit.filters.toBeforeFrom'),
      }),
    defaultValues: { from: filters.from ?? '', to: filters.to ?? '' },
    onSubmit: async ({ from, to }) => onApply({ ...people, from: from || undefined, to: to || undefined }),
  });

  return (
    <BottomSheet
      visible
      title={t('audit.filters.title')}
      footer={<Button label={t('audit.filters.apply')} onPress={form.submit} />}
      onClose={onClose}
    >
      {(['actor', 'member'] as const).map((role) => (
        <MemberPicker
          key={role}
          label={t(`audit.filters.${role}`)}
          value={people[role]?.id ?? ''}
          onChange={({ id, name }) => setPeople({ ...people, [role]: { id, name } })}
        />
      ))}
      <DateField control={form.control} name="from" label={t('audit.filters.from')} />
      <DateField control={form.control} name="to" label={t('audit.filters.to')} />
    </BottomSheet>
  );
}
