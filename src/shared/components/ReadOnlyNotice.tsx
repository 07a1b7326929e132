import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Says before any input that an expired plan lets nothing be saved. */
export function ReadOnlyNotice() {
  const { t } = useTranslation('common');
  return <Notice tone="warning" icon="lock-closed-outline" message={t('states.readOnly')} />;
}
