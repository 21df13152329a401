import { estimateFieldDistanceM, HEADLAND_WIDTH_M } from '@zafral/domain/positions/fieldProximity.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { getCurrentFieldTitle, useCurrentField, useFormatDistance } from '../../fieldPicker/index.js';
import { Banner } from '../../ui/index.js';

/** Says what position a new inspection of `field` would get, and reports each `(fix, currentField)` to `onLocation`. */
export function GpsStatus({ field, isEditing, onLocation }) {
  const { t } = useTranslation('inspections');
  const formatDistance = useFormatDistance();
  const { openSettings } = useDevice();
  const { field: currentField, position, permission, error } = useCurrentField({ shouldPrompt: !isEditing });

  useEffect(() => onLocation(position, currentField), [onLocation, position, currentField]);

  // An edit keeps the inspection's position; only its new photos take the fix.
  if (isEditing) return null;
  if (permission === 'denied') {
    const action = openSettings && { label: t('openSettings'), onPress: openSettings };
    return (
      <Banner tone="warning" icon="crosshairs-off" title={t('gps.none')} message={t('gps.denied')} action={action} />
    );
  }
  if (!position) {
    return (
      <Banner
        tone="neutral"
        icon="crosshairs-question"
        title={t(error ? 'gps.noSignal' : 'gps.searching')}
        message={t('gps.canSave')}
      />
    );
  }

  const accuracy = t('gps.accuracy', { distance: formatDistance(position.accuracyM) });
  const distanceM = field ? estimateFieldDistanceM(position, field) : 0;
  const isElsewhere = distanceM > position.accuracyM + HEADLAND_WIDTH_M;
  return (
    <Banner
      tone={isElsewhere ? 'warning' : 'success'}
      icon="crosshairs-gps"
      title={currentField ? getCurrentFieldTitle(currentField, t) : t('gps.found')}
      message={isElsewhere ? t('gps.elsewhere', { distance: formatDistance(distanceM) }) : accuracy}
    />
  );
}
