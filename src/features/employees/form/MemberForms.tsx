import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { StepIndicator } from '@/shared/components/StepIndicator';
import { TabStrip } from '@/shared/components/TabStrip';
import { FormScreen } from '@/shared/forms/FormScreen';
import type { Member } from '@/store/api';

import type { CompanySetup } from '../hooks/useCompanySetup';
import { useMemberPermissions } from '../hooks/useMemberPermissions';
import { BankFields } from './BankFields';
import { BasicFields } from './BasicFields';
import { PersonalFields } from './PersonalFields';
import { SalaryFields } from './SalaryFields';
import { findStep, FORM_STEPS, needsSalarySplit, STEP_FIELDS, type FormStep } from './steps';
import { useMemberForm } from './useMemberForm';
import { WorkFields } from './WorkFields';

/** Can be saved from any step. The first also takes the monthly salary, and is enough on its own. */
export function NewMemberForm({ setup }: { setup: CompanySetup }) {
  const { t } = useTranslation(['employees', 'common']);
  const steps = FORM_STEPS.filter((step) => step !== 'salary' || needsSalarySplit(setup.rules));
  const [step, setStep] = useState<FormStep>('basics');
  const form = useMemberForm(setup, undefined, (fieldPaths) => {
    const invalidStep = findStep(fieldPaths) ?? step;
    const isSalaryOnFirstStep = invalidStep === 'salary' && step !== 'salary';
    setStep(isSalaryOnFirstStep ? 'basics' : invalidStep);
  });
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];

  async function advanceTo(targetStep: FormStep) {
    const fieldNames = step === 'basics' ? [...STEP_FIELDS.basics, ...STEP_FIELDS.salary] : STEP_FIELDS[step];
    if (await form.validateStep(fieldNames)) setStep(targetStep);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t('form.addTitle')}
        stepKey={step}
        onStepBack={previousStep && (() => setStep(previousStep))}
        secondaryAction={
          nextStep && {
            label: t(previousStep ? 'common:actions.next' : 'form.moreDetails'),
            onPress: () => advanceTo(nextStep),
          }
        }
      >
        {previousStep && (
          <StepIndicator title={t(`form.steps.${step}`)} step={stepIndex + 1} total={steps.length} />
        )}
        <StepFields step={step} setup={setup} />
        {step === 'basics' && <SalaryFields member={undefined} rules={setup.rules} showSplit={false} />}
      </FormScreen>
    </FormProvider>
  );
}

interface EditMemberFormProps {
  setup: CompanySetup;
  member: Member;
  initialStep: FormStep;
}

/** Shows the steps as tabs, as an edit usually concerns one of them. */
export function EditMemberForm({ setup, member, initialStep }: EditMemberFormProps) {
  const { t } = useTranslation('employees');
  const [step, setStep] = useState(initialStep);
  const form = useMemberForm(setup, member, (fieldPaths) => setStep(findStep(fieldPaths) ?? step));

  return (
    <FormProvider {...form}>
      <FormScreen form={form} title={member.name}>
        <TabStrip
          options={FORM_STEPS.map((value) => ({ value, label: t(`form.steps.${value}`) }))}
          value={step}
          onChange={setStep}
        />
        <StepFields step={step} setup={setup} member={member} />
      </FormScreen>
    </FormProvider>
  );
}

function StepFields({ step, setup, member }: { step: FormStep; setup: CompanySetup; member?: Member }) {
  const { t } = useTranslation('employees');
  const { canChangePay } = useMemberPermissions(member);

  switch (step) {
    case 'basics':
      return <BasicFields member={member} />;
    case 'work':
      return <WorkFields member={member} setup={setup} />;
    case 'salary':
      if (!canChangePay) return <Notice icon="lock-closed-outline" message={t('form.ownPay')} />;
      return <SalaryFields member={member} rules={setup.rules} showSplit={needsSalarySplit(setup.rules)} />;
    case 'bank':
      return <BankFields member={member} rules={setup.rules} />;
    case 'personal':
      return <PersonalFields member={member} />;
  }
}
