import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { StepIndicator } from '@/shared/components/StepIndicator';
import { showToast } from '@/shared/components/toast';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { requiredText } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCreateCompanyMutation } from '@/store/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSession } from '@/store/sessionActions';
import { selectLanguage } from '@/store/settingsSlice';
import { useSession } from '@/store/useSession';

import { CompanyFields, TaxNumberSection } from '../components/CompanyFields';
import { OfficeFields } from '../components/OfficeFields';
import { createCompanySchema, createOfficeSchema, RADIUS_M } from '../schemas';

const BUSINESS_FIELDS = ['ownerName', 'name', 'state', 'payrollDay', 'pan', 'tan'] as const;

export default function CompanySetupScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { member } = useSession();
  const locale = useAppSelector(selectLanguage);
  const [createCompany] = useCreateCompanyMutation();
  const [step, setStep] = useState<'business' | 'office'>('business');

  const form = useAppForm({
    schema: createCompanySchema(t).extend({ ownerName: requiredText(100), office: createOfficeSchema(t) }),
    defaultValues: {
      ownerName: member?.name ?? '',
      name: '',
      state: '',
      payrollDay: 1,
      pan: '',
      tan: '',
      office: { name: t('setup.firstOfficeName'), location: '', radiusM: RADIUS_M.default },
    },
    onInvalid: (fieldNames) => {
      if (BUSINESS_FIELDS.some((name) => fieldNames.includes(name))) setStep('business');
    },
    onSubmit: async (values) => {
      const session = await createCompany({ companyInput: { ...values, locale } }).unwrap();
      await dispatch(startSession(session));
      showToast(t('setup.created', { name: values.name }));
    },
  });

  async function openOfficeStep() {
    if (await form.validateStep(BUSINESS_FIELDS)) setStep('office');
  }

  const stepProps =
    step === 'business'
      ? { submitLabel: t('common:actions.next'), onSubmitPress: openOfficeStep }
      : { submitLabel: t('setup.submit'), onStepBack: () => setStep('business') };

  return (
    <FormProvider {...form}>
      <FormScreen allowExpiredPlan form={form} title={t('setup.title')} stepKey={step} {...stepProps}>
        {step === 'business' ? (
          <>
            <StepIndicator title={t('setup.businessStep')} step={1} total={2} />
            <Notice tone="success" icon="gift-outline" message={t('setup.trial')} />
            <FormSection>
              <TextField
                control={form.control}
                name="ownerName"
                kind="name"
                autoComplete="name"
                label={t('setup.ownerName')}
                maxLength={100}
              />
              <CompanyFields />
            </FormSection>
            <TaxNumberSection />
          </>
        ) : (
          <>
            <StepIndicator title={t('setup.officeStep')} step={2} total={2} />
            <OfficeFields />
          </>
        )}
      </FormScreen>
    </FormProvider>
  );
}
