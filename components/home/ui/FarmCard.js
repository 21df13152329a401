import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { useOpenAlertCount } from '../../farms/hooks/useOpenAlertCount.js';
import { LandCard } from '../../farms/ui/LandCard.js';
import { Badge } from '../../ui/index.js';

export function FarmCard({ farm, ...cardProps }) {
  const { t } = useTranslation('home');
  const fields = useRecords('field', { farmId: farm.id });
  const alertCount = useOpenAlertCount(farm.id);
  return (
    <LandCard
      feature
      title={farm.name}
      fields={fields}
      timeZone={farm.timeZone}
      onPress={() => router.push(`/farms/${farm.id}/plots`)}
      {...cardProps}
    >
      {alertCount > 0 ? (
        <Badge tone="warning" icon="bell" label={t('openAlerts', { count: alertCount })} />
      ) : (
        <Badge icon="bell-check-outline" label={t('noOpenAlerts')} />
      )}
    </LandCard>
  );
}
