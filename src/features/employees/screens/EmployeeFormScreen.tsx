import { useTranslation } from 'react-i18next';

import { combineQueries } from '@/shared/components/queryResult';
import { RecordLoader } from '@/shared/components/RecordLoader';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetMemberQuery } from '@/store/api';

import { EditMemberForm, NewMemberForm } from '../form/MemberForms';
import { FORM_STEPS, type FormStep } from '../form/steps';
import { useCompanySetup } from '../hooks/useCompanySetup';

export default function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>) {
  const memberId = route.params?.memberId;
  const initialStep = FORM_STEPS.find((step) => step === route.params?.step) ?? 'basics';

  return memberId ? (
    <EditMember key={memberId} memberId={memberId} initialStep={initialStep} />
  ) : (
    <AddMember />
  );
}

function AddMember() {
  const { t } = useTranslation('employees');
  const query = useCompanySetup();

  return (
    <RecordLoader title={t('form.addTitle')} query={query}>
      {(setup) => <NewMemberForm setup={setup} />}
    </RecordLoader>
  );
}

function EditMember({ memberId, initialStep }: { memberId: string; initialStep: FormStep }) {
  const { t } = useTranslation('employees');
  const query = combineQueries({ setup: useCompanySetup(), member: useGetMemberQuery({ id: memberId }) });

  return (
    <RecordLoader title={t('form.editTitle')} query={query}>
      {({ setup, member }) => <EditMemberForm setup={setup} member={member} initialStep={initialStep} />}
    </RecordLoader>
  );
}
