import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/shared/components/OptionList';
import { FormSection } from '@/shared/forms/FormSection';
import { MoneyField, NumberField } from '@/shared/forms/NumberField';
import { SwitchField } from '@/shared/forms/SwitchField';
import type { PfWageCaps, RuleSet } from '@/store/api';

import { useRuleSetOptions } from '../hooks/useRuleSetOptions';
import type { RatesForm } from '../ratesForm';

/** The PF and ESI settings, and the rule set where either applies. */
export function ContributionSections({ form, caps }: { form: RatesForm; caps: PfWageCaps }) {
  const { t } = useTranslation('payroll');
  const { control, setValue } = form;
  const [deductsPf, deductsEsi, ruleSet] = useWatch({
    control,
    name: ['pfRegistered', 'esiRegistered', 'ruleSet'],
  });
  const { errors } = form.formState;
  // An invalid value blocks saving, so its field stays visible after the switch is turned off.
  const showsPf = deductsPf || Boolean(errors.pfRate ?? errors.pfWageCap);
  const showsEsi = deductsEsi || Boolean(errors.esiEmpRate ?? errors.esiErRate ?? errors.esiGrossLimit);
  const ruleSetOptions = useRuleSetOptions(caps);

  function changeRuleSet(nextRuleSet: RuleSet) {
    if (nextRuleSet === ruleSet) return;
    setValue('ruleSet', nextRuleSet, { shouldDirty: true });
    setValue('pfWageCap', caps[nextRuleSet], { shouldDirty: true });
  }

  return (
    <>
      <FormSection>
        <SwitchField
          control={control}
          name="pfRegistered"
          label={t('rates.pfRegistered')}
          hint={t('rules.pfHint')}
        />
        {showsPf && (
          <>
            <NumberField
              control={control}
              name="pfRate"
              label={t('rates.pfRate')}
              hint={t('rates.pfRateHint')}
            />
            <MoneyField control={control} name="pfWageCap" label={t('rates.pfWageCap')} />
          </>
        )}
      </FormSection>
      <FormSection>
        <SwitchField
          control={control}
          name="esiRegistered"
          label={t('rates.esiRegistered')}
          hint={t('rules.esiHint')}
        />
        {showsEsi && (
          <>
            <NumberField control={control} name="esiEmpRate" label={t('rates.esiEmpRate')} />
            <NumberField control={control} name="esiErRate" label={t('rates.esiErRate')} />
            <MoneyField control={control} name="esiGrossLimit" label={t('rates.esiGrossLimit')} />
          </>
        )}
      </FormSection>
      {(deductsPf || deductsEsi) && (
        <FormSection title={t('rules.ruleSetQuestion')}>
          <OptionList
            label={t('rules.ruleSetQuestion')}
            options={ruleSetOptions}
            value={ruleSet}
            onChange={changeRuleSet}
          />
          {ruleSet === 'labourCode' && (
            <SwitchField
              control={control}
              name="specialIsExcluded"
              label={t('rates.specialIsExcluded')}
              hint={t('rates.specialIsExcludedHint')}
            />
          )}
        </FormSection>
      )}
    </>
  );
}
