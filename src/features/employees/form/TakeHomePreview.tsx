import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/shared/components/Skeleton';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatMoney } from '@/shared/format/money';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';
import type { SalaryPreview } from '@/store/api';

const DEDUCTIONS = ['pfEmployee', 'esiEmployee', 'professionalTax', 'tds'] as const;

interface TakeHomePreviewProps {
  /** Undefined until the first response. */
  preview: SalaryPreview | undefined;
  /** True while `preview` belongs to an earlier input. */
  isStale: boolean;
}

export function TakeHomePreview({ preview, isStale }: TakeHomePreviewProps) {
  const { t } = useTranslation('employees');
  const styles = useStyles();

  return (
    <Stack gap="xs" aria-live="polite" aria-busy={isStale} style={styles.panel}>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('salary.takeHome')}</Text>
        {preview ? (
          <Text variant="headline" color={isStale ? 'textSecondary' : 'success'}>
            {formatMoney(preview.net)}
          </Text>
        ) : (
          <Skeleton width={96} height={24} />
        )}
      </Row>
      {preview &&
        DEDUCTIONS.filter((deduction) => preview[deduction] > 0).map((deduction) => (
          <ValueRow
            key={deduction}
            label={t(`salary.${deduction}`)}
            value={formatMoney(-preview[deduction])}
          />
        ))}
      {preview && preview.companyCost > preview.gross && (
        <Text variant="small" color="textSecondary">
          {t('salary.companyCost', { amount: formatMoney(preview.companyCost) })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  panel: { padding: spacing.md, borderRadius: radii.field, backgroundColor: tints.success },
}));
