import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/shared/components/confirm';
import { OptionList } from '@/shared/components/OptionList';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { FormSection } from '@/shared/forms/FormSection';
import { useUpdateCompanyMutation, type LeaveYear } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

const LEAVE_YEARS: LeaveYear[] = ['calendar', 'financial'];

/** The company's leave year, which only the owner can change. */
export function LeaveYearCard({ leaveYear }: { leaveYear: LeaveYear }) {
  const { t } = useTranslation('leave');
  const showError = useErrorToast();
  const isOwner = useCurrentMember().appRole === 'owner';
  const [updateCompany] = useUpdateCompanyMutation();

  async function changeLeaveYear(selected: LeaveYear) {
    if (selected === leaveYear) return;
    const isConfirmed = await confirmAction({
      title: t('year.changeTitle'),
      message: t('year.changeMessage', { period: t(`year.options.${selected}`) }),
      confirmLabel: t('year.change'),
    });
    if (!isConfirmed) return;
    const { error } = await updateCompany({ companyUpdate: { leaveYear: selected } });
    if (error) showError(error);
    else showToast(t('year.changed'));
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
