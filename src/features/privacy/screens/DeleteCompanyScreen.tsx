import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { FormScreen } from '@/shared/forms/FormScreen';
import { FormSection } from '@/shared/forms/FormSection';
import { requiredText } from '@/shared/forms/schemas';
import { TextField } from '@/shared/forms/TextField';
import { useAppForm } from '@/shared/forms/useAppForm';
import { useDeleteCompanyMutation, useGetDashboardQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionActions';
import { useCurrentMember } from '@/store/useSession';

import { ExportButton } from '../components/ExportButton';

const schema = z.object({ companyName: requiredText(200) });
const CONSEQUENCES = ['access', 'backups', 'subscription'] as const;

export default function DeleteCompanyScreen() {
  const { t } = useTranslation('privacy');
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  // The session keeps the old name for a while after a rename.
  const name = useGetDashboardQuery().currentData?.companyName ?? member.companyName;
  const [deleteCompany] = useDeleteCompanyMutation();
  const form = useAppForm({
    schema,
    defaultValues: { companyName: '' },
    onSubmit: async (companyDeletion) => {
      await deleteCompany({ companyDeletion }).unwrap();
      showToast(t('company.deleted', { name }));
      await dispatch(signOut());
    },
  });

  return (
    <FormScreen
      allowExpiredPlan
      form={form}
      title={t('company.title')}
      submitLabel={t('company.submit')}
      submitTone="danger"
    >
      <Notice tone="danger" title={t('company.warningTitle')} message={t('company.warning', { name })}>
        {CONSEQUENCES.map((consequence) => (
          <Text key={consequence} variant="small">
            • {t(`company.consequences.${consequence}`)}
          </Text>
        ))}
      </Notice>
      <FormSection title={t('company.exportTitle')} description={t('company.exportHint')}>
        <ExportButton variant="tonal" />
      </FormSection>
      <FormSection title={t('company.confirmTitle')} description={t('company.confirmHint', { name })}>
        <TextField control={form.control} name="companyName" label={t('company.name')} kind="name" />
      </FormSection>
    </FormScreen>
  );
}
