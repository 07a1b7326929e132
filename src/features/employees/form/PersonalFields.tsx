import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/shared/format/date';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DateField } from '@/shared/forms/DateField';
import { FormSection } from '@/shared/forms/FormSection';
import { TextField } from '@/shared/forms/TextField';
import type { Member } from '@/store/api';

import { useMemberPermissions } from '../hooks/useMemberPermissions';
import type { MemberValues } from './schema';

const GENDERS = ['female', 'male', 'other', 'unspecified'] as const;
const LANGUAGES = ['en', 'hi'] as const;

export function PersonalFields({ member }: { member: Member | undefined }) {
  const { t } = useTranslation(['employees', 'common']);
  const { control } = useFormContext<MemberValues>();
  const { canChangeAccess } = useMemberPermissions(member);

  return (
    <FormSection>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('fields.email')}
        hint={canChangeAccess ? undefined : t('form.ownerOnly')}
        editable={canChangeAccess}
        optional
      />
      <DateField control={control} name="dob" label={t('fields.dob')} max={getToday()} optional />
      <ChoiceField
        control={control}
        name="gender"
        label={t('fields.gender')}
        options={GENDERS.map((gender) => ({ value: gender, label: t(`genders.${gender}`) }))}
      />
      <TextField
        control={control}
        name="relativeName"
        kind="name"
        label={t('fields.relativeName')}
        maxLength={100}
        optional
      />
      <TextField
        control={control}
        name="officialName"
        kind="name"
        label={t('fields.officialName')}
        hint={t('form.officialNameHint')}
        maxLength={85}
        optional
      />
      {/* After the first sign-in, the language follows the member's own app. */}
      {member?.status !== 'active' && (
        <ChoiceField
          control={control}
          name="language"
          label={t('fields.language')}
          hint={t('form.languageHint')}
          options={LANGUAGES.map((language) => ({
            value: language,
            label: t(`common:languages.${language}`),
          }))}
        />
      )}
    </FormSection>
  );
}
