import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { FormSection } from '@/shared/forms/FormSection';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import type { Member, PayrollRules } from '@/store/api';

import { useMemberPermissions } from '../hooks/useMemberPermissions';
import type { MemberValues } from './schema';

const PAYMENT_MODES = ['bank', 'upi', 'cash'] as const;

export function BankFields({ member, rules }: { member: Member | undefined; rules: PayrollRules }) {
  const { t } = useTranslation('employees');
  const { control } = useFormContext<MemberValues>();
  const { canChangePay } = useMemberPermissions(member);
  const { pfRegistered, esiRegistered } = rules.settings;

  return (
    <>
      {canChangePay ? <PaymentFields /> : <Notice icon="lock-closed-outline" message={t('form.ownPay')} />}
      <FormSection title={t('form.identifiers')} description={t('form.identifiersHint')}>
        <TextField control={control} name="pan" kind="code" label={t('fields.pan')} maxLength={30} optional />
        {pfRegistered && (
          <TextField
            control={control}
            name="uan"
            kind="digits"
            label={t('fields.uan')}
            maxLength={30}
            optional
          />
        )}
        {esiRegistered && (
          <TextField
            control={control}
            name="esiNo"
            kind="digits"
            label={t('fields.esiNo')}
            maxLength={30}
            optional
          />
        )}
        {pfRegistered && (
          <SwitchField
            control={control}
            name="notInEps"
            label={t('form.notInEps')}
            hint={t('form.notInEpsHint')}
          />
        )}
        <SwitchField
          control={control}
          name="oldTaxRegime"
          label={t('form.oldTaxRegime')}
          hint={t('form.oldTaxRegimeHint')}
        />
      </FormSection>
    </>
  );
}

function PaymentFields() {
  const { t } = useTranslation('employees');
  const { control } = useFormContext<MemberValues>();
  const paymentMode = useWatch({ control, name: 'paymentMode' });
  // An invalid field stays visible after a change of mode, because it still blocks the submission.
  const { errors } = useFormState({ control, name: ['bankAccount', 'ifsc', 'upiId'] });

  return (
    <FormSection>
      <ChoiceField
        control={control}
        name="paymentMode"
        label={t('fields.paymentMode')}
        options={PAYMENT_MODES.map((mode) => ({ value: mode, label: t(`paymentModes.${mode}`) }))}
      />
      {(paymentMode === 'bank' || errors.bankAccount || errors.ifsc) && (
        <>
          <TextField
            control={control}
            name="bankAccount"
            kind="digits"
            label={t('fields.bankAccount')}
            maxLength={40}
            optional
          />
          <TextField
            control={control}
            name="ifsc"
            kind="code"
            label={t('fields.ifsc')}
            maxLength={30}
            optional
          />
        </>
      )}
      {(paymentMode === 'upi' || errors.upiId) && (
        <TextField control={control} name="upiId" kind="email" label={t('fields.upiId')} optional />
      )}
    </FormSection>
  );
}
