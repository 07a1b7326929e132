import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/shared/components/Button';
import { showToast } from '@/shared/components/toast';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { FormSheet } from '@/shared/forms/FormSheet';
import { MoneyField } from '@/shared/forms/NumberField';
import { requiredMoney } from '@/shared/forms/schemas';
import { useAppForm } from '@/shared/forms/useAppForm';
import {
  useDeleteOpeningFiguresMutation,
  useSaveOpeningFiguresMutation,
  type MemberOpeningFigures,
} from '@/store/api';

export function OpeningFiguresSheet({
  entry,
  onClose,
}: {
  entry: MemberOpeningFigures;
  onClose: () => void;
}) {
  const { t } = useTranslation('payroll');
  const reportWrite = useReportedWrite();
  const [saveFigures] = useSaveOpeningFiguresMutation();
  const [deleteFigures, { isLoading: isDeleting }] = useDeleteOpeningFiguresMutation();
  const id = entry.memberId;

  const form = useAppForm({
    schema: z
      .object({ pay: requiredMoney, tds: requiredMoney })
      .refine(({ pay, tds }) => tds <= pay, { path: ['tds'], message: t('opening.tdsAbovePay') }),
    defaultValues: entry.figures ?? { pay: null, tds: null },
    onSubmit: async (openingFiguresInput) => {
      await saveFigures({ id, openingFiguresInput }).unwrap();
      showToast(t('opening.saved'));
      onClose();
    },
  });

  async function removeFigures() {
    await reportWrite(deleteFigures({ id }), t('opening.removed'));
    // Also after a failure, because in a browser the sheet would cover the toast.
    onClose();
  }

  return (
    <FormSheet form={form} title={entry.memberName} onClose={onClose}>
      <MoneyField control={form.control} name="pay" label={t('opening.pay')} hint={t('opening.payHint')} />
      <MoneyField control={form.control} name="tds" label={t('opening.tds')} />
      {entry.figures && (
        <Button
          variant="text"
          tone="danger"
          label={t('opening.remove')}
          loading={isDeleting}
          onPress={removeFigures}
        />
      )}
    </FormSheet>
  );
}
