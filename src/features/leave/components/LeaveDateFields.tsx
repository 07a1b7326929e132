import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/shared/components/Stack';
import { isValidDate } from '@/shared/format/date';
import { DateField } from '@/shared/forms/DateField';
import { SwitchField } from '@/shared/forms/SwitchField';
import type { AppForm } from '@/shared/forms/useAppForm';

import type { RequestValues } from '../schemas';

/** The first and last date of a request, or the one date of a half day. */
export function LeaveDateFields({ form }: { form: AppForm<RequestValues> }) {
  const { t } = useTranslation('leave');
  const [from, halfDay] = useWatch({ control: form.control, name: ['from', 'halfDay'] });
  const [hasChosenLastDate, setHasChosenLastDate] = useState(false);

  /** Most leave is one day, so the last date follows the first until the user chooses it. */
  function moveLastDate(firstDate: string) {
    if (!hasChosenLastDate || form.getValues('to') < firstDate)
      form.setValue('to', firstDate, { shouldValidate: true });
  }

  return (
    <>
      <Row wrap align="flex-start">
        <View style={styles.field}>
          <DateField
            control={form.control}
            name="from"
            label={t(halfDay ? 'request.date' : 'request.from')}
            onValueChange={moveLastDate}
          />
        </View>
        {!halfDay && (
          <View style={styles.field}>
            <DateField
              control={form.control}
              name="to"
              label={t('request.to')}
              min={isValidDate(from) ? from : undefined}
              onValueChange={() => setHasChosenLastDate(true)}
            />
          </View>
        )}
      </Row>
      <SwitchField control={form.control} name="halfDay" label={t('halfDay')} />
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
