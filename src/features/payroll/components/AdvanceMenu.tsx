import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { confirmAction } from '@/shared/components/confirm';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import {
  useDeleteAdvanceMutation,
  useUpdateAdvanceMutation,
  type Advance,
  type AdvanceUpdate,
} from '@/store/api';
import { useCanManageMember } from '@/store/useSession';

interface AdvanceMenuProps {
  advance: Advance;
  onChangeInstalment: () => void;
  onClose: () => void;
}

/** What can be done with one advance. It is open while mounted. */
export function AdvanceMenu({ advance, onChangeInstalment, onClose }: AdvanceMenuProps) {
  const { t } = useTranslation('payroll');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const canChangePay = useCanManageMember();
  const reportWrite = useReportedWrite();
  const [updateAdvance] = useUpdateAdvanceMutation();
  const [deleteAdvance] = useDeleteAdvanceMutation();
  const { id, memberId, memberName: name, nextMonth, skippedMonths } = advance;
  const isSkipped = skippedMonths.includes(nextMonth);
  const isOpen = advance.balance > 0;

  const saveChange = (advanceUpdate: AdvanceUpdate) =>
    reportWrite(updateAdvance({ id, advanceUpdate }), t('advances.updated'));

  function toggleSkip() {
    return saveChange({
      skippedMonths: isSkipped
        ? skippedMonths.filter((month) => month !== nextMonth)
        : [...skippedMonths, nextMonth],
    });
  }

  async function closeAdvance() {
    const message = t('advances.closeMessage', { name, amount: formatMoney(advance.balance) });
    if (await confirmAction({ title: t('advances.closeTitle'), message, confirmLabel: t('advances.close') }))
      await saveChange({ closed: true });
  }

  async function removeAdvance() {
    const message = t('advances.deleteMessage', { name, amount: formatMoney(advance.amount) });
    const confirmation = {
      title: t('advances.deleteTitle'),
      message,
      confirmLabel: t('advances.delete'),
      destructive: true,
    };
    if (await confirmAction(confirmation)) await reportWrite(deleteAdvance({ id }), t('advances.deleted'));
  }

  const changes = [
    {
      isOffered: isOpen,
      icon: isSkipped ? 'play-outline' : 'pause-outline',
      title: t(isSkipped ? 'advances.resume' : 'advances.skip', { month: formatMonth(nextMonth) }),
      onPress: toggleSkip,
    },
    {
      isOffered: isOpen,
      icon: 'create-outline',
      title: t('advances.changeInstalment'),
      onPress: onChangeInstalment,
    },
    {
      isOffered: isOpen,
      icon: 'checkmark-outline',
      title: t('advances.close'),
      subtitle: t('advances.closeHint'),
      onPress: closeAdvance,
    },
    {
      isOffered: advance.closedOn !== null,
      icon: 'arrow-undo-outline',
      title: t('advances.reopen'),
      onPress: () => saveChange({ closed: false }),
    },
    {
      isOffered: advance.recovered === 0,
      icon: 'trash-outline',
      tone: 'danger',
      title: t('advances.delete'),
      onPress: removeAdvance,
    },
  ] as const;

  return (
    <ActionSheet
      visible
      title={name}
      subtitle={canChangePay(memberId) ? undefined : t('review.ownRow')}
      onClose={onClose}
      actions={[
        {
          icon: 'person-outline',
          title: t('advances.openEmployee'),
          onPress: () => navigation.navigate('EmployeeDetail', { memberId }),
        },
        ...changes.flatMap(({ isOffered, ...action }) =>
          isOffered && canChangePay(memberId) ? [action] : [],
        ),
      ]}
    />
  );
}
