import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetPayslipDocumentQuery, type PayslipDocument } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';

import { NetPayCard } from '../components/NetPayCard';
import { SlipActions } from '../components/SlipActions';
import { SlipAttendanceCard, SlipFieldsCard } from '../components/SlipFieldsCard';
import { SlipSectionCard } from '../components/SlipSectionCard';

export default function PayslipScreen({ route }: ScreenProps<'Payslip'>) {
  const { payslipId } = route.params;
  const { t } = useTranslation('payslips');
  // The slip has a language of its own: someone who reads Hindi may need an English slip for a bank.
  const [language, setLanguage] = useState(useAppSelector(selectLanguage));
  const otherLanguage = language === 'hi' ? 'en' : 'hi';
  const query = useGetPayslipDocumentQuery({ id: payslipId, language });

  return (
    <Screen
      narrow
      title={t('slip.title')}
      headerRight={
        <IconButton
          icon="language-outline"
          color="primary"
          label={t(`slip.showIn.${otherLanguage}`)}
          onPress={() => setLanguage(otherLanguage)}
        />
      }
      onRefresh={query.refetch}
      footer={query.currentData && <SlipActions payslipId={payslipId} slip={query.currentData} />}
    >
      <QueryState
        query={query}
        skeleton={
          <Stack>
            <CardSkeleton lineCount={4} />
            <CardSkeleton />
            <CardSkeleton />
          </Stack>
        }
      >
        {(slip) => <SlipContent slip={slip} />}
      </QueryState>
    </Screen>
  );
}

function SlipContent({ slip }: { slip: PayslipDocument }) {
  const { t } = useTranslation('payslips');
  return (
    <>
      {slip.draftNotice !== undefined && <Notice tone="warning" message={slip.draftNotice} />}
      <NetPayCard slip={slip} />
      <Text variant="small" color="textSecondary" align="center">
        {t('slip.tapHint', { lng: slip.language })}
      </Text>
      <SlipSectionCard section={slip.earnings} />
      {slip.additions && <SlipSectionCard section={slip.additions} />}
      <SlipSectionCard section={slip.deductions} />
      {slip.notes.length > 0 && <Notice message={slip.notes.join('\n')} />}
      <SlipAttendanceCard attendance={slip.attendance} unpaidDays={slip.unpaidDays} />
      <SlipFieldsCard group={slip.yearToDate} />
      {slip.employerContributions && <SlipSectionCard section={slip.employerContributions} />}
      <SlipFieldsCard group={slip.employeeDetails} />
      <SlipFieldsCard group={slip.payDetails} />
      <Text variant="small" color="textSecondary" align="center">
        {[slip.employerName, slip.employerAddress].filter(Boolean).join('\n')}
      </Text>
    </>
  );
}
