import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/shared/components/SwitchRow';
import { DateField } from '@/shared/forms/DateField';
import { FormSection } from '@/shared/forms/FormSection';
import { TextField } from '@/shared/forms/TextField';
import type { Member } from '@/store/api';

import { useMemberPermissions } from '../hooks/useMemberPermissions';
import type { MemberValues } from './schema';

export function BasicFields({ member }: { member: Member | undefined }) {
  const { t } = useTranslation('employees');
  const { control, clearErrors, setValue } = useFormContext<MemberValues>();
  const { canChangeAccess, canChangePay } = useMemberPermissions(member);
  const isManual = useWatch({ control, name: 'attendanceMode' }) === 'manual';
  const mobileHint = member?.status === 'active' ? 'form.mobileChangeHint' : 'form.mobileHint';

  function changeAttendanceMode(isNowManual: boolean) {
    setValue('attendanceMode', isNowManual ? 'manual' : 'punch', { shouldDirty: true });
    clearErrors('mobile');
  }

  return (
    <FormSection>
      <TextField control={control} name="name" kind="name" label={t('fields.name')} maxLength={100} />
      <TextField
        control={control}
        name="mobile"
        kind="mobile"
        prefix="+91"
        label={t('fields.mobile')}
        hint={t(canChangeAccess ? mobileHint : 'form.ownerOnly')}
        optional={isManual}
        editable={canChangeAccess}
      />
      <DateField
        control={control}
        name="doj"
        label={t('fields.doj')}
        hint={member ? undefined : t('form.dojHint')}
        editable={canChangePay}
      />
      <SwitchRow
        label={t('form.manual')}
        hint={t('form.manualHint')}
        value={isManual}
        disabled={!canChangePay}
        onChange={changeAttendanceMode}
      />
    </FormSection>
  );
}
