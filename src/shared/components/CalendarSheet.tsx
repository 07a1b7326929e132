import Ionicons from '@expo/vector-icons/Ionicons';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { Calendar, enGB, hi, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '@/shared/theme/tokens';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';

registerTranslation('en', enGB);
registerTranslation('hi', hi);

export interface CalendarSheetProps {
  title: string;
  /** "YYYY-MM-DD", as are `min` and `max`; empty when nothing is selected. */
  date: string;
  min?: string;
  max?: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** The calendar asks Paper for Material icons by name; these are their Ionicons equivalents. */
const iconNames: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
};

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons name={iconNames[name] ?? 'chevron-down'} size={size} color={color} aria-hidden />
  ),
};

/** The calendar works with midnight in the device's time zone. */
function toLocalDate(date: string | undefined): Date | undefined {
  return date ? dayjs(date).toDate() : undefined;
}

export default function CalendarSheet({ title, date, min, max, onSelect, onClose }: CalendarSheetProps) {
  const { i18n } = useTranslation('common');
  const paperTheme = usePaperTheme();

  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <Calendar
            mode="single"
            locale={i18n.language}
            date={toLocalDate(date)}
            validRange={{ startDate: toLocalDate(min), endDate: toLocalDate(max) }}
            startYear={1930}
            endYear={2100}
            onChange={({ date: selected }) => {
              if (!selected) return;
              onSelect(dayjs(selected).format('YYYY-MM-DD'));
              onClose();
            }}
          />
        </PaperProvider>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { height: 440, marginHorizontal: -spacing.md } });
