import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedPunchWarning } from '@/features/attendance/hooks/useQueuedPunchWarning';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Pill } from '@/shared/components/Pill';
import { Screen } from '@/shared/components/Screen';
import { Spinner } from '@/shared/components/Spinner';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useListMembershipsQuery, type Membership } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { signOut, switchCompany } from '@/store/sessionActions';
import { useSession } from '@/store/useSession';

import { usePendingCompanySetup } from '../hooks/usePendingCompanySetup';

export default function CompanyChooserScreen({ navigation }: ScreenProps<'CompanyChooser'>) {
  const { t } = useTranslation(['auth', 'common', 'errors']);
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const session = useSession();
  const confirmSwitch = useQueuedPunchWarning('switchCompany');
  const query = useListMembershipsQuery({}, { skip: !session.isSignedIn, refetchOnMountOrArgChange: true });
  const [pendingCompanyId, setPendingCompanyId] = useState<string | null>(null);
  const [switchError, setSwitchError] = useState<unknown>();
  usePendingCompanySetup();

  // The session's copy shows at once and offline; the query adds invites that arrived since.
  const memberships = query.data?.items ?? session.memberships;
  const error = switchError ?? (memberships.length === 0 ? query.error : undefined);

  async function selectCompany(companyId: string) {
    if (companyId === session.member?.companyId) return navigation.goBack();
    if (!(await confirmSwitch())) return;
    setPendingCompanyId(companyId);
    setSwitchError(undefined);
    await dispatch(switchCompany(companyId)).catch(setSwitchError);
    setPendingCompanyId(null);
  }

  function renderStatus({ companyId, active }: Membership) {
    if (companyId === pendingCompanyId) return <Spinner />;
    if (!active) return <Pill label={t('companies.accessEnded')} />;
    return companyId === session.member?.companyId && <Pill tone="success" label={t('companies.current')} />;
  }

  return (
    <Screen narrow title={t('companies.title')} onRefresh={query.refetch}>
      {session.endReason && <Notice tone="warning" message={t(`errors:codes.${session.endReason}`)} />}
      {error !== undefined && <Notice tone="danger" message={getErrorText(error)} />}
      {memberships.length === 0 ? (
        <EmptyState
          illustration="people"
          title={t('companies.emptyTitle')}
          message={t('companies.emptyMessage')}
          action={{
            label: t('companies.checkAgain'),
            variant: 'text',
            loading: query.isFetching,
            onPress: query.refetch,
          }}
        />
      ) : (
        <ListGroup>
          {memberships.map((membership) => (
            <ListRow
              key={membership.companyId}
              icon="storefront-outline"
              tone={membership.active ? 'primary' : 'neutral'}
              title={membership.companyName}
              subtitle={t(`common:roles.${membership.appRole}`)}
              trailing={renderStatus(membership)}
              disabled={pendingCompanyId !== null}
              onPress={membership.active ? () => selectCompany(membership.companyId) : undefined}
            />
          ))}
        </ListGroup>
      )}
      <Button
        variant={memberships.length === 0 ? 'filled' : 'tonal'}
        icon="add"
        label={t('createCompany')}
        onPress={() => navigation.navigate('CompanySetup')}
      />
      {!session.member && (
        <Button variant="text" label={t('companies.signOut')} onPress={() => dispatch(signOut())} />
      )}
    </Screen>
  );
}
