import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/shared/components/confirm';
import { formatMoney } from '@/shared/format/money';
import { useLazyGetMemberQuery, useUpdateMemberMutation, type Member, type MemberInput } from '@/store/api';
import { toApiError } from '@/store/apiError';

import { sumComponents } from '../salary';
import type { CompanySetup } from './useCompanySetup';
import { useProfileSections } from './useProfileSections';

const MAX_VALUE_LENGTH = 120;

/**
 * Returns a function that applies `changes` to the member as it was when the form opened. On EDIT_CONFLICT it shows
 * what the other person changed and retries once confirmed; otherwise it rejects with the conflict.
 */
export function useMemberUpdate(
  setup: CompanySetup,
): (original: Member, changes: MemberInput) => Promise<Member> {
  const { t } = useTranslation('employees');
  const [updateMember] = useUpdateMemberMutation();
  const [loadMember] = useLazyGetMemberQuery();
  const listSections = useProfileSections(setup);

  function listDetails(member: Member): string[] {
    const rows = [
      { label: t('fields.name'), value: member.name },
      ...listSections(member).flatMap((section) => section.rows),
      { label: t('salary.monthly'), value: member.salary ? formatMoney(sumComponents(member.salary)) : '' },
      { label: t('fields.notes'), value: member.notes },
    ];
    return rows.map(({ label, value }) => `${label}: ${value || '—'}`);
  }

  function confirmOverwrite(original: Member, latest: Member): Promise<boolean> {
    const originalDetails = listDetails(original);
    const changedDetails = listDetails(latest)
      .filter((detail) => !originalDetails.includes(detail))
      .map((detail) => (detail.length > MAX_VALUE_LENGTH ? `${detail.slice(0, MAX_VALUE_LENGTH)}…` : detail));
    return confirmAction({
      title: t('conflict.title'),
      message: [changedDetails.join('\n'), t('conflict.message')].filter(Boolean).join('\n\n'),
      confirmLabel: t('conflict.confirm'),
    });
  }

  return async function applyChanges(original, changes): Promise<Member> {
    const { id, version } = original;
    try {
      return await updateMember({ id, memberInput: { ...changes, version } }).unwrap();
    } catch (error) {
      if (toApiError(error).code !== 'EDIT_CONFLICT') throw error;
      const latest = await loadMember({ id }).unwrap();
      if (!(await confirmOverwrite(original, latest))) throw error;
      return applyChanges(latest, changes);
    }
  };
}
