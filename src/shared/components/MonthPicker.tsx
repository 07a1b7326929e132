import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { addMonths, getCurrentMonth, getYear } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Row } from './Stack';
import { YearSwitcher } from './YearSwitcher';

interface MonthPickerProps {
  title: string;
  /** "YYYY-MM", as are `min` and `max`; empty when nothing is selected. */
  month: string;
  min?: string;
  max?: string;
  onSelect: (month: string) => void;
  onClose: () => void;
}

/** A sheet with the twelve months of a year. It is open while mounted. */
export function MonthPicker({
  title,
  month,
  min = '1900-01',
  max = '2100-12',
  onSelect,
  onClose,
}: MonthPickerProps) {
  const { formatMonth, formatMonthName } = useFormat();
  const [year, setYear] = useState(() => getYear(month || getCurrentMonth()));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <YearSwitcher year={year} onChange={setYear} min={getYear(min)} max={getYear(max)} />
      <Row wrap gap="sm">
        {months.map((candidate) => (
          <Button
            key={candidate}
            label={formatMonthName(candidate, 'short')}
            aria-label={formatMonth(candidate)}
            variant={candidate === month ? 'filled' : 'tonal'}
            disabled={candidate < min || candidate > max}
            onPress={() => {
              onSelect(candidate);
              onClose();
            }}
            style={styles.month}
          />
        ))}
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 } });
