import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/shared/components/Notice';
import { QueryState } from '@/shared/components/QueryState';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { getLatest } from '@/shared/format/date';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { useAppForm } from '@/shared/forms/useAppForm';
import {
  useCompareRuleSetsQuery,
  useGetPayrollRulesQuery,
  useSavePayrollSettingsMutation,
  type PayrollRules,
  type RuleSet,
} from '@/store/api';

import { useRuleSetOptions } from '../hooks/useRuleSetOptions';

export default function PayrollRulesScreen() {
  const { t } = useTranslation('payroll');
  const query = useGetPayrollRulesQuery({});

  return (
    <RecordLoader title={t('rules.title')} query={query}>
      {(rules) => <RulesForm rules={rules} />}
    </RecordLoader>
  );
}

const QUESTION_NAMES = ['pfRegistered', 'esiRegistered', 'professionalTaxEnabled'] as const;

function RulesForm({ rules }: { rules: PayrollRules }) {
  const { t } = useTranslation(['payroll', 'common']);
  const navigation = useNavigation();
  const [saveSettings] = useSavePayrollSettingsMutation();
  const [step, setStep] = useState<'questions' | 'ruleSet'>('questions');
  const { answered, settings, firstOpenMonth, stateLeviesProfessionalTax } = rules;
  const answer = z.custom<boolean | null>().pipe(z.boolean(t('rules.chooseAnswer')));
  const getAnswer = (savedValue: boolean) => (answered ? savedValue : null);

  const form = useAppForm({
    schema: z.object({
      pfRegistered: answer,
      esiRegistered: answer,
      professionalTaxEnabled: answer,
      ruleSet: z.custom<RuleSet>(),
    }),
    defaultValues: {
      pfRegistered: getAnswer(settings.pfRegistered),
      esiRegistered: getAnswer(settings.esiRegistered),
      professionalTaxEnabled: stateLeviesProfessionalTax ? getAnswer(settings.professionalTaxEnabled) : false,
      ruleSet: answered ? settings.ruleSet : 'labourCode',
    },
    onSubmit: async (values) => {
      const effectiveMonth = answered ? getLatest(firstOpenMonth, settings.effectiveMonth) : firstOpenMonth;
      await saveSettings({ payrollSettingsInput: { ...values, effectiveMonth } }).unwrap();
      showToast(t('rules.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [pfRegistered, esiRegistered, deductsTax] = useWatch({ control, name: QUESTION_NAMES });
  const dependsOnRuleSet = pfRegistered !== null && esiRegistered !== null && (pfRegistered || esiRegistered);
  const comparison = useCompareRuleSetsQuery(dependsOnRuleSet ? { pfRegistered, esiRegistered } : skipToken);
  const totals = comparison.currentData;
  const ruleSetOptions = useRuleSetOptions(rules.defaultPfWageCaps, totals);
  // Without salaries to compare, the totals may yet differ, so the owner still chooses.
  const mayDiffer = dependsOnRuleSet && (!totals || totals.differs || totals.memberCount === 0);
  const hasNextStep = step === 'questions' && mayDiffer;
  const answers = [
    { value: true, label: t('rules.yes') },
    { value: false, label: t('rules.no') },
  ];

  async function openRuleSetStep() {
    if (await form.validateStep(QUESTION_NAMES)) setStep('ruleSet');
  }

  const renderQuestion = (name: (typeof QUESTION_NAMES)[number], topic: 'pf' | 'esi' | 'tax') => (
    <FormSection>
      <ChoiceField
        control={control}
        name={name}
        label={t(`rules.${topic}Question`)}
        hint={t(`rules.${topic}Hint`)}
        options={answers}
      />
    </FormSection>
  );

  return (
    <FormScreen
      form={form}
      title={t('rules.title')}
      stepKey={step}
      onStepBack={step === 'ruleSet' ? () => setStep('questions') : undefined}
      submitLabel={t(hasNextStep ? 'common:actions.next' : 'rules.save')}
      submitDisabled={step === 'ruleSet' && !totals}
      onSubmitPress={hasNextStep ? openRuleSetStep : form.submit}
    >
      {step === 'questions' ? (
        <>
          <Text color="textSecondary">{t('rules.intro')}</Text>
          {renderQuestion('pfRegistered', 'pf')}
          {renderQuestion('esiRegistered', 'esi')}
          {stateLeviesProfessionalTax && renderQuestion('professionalTaxEnabled', 'tax')}
          {deductsTax && settings.professionalTax.slabs.length === 0 && (
            <Notice tone="warning" message={t('rules.slabsNeeded')} />
          )}
        </>
      ) : (
        <QueryState query={comparison} skeleton={<CardSkeleton />}>
          {() => (
            <FormSection>
              <ChoiceField
                control={control}
                name="ruleSet"
                label={t('rules.ruleSetQuestion')}
                options={ruleSetOptions}
              />
            </FormSection>
          )}
        </QueryState>
      )}
    </FormScreen>
  );
}
