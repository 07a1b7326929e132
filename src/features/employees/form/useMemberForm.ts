import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components/toast';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useCreateMemberMutation, type Member, type SalaryStructureInput } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';

import type { CompanySetup } from '../hooks/useCompanySetup';
import { useMemberUpdate } from '../hooks/useMemberUpdate';
import { createProposalRequest, useLazyProposeSalaryQuery } from './salaryProposal';
import { createMemberSchema, type MemberValues } from './schema';
import { createMemberValues, hasSalaryChanged, toMemberChanges, toMemberInput } from './values';

/** The form that edits `member`, or adds a member when it is undefined. It goes back once saved. */
export function useMemberForm(
  setup: CompanySetup,
  member: Member | undefined,
  onInvalid: (fieldPaths: string[]) => void,
) {
  const { t } = useTranslation(['employees', 'common']);
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const [createMember] = useCreateMemberMutation();
  const [proposeSalary] = useLazyProposeSalaryQuery();
  const updateMember = useMemberUpdate(setup);
  // A refetch must not replace the version that the edits are based on.
  const [original] = useState(member);
  const [initialValues] = useState(() => createMemberValues(setup, language, original));

  /** Requests the proposal again, as the one on screen can be older than the last keystroke. */
  async function createSalaryInput(values: MemberValues): Promise<SalaryStructureInput | undefined> {
    const request = createProposalRequest(values, original?.id);
    if (!request || !hasSalaryChanged(values.salary, initialValues.salary)) return undefined;
    const { split, preview } = await proposeSalary(request).unwrap();
    const { monthlyTds, pfOptIn, effectiveFrom } = values.salary;
    return {
      ...split,
      pfOptIn,
      monthlyTds: monthlyTds ?? preview.estimatedTds,
      effectiveFrom: original?.salary ? effectiveFrom : values.doj,
    };
  }

  function reportCreation({ name, inviteStatus }: Member) {
    if (inviteStatus === 'failed') showToast(t('form.addedWithoutInvite', { name }), 'neutral');
    else showToast(t(inviteStatus === 'sent' ? 'form.addedAndInvited' : 'form.added', { name }));
  }

  return useAppForm({
    schema: createMemberSchema(t, original),
    defaultValues: initialValues,
    onInvalid,
    onSubmit: async (values) => {
      const salary = await createSalaryInput(values);
      if (original) {
        await updateMember(original, { ...toMemberChanges(values, initialValues), salary });
        showToast(t('common:states.saved'));
      } else {
        reportCreation(await createMember({ memberInput: { ...toMemberInput(values), salary } }).unwrap());
      }
      navigation.goBack();
    },
  });
}
