import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { selectItem } from '@/shared/components/queryResult';
import { RecordLoader } from '@/shared/components/RecordLoader';
import { showToast } from '@/shared/components/toast';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useAppForm } from '@/shared/forms/useAppForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import {
  useCreateOfficeMutation,
  useListOfficesQuery,
  useUpdateOfficeMutation,
  type Office,
} from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

import { OfficeFields } from '../components/OfficeFields';
import { formatCoordinates } from '../coordinates';
import { createOfficeSchema, RADIUS_M } from '../schemas';

export default function OfficeFormScreen({ route }: ScreenProps<'OfficeForm'>) {
  const { t } = useTranslation('settings');
  const officeId = route.params?.officeId;
  const query = useListOfficesQuery(ALL_RECORDS, { skip: !officeId });
  if (!officeId) return <OfficeForm />;

  return (
    <RecordLoader title={t('office.edit')} query={selectItem(query, officeId)}>
      {(office) => <OfficeForm office={office} />}
    </RecordLoader>
  );
}

function OfficeForm({ office }: { office?: Office }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [createOffice] = useCreateOfficeMutation();
  const [updateOffice] = useUpdateOfficeMutation();

  const form = useAppForm({
    schema: z.object({ office: createOfficeSchema(t) }),
    defaultValues: {
      office: {
        name: office?.name ?? '',
        location: office ? formatCoordinates(office) : '',
        radiusM: office?.radiusM ?? RADIUS_M.default,
      },
    },
    serverFieldNames: { name: 'office.name' },
    onSubmit: async ({ office: values }) => {
      const request = office
        ? updateOffice({ id: office.id, officeUpdate: values })
        : createOffice({ officeInput: values });
      await request.unwrap();
      showToast(t('record.saved', { name: values.name }));
      navigation.goBack();
    },
  });

  return (
    <FormProvider {...form}>
      <FormScreen form={form} title={t(office ? 'office.edit' : 'office.add')}>
        <OfficeFields />
      </FormScreen>
    </FormProvider>
  );
}
