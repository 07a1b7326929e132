import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import type { AuditChange } from '@/store/api';

import { isRedacted, isReplacement } from './fields';
import { useValueText } from './useValueText';

/** A field with its value, preceded by the earlier value where one was replaced. */
export function ChangeRow({ change }: { change: AuditChange }) {
  const { t } = useTranslation('privacy');
  const getValueText = useValueText();
  const label = t(`audit.fields.${change.field}`);
  const before = isReplacement(change) ? getValueText(change.field, change.before ?? '') : undefined;
  const after = isRedacted(change)
    ? t('audit.redacted')
    : getValueText(change.field, change.after ?? change.before ?? '');
  const spokenValue = before === undefined ? after : t('audit.replacement', { before, after });

  return (
    <Row accessible role="group" aria-label={`${label}: ${spokenValue}`} align="flex-start">
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Row fill wrap gap="xs">
        {before !== undefined && (
          <>
            <Text variant="small" color="textSecondary" style={styles.value}>
              {before}
            </Text>
            <Icon name="arrow-forward" size={14} color="textSecondary" />
          </>
        )}
        <Text variant="smallStrong" style={styles.value}>
          {after}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { width: '38%' }, value: { flexShrink: 1 } });
