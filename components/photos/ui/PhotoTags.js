import { formatCoordinates } from '@zafral/domain/input/parseCoordinatesInput.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { Text } from '../../ui/index.js';

/** When and where `photo` was taken. */
export function PhotoTags({ photo, timeZone, ...textProps }) {
  const { t } = useTranslation('inspections');
  const { formatDateTime } = useFormat();
  return (
    <Text variant="small" color="muted" {...textProps}>
      {formatDateTime(photo.takenAt, timeZone)}
      {'\n'}
      {photo.lat === null ? t('gps.none') : formatCoordinates([photo.lng, photo.lat])}
    </Text>
  );
}
