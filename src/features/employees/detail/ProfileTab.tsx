import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import type { Member } from '@/store/api';

import type { FormStep } from '../form/steps';
import type { CompanySetup } from '../hooks/useCompanySetup';
import { useMemberPermissions } from '../hooks/useMemberPermissions';
import { DeactivationSheet, ReactivationSheet } from './EmploymentSheets';
import { InviteCard } from './InviteCard';
import { ProfileSections } from './ProfileSections';
import { SalaryHistory } from './SalaryHistory';

export function ProfileTab({ member, setup }: { member: Member; setup: CompanySetup }) {
  const { t } = useTranslation('employees');
  const navigation = useNavigation();
  const { canEdit, canChangeAccess, canChangePay, canDeactivate } = useMemberPermissions(member);
  const [openSheet, setOpenSheet] = useState<'deactivation' | 'reactivation'>();
  const { id: memberId, lastWorkingDay } = member;
  const hasLeft = member.status === 'inactive';
  const openForm = (step: FormStep) => navigation.navigate('EmployeeForm', { memberId, step });
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      {lastWorkingDay && (
        <Card>
          <Row>
            <IconTile icon="exit-outline" tone={hasLeft ? 'neutral' : 'danger'} />
            <Stack fill>
              <Text variant="bodyStrong">
                {t(hasLeft ? 'employment.left' : 'employment.leaving', { date: formatDate(lastWorkingDay) })}
              </Text>
            </Stack>
          </Row>
          {canChangeAccess && (
            <Row align="stretch" gap="sm">
              {!hasLeft && (
                <Button
                  fill
                  variant="tonal"
                  size="small"
                  label={t('employment.changeDate')}
                  onPress={() => setOpenSheet('deactivation')}
                />
              )}
              <Button
                fill
                variant="tonal"
                size="small"
                label={t('employment.reactivate')}
                onPress={() => setOpenSheet('reactivation')}
              />
            </Row>
          )}
        </Card>
      )}
      {member.status === 'invited' && <InviteCard member={member} />}
      <SalaryHistory member={member} onChange={canChangePay ? () => openForm('salary') : undefined} />
      {member.salary && (
        <ListGroup>
          <ListRow
            icon="cash-outline"
            title={t('salary.advances')}
            subtitle={t('salary.advancesHint')}
            onPress={() => navigation.navigate('Advances', { memberId })}
          />
        </ListGroup>
      )}
      <ProfileSections member={member} setup={setup} onEdit={canEdit ? openForm : undefined} />
      {canDeactivate && !lastWorkingDay && (
        <ListGroup>
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title={t('employment.deactivate')}
            subtitle={t('employment.deactivateHint')}
            onPress={() => setOpenSheet('deactivation')}
          />
        </ListGroup>
      )}
      {openSheet === 'deactivation' && <DeactivationSheet member={member} onClose={closeSheet} />}
      {openSheet === 'reactivation' && lastWorkingDay && (
        <ReactivationSheet member={member} lastWorkingDay={lastWorkingDay} onClose={closeSheet} />
      )}
    </>
  );
}
