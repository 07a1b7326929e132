import { useTranslation } from 'react-i18next';

import type { IconName } from '@/shared/components/Icon';
import type texts from '@/shared/i18n/locales/en/employees';
import { formatMobile } from '@/shared/format/contact';
import { formatDate, formatDateRange, formatTimeRange } from '@/shared/format/date';
import type { Member } from '@/store/api';

import type { FormStep } from '../form/steps';
import type { CompanySetup } from './useCompanySetup';

export interface ProfileRow {
  label: string;
  value: string;
  icon: IconName;
  /** Shown masked until the user asks to see it. */
  isSensitive?: boolean;
}

interface ProfileSection {
  /** The step of the form that edits these rows. */
  step: FormStep;
  title: string;
  rows: ProfileRow[];
}

/** Returns a function that lists a member's details as text, without those that do not apply to them. */
export function useProfileSections({
  offices,
  shifts,
  rules,
}: CompanySetup): (member: Member) => ProfileSection[] {
  const { t } = useTranslation(['employees', 'common']);

  function createRow(field: keyof typeof texts.fields, icon: IconName, value: string): ProfileRow {
    return { label: t(`fields.${field}`), icon, value };
  }

  function createSensitiveRow(field: keyof typeof texts.fields, icon: IconName, value: string): ProfileRow {
    return { ...createRow(field, icon, value), isSensitive: true };
  }

  function describeShift({ shiftId, upcomingShift }: Member): string {
    const findShift = (id: string) => shifts.items.find((shift) => shift.id === id);
    const shift = findShift(shiftId);
    if (!shift) return '';
    if (!upcomingShift) return `${shift.name}\n${formatTimeRange(shift.start, shift.end)}`;
    return t('detail.upcomingShift', {
      current: shift.name,
      next: findShift(upcomingShift.shiftId)?.name,
      date: formatDate(upcomingShift.effectiveFrom),
    });
  }

  function describePeriods({ periods }: Member): string {
    return periods
      .map(({ from, to }) =>
        to ? formatDateRange(from, to) : t('detail.periodSince', { date: formatDate(from) }),
      )
      .join('\n');
  }

  function createSection(step: FormStep, rows: (ProfileRow | false)[]): ProfileSection {
    return { step, title: t(`form.steps.${step}`), rows: rows.filter((row) => row !== false) };
  }

  return (member) => [
    createSection('basics', [
      createRow('mobile', 'call-outline', formatMobile(member.mobile)),
      createRow('doj', 'calendar-outline', formatDate(member.doj)),
      member.periods.length > 1 && createRow('periods', 'repeat-outline', describePeriods(member)),
      createRow('attendanceMode', 'finger-print-outline', t(`attendanceModes.${member.attendanceMode}`)),
    ]),
    createSection('work', [
      createRow('designation', 'briefcase-outline', member.designation),
      createRow('department', 'people-outline', member.department),
      createRow('shiftId', 'time-outline', describeShift(member)),
      createRow(
        'officeId',
        'business-outline',
        offices.items.find(({ id }) => id === member.officeId)?.name ?? '',
      ),
      member.attendanceMode === 'punch' &&
        createRow('locationPolicy', 'location-outline', t(`locationPolicies.${member.locationPolicy}`)),
      createRow('appRole', 'key-outline', t(`common:roles.${member.appRole}`)),
    ]),
    createSection('bank', [
      createRow('paymentMode', 'wallet-outline', t(`paymentModes.${member.paymentMode}`)),
      member.paymentMode === 'bank' && createSensitiveRow('bankAccount', 'card-outline', member.bankAccount),
      member.paymentMode === 'bank' && createRow('ifsc', 'git-branch-outline', member.ifsc),
      member.paymentMode === 'upi' && createSensitiveRow('upiId', 'at-outline', member.upiId),
      createSensitiveRow('pan', 'id-card-outline', member.pan),
      rules.settings.pfRegistered && createSensitiveRow('uan', 'shield-checkmark-outline', member.uan),
      rules.settings.esiRegistered && createSensitiveRow('esiNo', 'medkit-outline', member.esiNo),
    ]),
    createSection('personal', [
      createRow('email', 'mail-outline', member.email),
      createRow('dob', 'gift-outline', member.dob ? formatDate(member.dob) : ''),
      member.gender !== 'unspecified' && createRow('gender', 'person-outline', t(`genders.${member.gender}`)),
      member.relativeName !== '' && createRow('relativeName', 'home-outline', member.relativeName),
      member.officialName !== '' && createRow('officialName', 'document-text-outline', member.officialName),
    ]),
  ];
}
