import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Stack } from '@/shared/components/Stack';
import { useDebouncedValue } from '@/shared/components/useDebouncedValue';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatAmount, formatMoney } from '@/shared/format/money';
import { DateField } from '@/shared/forms/DateField';
import { FormSection } from '@/shared/forms/FormSection';
import { MoneyField } from '@/shared/forms/NumberField';
import { optionalMoney } from '@/shared/forms/schemas';
import { SwitchField } from '@/shared/forms/SwitchField';
import type { Member, PayrollRules, SalarySplit } from '@/store/api';

import { SALARY_COMPONENTS, sumComponents } from '../salary';
import { createProposalRequest, useProposeSalaryQuery } from './salaryProposal';
import type { MemberValues } from './schema';
import { TakeHomePreview } from './TakeHomePreview';

interface SalaryFieldsProps {
  member: Member | undefined;
  rules: PayrollRules;
  /** Adds the components and the TDS field. */
  showSplit: boolean;
}

/** The monthly salary and its take-home preview. */
export function SalaryFields({ member, rules, showSplit }: SalaryFieldsProps) {
  const { t } = useTranslation(['employees', 'common']);
  const { control, getFieldState, getValues, setValue } = useFormContext<MemberValues>();
  const [salary, doj, gender, pan] = useWatch({ control, name: ['salary', 'doj', 'gender', 'pan'] });
  const hasAmount = Boolean(salary.monthly) && optionalMoney.safeParse(salary.monthly).success;
  const request = useMemo(
    () => (hasAmount ? createProposalRequest({ salary, doj, gender, pan }, member?.id) : undefined),
    [hasAmount, salary, doj, gender, pan, member?.id],
  );
  const debouncedRequest = useDebouncedValue(request);
  const {
    data: proposal,
    isError,
    isFetching,
    refetch,
  } = useProposeSalaryQuery(debouncedRequest ?? skipToken);
  const estimatedTds = proposal?.preview.estimatedTds ?? 0;

  function resetToProposal() {
    setValue('salary.hasCustomSplit', false);
    SALARY_COMPONENTS.forEach((component) => setValue(`salary.${component}`, null));
    const keepsTds = getValues('oldTaxRegime') || getFieldState('salary.monthlyTds').isTouched;
    if (!keepsTds) setValue('salary.monthlyTds', null);
  }

  // A new member's first step stays short unless there is tax to deduct.
  const showTds = showSplit || Boolean(member) || estimatedTds > 0 || salary.monthlyTds !== null;

  return (
    <>
      <FormSection>
        <MoneyField
          control={control}
          name="salary.monthly"
          label={t('salary.monthly')}
          hint={t(member?.appRole === 'owner' ? 'form.ownerSalary' : 'salary.monthlyHint')}
          optional={!member?.salary}
          onValueChange={resetToProposal}
        />
        {member?.salary && (
          <DateField
            control={control}
            name="salary.effectiveFrom"
            label={t('salary.effectiveFrom')}
            hint={t('salary.effectiveFromHint')}
          />
        )}
        {hasAmount &&
          (isError && !isFetching ? (
            <Notice
              tone="warning"
              message={t('salary.previewFailed')}
              action={{ label: t('common:actions.retry'), onPress: refetch }}
            />
          ) : (
            <TakeHomePreview
              preview={proposal?.preview}
              isStale={isFetching || request !== debouncedRequest}
            />
          ))}
        {hasAmount && rules.settings.pfRegistered && (
          <SwitchField control={control} name="salary.pfOptIn" label={t('salary.pfOptIn')} />
        )}
        {hasAmount && showTds && (
          <MoneyField
            control={control}
            name="salary.monthlyTds"
            label={t('salary.monthlyTds')}
            placeholder={formatAmount(estimatedTds)}
            hint={proposal && t('salary.tdsHint', { amount: formatMoney(estimatedTds) })}
          />
        )}
      </FormSection>
      {showSplit && salary.hasCustomSplit && <CustomSplit />}
      {showSplit && !salary.hasCustomSplit && hasAmount && proposal && (
        <ProposedSplit split={proposal.split} isCurrent={sumComponents(proposal.split) === salary.monthly} />
      )}
    </>
  );
}

function ProposedSplit({ split, isCurrent }: { split: SalarySplit; isCurrent: boolean }) {
  const { t } = useTranslation('employees');
  const { setValue } = useFormContext<MemberValues>();

  function editSplit() {
    SALARY_COMPONENTS.forEach((component) => setValue(`salary.${component}`, split[component]));
    setValue('salary.hasCustomSplit', true);
  }

  return (
    <FormSection title={t('salary.split')}>
      <Stack gap="sm">
        {SALARY_COMPONENTS.filter((component) => split[component] > 0).map((component) => (
          <ValueRow key={component} label={t(`salary.${component}`)} value={formatMoney(split[component])} />
        ))}
      </Stack>
      <Button
        variant="tonal"
        icon="create-outline"
        label={t('salary.changeSplit')}
        disabled={!isCurrent}
        onPress={editSplit}
      />
    </FormSection>
  );
}

function CustomSplit() {
  const { t } = useTranslation('employees');
  const { control, getValues, setValue } = useFormContext<MemberValues>();
  const updateMonthly = () =>
    setValue('salary.monthly', sumComponents(getValues('salary')), { shouldValidate: true });

  return (
    <FormSection title={t('salary.split')}>
      {SALARY_COMPONENTS.map((component) => (
        <MoneyField
          key={component}
          control={control}
          name={`salary.${component}`}
          label={t(`salary.${component}`)}
          onValueChange={updateMonthly}
        />
      ))}
    </FormSection>
  );
}
