import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { combineQueries } from '@/shared/components/queryResult';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { showToast } from '@/shared/components/toast';
import { getLatest } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { MonthField } from '@/shared/forms/MonthField';
import { SwitchField } from '@/shared/forms/SwitchField';
import { useAppForm } from '@/shared/forms/useAppForm';
import {
  useGetPayrollRulesQuery,
  useListPayrollSettingsQuery,
  useSavePayrollSettingsMutation,
  type PayrollRules,
  type PayrollSettings,
} from '@/store/api';

import { ContributionSections } from '../components/ContributionSections';
import { ProfessionalTaxSection } from '../components/ProfessionalTaxSection';
import { createRatesSchema, getRatesDefaults, toSettingsInput } from '../ratesForm';

export default function PayrollRatesScreen() {
  const { t } = useTranslation('payroll');
  const query = combineQueries({
    rules: useGetPayrollRulesQuery({}),
    history: useListPayrollSettingsQuery({}),
  });

  return (
    <RecordLoader title={t('rates.title')} query={query}>
      {({ rules, history }) => <RatesEditor rules={rules} history={history.items} />}
    </RecordLoader>
  );
}

/** `history` is latest first. The form starts from its first entry, so that saving undoes no planned change. */
function RatesEditor({ rules, history }: { rules: PayrollRules; history: readonly PayrollSettings[] }) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const [saveSettings] = useSavePayrollSettingsMutation();
  const latest = history[0];
  // The state's slabs can be revised after settings are saved, so the current month's are shown.
  const professionalTax = latest?.professionalTax.customised
    ? latest.professionalTax
    : rules.settings.professionalTax;
  const defaultMonth = getLatest(rules.firstOpenMonth, latest?.effectiveMonth ?? '');

  const form = useAppForm({
    schema: createRatesSchema(t),
    defaultValues: getRatesDefaults(latest ?? rules.settings, defaultMonth),
    onSubmit: async (values) => {
      await saveSettings({ payrollSettingsInput: toSettingsInput(values) }).unwrap();
      showToast(t('rates.saved', { month: formatMonth(values.effectiveMonth) }));
      navigation.goBack();
    },
  });
  const effectiveMonth = useWatch({ control: form.control, name: 'effectiveMonth' });
  const nextChange = history.filter((settings) => settings.effectiveMonth > effectiveMonth).at(-1);

  function summariseSettings({
    pfRegistered,
    esiRegistered,
    professionalTaxEnabled,
    ruleSet,
  }: PayrollSettings): string {
    const parts = [
      pfRegistered && t('amounts.pf'),
      esiRegistered && t('amounts.esi'),
      professionalTaxEnabled && t('amounts.professionalTax'),
      (pfRegistered || esiRegistered) && t(`ruleSets.${ruleSet}.name`),
    ];
    return parts.filter(Boolean).join(' · ') || t('rates.noDeductions');
  }

  return (
    <FormScreen form={form} title={t('rates.title')}>
      <FormSection>
        <MonthField
          control={form.control}
          name="effectiveMonth"
          label={t('rates.effectiveMonth')}
          hint={t('rates.effectiveMonthHint')}
          min={rules.firstOpenMonth}
        />
        {nextChange && (
          <Notice message={t('rates.laterChange', { month: formatMonth(nextChange.effectiveMonth) })} />
        )}
      </FormSection>
      <ContributionSections form={form} caps={rules.defaultPfWageCaps} />
      <ProfessionalTaxSection
        form={form}
        table={professionalTax}
        isLevied={rules.stateLeviesProfessionalTax}
      />
      <FormSection>
        <SwitchField
          control={form.control}
          name="halfDayIsHalfPay"
          label={t('rates.halfDay')}
          hint={t('rates.halfDayHint')}
        />
      </FormSection>
      {latest && (
        <>
          <SectionHeading title={t('rates.history')} />
          <ListGroup>
            {history.map((settings) => (
              <ListRow
                key={settings.effectiveMonth}
                icon="time-outline"
                tone="neutral"
                title={t('rates.from', { month: formatMonth(settings.effectiveMonth) })}
                subtitle={summariseSettings(settings)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </FormScreen>
  );
}
