import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/shared/components/RecordLoader';
import { showToast } from '@/shared/components/toast';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useGetCompanyQuery, useUpdateCompanyMutation, type Company } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshSession } from '@/store/sessionActions';

import { CompanyFields, TaxNumberSection } from '../components/CompanyFields';
import { createCompanySettingsSchema } from '../schemas';

export default function CompanySettingsScreen() {
  const { t } = useTranslation('settings');
  const query = useGetCompanyQuery();
  return (
    <RecordLoader title={t('company.title')} query={query}>
      {(company) => <CompanyForm company={company} />}
    </RecordLoader>
  );
}

function toFormValues({
  name,
  state,
  payrollDay,
  address,
  pan,
  tan,
  allowUnlocatedPunch,
  leaveYear,
  locale,
}: Company) {
  return { name, state, payrollDay, address, pan, tan, allowUnlocatedPunch, leaveYear, locale };
}

function CompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [updateCompany] = useUpdateCompanyMutation();
  // The version that the form's values came from, even if the company is refetched while it is open.
  const [editedCompany] = useState(company);

  const form = useAppForm({
    schema: createCompanySettingsSchema(t),
    defaultValues: toFormValues(editedCompany),
    onSubmit: async (values) => {
      await updateCompany({ companyUpdate: { ...values, version: editedCompany.version } }).unwrap();
      // The session holds the company's name. The save stands even if this refresh fails.
      if (values.name !== editedCompany.name) await Promise.allSettled([dispatch(refreshSession())]);
      showToast(t('company.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormProvider {...form}>
      <FormScreen form={form} title={t('company.title')}>
        <FormSection>
          <CompanyFields />
          <TextField
            control={form.control}
            name="address"
            optional
            multiline
            maxLength={300}
            label={t('company.address')}
            hint={t('company.addressHint')}
          />
        </FormSection>
        <FormSection title={t('company.rules')}>
          <SwitchField
            control={form.control}
            name="allowUnlocatedPunch"
            label={t('company.unlocatedPunch')}
            hint={t('company.unlocatedPunchHint')}
          />
          <ChoiceField
            control={form.control}
            name="leaveYear"
            label={t('company.leaveYear')}
            hint={t('company.leaveYearHint')}
            options={[
              { value: 'calendar', label: t('company.calendarYear') },
              { value: 'financial', label: t('company.financialYear') },
            ]}
          />
          <ChoiceField
            control={form.control}
            name="locale"
            label={t('company.locale')}
            options={[
              { value: 'en', label: t('common:languages.en') },
              { value: 'hi', label: t('common:languages.hi') },
            ]}
          />
        </FormSection>
        <TaxNumberSection />
      </FormScreen>
    </FormProvider>
  );
}
