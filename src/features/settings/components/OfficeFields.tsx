import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { Coordinates } from '@/adapters/pinMap';
import { useAdapters } from '@/adapters/useAdapters';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { FormSection } from '@/shared/forms/FormSection';
import { NumberField } from '@/shared/forms/NumberField';
import { TextField } from '@/shared/forms/TextField';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { formatCoordinates, getMapUrl, isNearIndia, parseCoordinates } from '../coordinates';
import { RADIUS_M, type OfficeValues } from '../schemas';
import { CurrentLocationButton } from './CurrentLocationButton';
import { RadiusDiagram } from './RadiusDiagram';

/** Edits the `office` value of the form in the enclosing `FormProvider`, on a map where the device has one. */
export function OfficeFields() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { PinMap } = useAdapters();
  const { control, setValue } = useFormContext<{ office: OfficeValues }>();
  const [locationText, typedRadiusM] = useWatch({ control, name: ['office.location', 'office.radiusM'] });
  const pin = parseCoordinates(locationText);
  const radiusM = Math.min(Math.max(typedRadiusM || RADIUS_M.default, RADIUS_M.min), RADIUS_M.max);

  function movePin(coordinates: Coordinates) {
    setValue('office.location', formatCoordinates(coordinates), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormSection>
        <TextField
          control={control}
          name="office.name"
          kind="name"
          label={t('office.name')}
          maxLength={100}
        />
      </FormSection>
      <FormSection title={t('office.where')} description={t('office.whereHint')}>
        {PinMap ? (
          <>
            <View style={styles.map}>
              <PinMap
                pin={pin}
                radiusM={radiusM}
                color={colors.primary}
                isDark={isDark}
                onMovePin={movePin}
              />
            </View>
            <Text variant="small" color="textSecondary">
              {t('office.mapHint')}
            </Text>
          </>
        ) : (
          <RadiusDiagram radiusM={radiusM} hasPin={pin !== null} />
        )}
        <CurrentLocationButton onLocated={movePin} />
        <TextField
          control={control}
          name="office.location"
          label={t('office.coordinates')}
          hint={t('office.coordinatesHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={2000}
        />
        {pin && !isNearIndia(pin) && <Notice tone="warning" message={t('office.outsideIndia')} />}
        {pin && !PinMap && (
          <Button
            variant="text"
            size="small"
            icon="open-outline"
            label={t('office.checkOnMap')}
            onPress={() => Linking.openURL(getMapUrl(pin))}
          />
        )}
        <NumberField
          control={control}
          name="office.radiusM"
          inputMode="numeric"
          label={t('office.radius')}
          suffix={t('office.metres')}
          hint={t('office.radiusHint')}
        />
      </FormSection>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { height: 240, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.track },
}));
