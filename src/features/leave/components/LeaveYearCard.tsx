import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/shared/components/confirm';
import { OptionList } from '@/shared/components/OptionList';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { FormSection } from '@/shared/forms/FormSection';
import { useUpdateCompanyMutation, type LeaveYear } from '@/store/api';
import { useIsOwner } from '@/store/useSession';

const LEAVE_YEARS: LeaveYear[] = ['calendar', 'financial'];

/** The company's leave year, which only the owner can change. */
export function LeaveYearCard({ leaveYear }: { leaveYear: LeaveYear }) {
  const { t } = useTranslation('leave');
  const reportWrite = useReportedWrite();
  const isOwner = useIsOwner();
  const [updateCompany] = useUpdateCompanyMutation();

  async function changeLeaveYear(selected: LeaveYear) {
    if (selected === leaveYear) return;
    const isConfirmed = await confirmAction({
      title: t('year.changeTitle'),
      message: t('year.changeMessage', { period: t(`year.options.${selected}`) }),
      confirmLabel: t('year.change'),
    });
    if (isConfirmed)
      await reportWrite(updateCompany({ companyUpdate: { leaveYear: selected } }), t('year.changed'));
  }

  return (
    <FormSection title={t('year.heading')} description={t('year.hint')}>
      {isOwner ? (
        <OptionList
          label={t('year.heading')}
          options={LEAVE_YEARS.map((value) => ({ value, label: t(`year.options.${value}`) }))}
          value={leaveYear}
          onChange={(selected) => void changeLeaveYear(selected)}
        />
      ) : (
        <Text variant="bodyStrong">{t(`year.options.${leaveYear}`)}</Text>
      )}
    </FormSection>
  );
}
