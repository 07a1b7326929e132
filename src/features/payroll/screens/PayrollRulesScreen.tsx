import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Divider } from '@/shared/components/Divider';
import { Notice } from '@/shared/components/Notice';
import { QueryState } from '@/shared/components/QueryState';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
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

import { LoadedForm } from '../components/LoadedForm';
import { getLaterMonth } from '../getLaterMonth';
import { useRuleSetOptions } from '../hooks/useRuleSetOptions';

export default function PayrollRulesScreen() {
  const { t } = useTranslation('payroll');
  return (
    <LoadedForm title={t('rules.title')} query={useGetPayrollRulesQuery({})}>
      {(rules) => <RulesForm rules={rules} />}
    </LoadedForm>
  );
}

function RulesForm({ rules }: { rules: PayrollRules }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const [saveSettings] = useSavePayrollSettingsMutation();
  const { answered, settings, stateLeviesProfessionalTax } = rules;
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
      const effectiveMonth = answered
        ? getLaterMonth(rules.firstOpenMonth, settings.effectiveMonth)
        : rules.firstOpenMonth;
      await saveSettings({ payrollSettingsInput: { ...values, effectiveMonth } }).unwrap();
      showToast(t('rules.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [pfRegistered, esiRegistered, deductsTax] = useWatch({
    control,
    name: ['pfRegistered', 'esiRegistered', 'professionalTaxEnabled'],
  });
  const dependsOnRuleSet = pfRegistered !== null && esiRegistered !== null && (pfRegistered || esiRegistered);
  const comparison = useCompareRuleSetsQuery(dependsOnRuleSet ? { pfRegistered, esiRegistered } : skipToken);
  const ruleSetOptions = useRuleSetOptions(rules.defaultPfWageCaps, comparison.currentData);
  const answers = [
    { value: true, label: t('rules.yes') },
    { value: false, label: t('rules.no') },
  ];

  return (
    <FormScreen
      form={form}
      title={t('rules.title')}
      submitLabel={t('rules.save')}
      submitDisabled={dependsOnRuleSet && !comparison.currentData}
    >
      <Text color="textSecondary">{t('rules.intro')}</Text>
      <FormSection>
        <ChoiceField
          control={control}
          name="pfRegistered"
          label={t('rules.pfQuestion')}
          hint={t('rules.pfHint')}
          options={answers}
        />
        <Divider />
        <ChoiceField
          control={control}
          name="esiRegistered"
          label={t('rules.esiQuestion')}
          hint={t('rules.esiHint')}
          options={answers}
        />
        {stateLeviesProfessionalTax && (
          <>
            <Divider />
            <ChoiceField
              control={control}
              name="professionalTaxEnabled"
              label={t('rules.taxQuestion')}
              hint={t('rules.taxHint')}
              options={answers}
            />
          </>
        )}
        {deductsTax && settings.professionalTax.slabs.length === 0 && (
          <Notice tone="warning" message={t('rules.slabsNeeded')} />
        )}
      </FormSection>
      {dependsOnRuleSet && (
        <QueryState query={comparison} skeleton={<CardSkeleton />}>
          {({ differs, memberCount }) =>
            // Without salaries to compare, the totals may yet differ, so the owner still chooses.
            (differs || memberCount === 0) && (
              <FormSection>
                <ChoiceField
                  control={control}
                  name="ruleSet"
                  label={t('rules.ruleSetQuestion')}
                  options={ruleSetOptions}
                />
              </FormSection>
            )
          }
        </QueryState>
      )}
    </FormScreen>
  );
}
