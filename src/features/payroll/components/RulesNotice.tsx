import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { useIsOwner } from '@/store/useSession';

/** Says that "Your payroll rules" is unanswered, which only the owner can change. */
export function RulesNotice() {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const action = { label: t('review.answerRules'), onPress: () => navigation.navigate('PayrollRules') };

  return (
    <Notice
      tone="warning"
      title={t('review.kinds.rulesUnanswered.title')}
      message={t(isOwner ? 'review.kinds.rulesUnanswered.hint' : 'review.askOwner')}
      action={isOwner ? action : undefined}
    />
  );
}
