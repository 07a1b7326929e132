import { Divider } from '@/shared/components/Divider';
import { Stack } from '@/shared/components/Stack';
import { ValueRow } from '@/shared/components/ValueRow';
import { formatMoney } from '@/shared/format/money';

interface AmountLinesProps {
  /** Signed paise. A line of zero is left out. */
  lines: readonly (readonly [label: string, amount: number])[];
  totalLabel: string;
  total: number;
}

/** A breakdown of amounts above their total. */
export function AmountLines({ lines, totalLabel, total }: AmountLinesProps) {
  return (
    <Stack gap="sm">
      {lines.map(
        ([label, amount], index) =>
          amount !== 0 && <ValueRow key={index} label={label} value={formatMoney(amount)} />,
      )}
      <Divider />
      <ValueRow isTotal label={totalLabel} value={formatMoney(total)} color={total < 0 ? 'danger' : 'text'} />
    </Stack>
  );
}
