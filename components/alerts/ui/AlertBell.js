import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { IconButton } from '../../ui/index.js';

export function AlertBell() {
  const { t } = useTranslation('alerts');
  const openCount = useRecords('alert', { state: 'open' }).length;
  return (
    <IconButton icon="bell-outline" label={t('title')} badgeCount={openCount} onPress={() => router.push('/alerts')} />
  );
}
