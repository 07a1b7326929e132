import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/components/Chip';
import { Row, Stack } from '@/shared/components/Stack';
import { formatTimeRange } from '@/shared/format/date';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DateField } from '@/shared/forms/DateField';
import { FormSection } from '@/shared/forms/FormSection';
import { SelectField } from '@/shared/forms/SelectField';
import { TextField } from '@/shared/forms/TextField';
import { useGetMemberCountsQuery, type Member } from '@/store/api';

import type { CompanySetup } from '../hooks/useCompanySetup';
import { useMemberPermissions } from '../hooks/useMemberPermissions';
import type { MemberValues } from './schema';

const LOCATION_POLICIES = ['assignedOffice', 'anyOffice', 'anywhere'] as const;
const ASSIGNABLE_ROLES = ['employee', 'hr'] as const;
const MAX_SUGGESTION_COUNT = 6;

export function WorkFields({ member, setup }: { member: Member | undefined; setup: CompanySetup }) {
  const { t } = useTranslation(['employees', 'common']);
  const { control } = useFormContext<MemberValues>();
  const { canChangePay, canChangeRole } = useMemberPermissions(member);
  const [shiftId, attendanceMode] = useWatch({ control, name: ['shiftId', 'attendanceMode'] });
  // The shift and office decide attendance, and so pay.
  const ownerOnlyProps = !canChangePay && { disabled: true, hint: t('form.ownerOnly') };

  return (
    <>
      <FormSection>
        <TextField
          control={control}
          name="designation"
          kind="name"
          label={t('fields.designation')}
          maxLength={100}
          optional
        />
        <DepartmentField />
      </FormSection>
      <FormSection>
        <SelectField
          control={control}
          name="shiftId"
          {...ownerOnlyProps}
          label={t('fields.shiftId')}
          options={setup.shifts.items.map(({ id, name, start, end }) => ({
            value: id,
            label: name,
            description: formatTimeRange(start, end),
          }))}
        />
        {member && canChangePay && shiftId !== member.shiftId && (
          <DateField
            control={control}
            name="shiftEffectiveFrom"
            label={t('form.shiftEffectiveFrom')}
            hint={t('form.shiftEffectiveFromHint')}
          />
        )}
        <SelectField
          control={control}
          name="officeId"
          {...ownerOnlyProps}
          label={t('fields.officeId')}
          options={setup.offices.items.map(({ id, name }) => ({ value: id, label: name }))}
        />
        {attendanceMode === 'punch' && canChangePay && (
          <ChoiceField
            control={control}
            name="locationPolicy"
            label={t('fields.locationPolicy')}
            options={LOCATION_POLICIES.map((policy) => ({
              value: policy,
              label: t(`locationPolicies.${policy}`),
              description: t(`form.locationHints.${policy}`),
            }))}
          />
        )}
      </FormSection>
      {canChangeRole && (
        <FormSection>
          <ChoiceField
            control={control}
            name="appRole"
            label={t('fields.appRole')}
            options={ASSIGNABLE_ROLES.map((role) => ({
              value: role,
              label: t(`common:roles.${role}`),
              description: t(`form.roleHints.${role}`),
            }))}
          />
        </FormSection>
      )}
    </>
  );
}

/** Suggests the departments in use, so that one department does not get several spellings. */
function DepartmentField() {
  const { t } = useTranslation('employees');
  const { control, setValue } = useFormContext<MemberValues>();
  const typedText = useWatch({ control, name: 'department' }).trim();
  const { currentData: counts } = useGetMemberCountsQuery({});
  const suggestions = (counts?.departments ?? [])
    .map(({ value }) => value)
    .filter(
      (name) => name !== '' && name !== typedText && name.toLowerCase().includes(typedText.toLowerCase()),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="department"
        kind="name"
        label={t('fields.department')}
        maxLength={100}
        optional
      />
      {suggestions.length > 0 && (
        <Row wrap gap="sm">
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => setValue('department', name, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
