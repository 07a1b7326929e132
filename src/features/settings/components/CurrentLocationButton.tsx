import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationResult } from '@/adapters/location';
import type { Coordinates } from '@/adapters/pinMap';
import { useAdapters } from '@/adapters/useAdapters';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { useFormat } from '@/shared/format/useFormat';

import { RADIUS_M } from '../schemas';

/** Reads the device's position for the pin, and says what to do when it cannot or when the reading is rough. */
export function CurrentLocationButton({ onLocated }: { onLocated: (coordinates: Coordinates) => void }) {
  const { t } = useTranslation('settings');
  const { formatDistance } = useFormat();
  const { location } = useAdapters();
  const [isLocating, setIsLocating] = useState(false);
  const [result, setResult] = useState<LocationResult>();

  async function readLocation() {
    setIsLocating(true);
    setResult(undefined);
    const reading = await location.readLocation();
    if (reading.status === 'located') onLocated(reading.position);
    setResult(reading);
    setIsLocating(false);
  }

  const accuracyM = result?.status === 'located' ? (result.position.accuracyM ?? 0) : 0;
  const needsPermission = result?.status === 'denied' || result?.status === 'approximate';

  return (
    <>
      <Button
        variant="tonal"
        icon="locate"
        label={t(isLocating ? 'location.locating' : 'location.useCurrent')}
        loading={isLocating}
        onPress={readLocation}
      />
      {result && result.status !== 'located' && (
        <Notice
          tone="danger"
          message={t(`location.${result.status}`)}
          action={
            needsPermission && location.openSettings
              ? { label: t('location.openSettings'), onPress: location.openSettings }
              : undefined
          }
        />
      )}
      {accuracyM > RADIUS_M.min && (
        <Notice tone="warning" message={t('location.imprecise', { distance: formatDistance(accuracyM) })} />
      )}
    </>
  );
}
