import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Notice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatMobile } from '@/shared/format/contact';
import { formatDate } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import { useFieldErrorText } from '@/shared/i18n/useErrorText';
import type { ImportError, ImportField, ImportRow } from '@/store/api';

import { describeJob } from '../describeJob';
import { sumComponents } from '../salary';
import { getFieldLabel } from './mapping';

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One row of the file as the server read it, with an error for each invalid cell. */
export function ImportRowCard({ row, fields }: { row: ImportRow; fields: ImportField[] }) {
  const { t } = useTranslation('employees');
  const getFieldErrorText = useFieldErrorText();
  const { member, errors, rowNumber } = row;
  const isValid = errors.length === 0;
  const lines = [
    joinParts([
      member.mobile && formatMobile(member.mobile),
      member.doj && formatDate(member.doj),
      describeJob(member),
    ]),
    joinParts([member.salary && formatMoney(sumComponents(member.salary)), member.bankAccount, member.ifsc]),
  ];

  function describeCell({ cell, field, value }: ImportError): string {
    const location = joinParts([cell, getFieldLabel(fields, field)]);
    return value ? `${location}: “${value}”` : location;
  }

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <Icon name={isValid ? 'checkmark-circle' : 'alert-circle'} color={isValid ? 'success' : 'danger'} />
        <Stack gap="none" fill>
          <Row align="flex-start">
            <Stack fill>
              <Text variant="bodyStrong">{member.name || '—'}</Text>
            </Stack>
            <Text variant="small" color="textSecondary">
              {t('import.row', { rowNumber })}
            </Text>
          </Row>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="small" color="textSecondary">
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
      {errors.map((error) => (
        <Notice
          key={`${error.field} ${error.code}`}
          tone="warning"
          title={describeCell(error)}
          message={error.code === 'DUPLICATE' ? t('import.duplicate') : getFieldErrorText(error.code)}
        />
      ))}
    </Card>
  );
}
