import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { usePermission } from '../../../services/device/usePermission.js';
import { Banner, ListRow } from '../../ui/index.js';

/** Explains notifications before the system asks, and disappears once the user has answered. */
export function NotificationPrompt() {
  const { t } = useTranslation('alerts', { keyPrefix: 'notifications' });
  const { permission, requestPermission } = usePermission(useDevice().notifications);
  if (permission !== 'undetermined') return null;
  return (
    <Banner
      icon="bell-ring-outline"
      message={t('prompt')}
      action={{ label: t('enable'), onPress: requestPermission }}
    />
  );
}

export function NotificationSettingRow() {
  const { t } = useTranslation('alerts', { keyPrefix: 'notifications' });
  const { notifications, openSettings } = useDevice();
  const { permission, requestPermission } = usePermission(notifications);
  return (
    <ListRow
      icon={permission === 'granted' ? 'bell-ring-outline' : 'bell-off-outline'}
      tone={permission === 'granted' ? 'success' : 'neutral'}
      title={t('title')}
      subtitle={permission && t(permission)}
      onPress={permission === 'undetermined' ? requestPermission : openSettings}
    />
  );
}
