import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { ListRow } from '../../ui/index.js';
import { TEMPLATE_APPEARANCE } from '../appearance.js';

export function TemplatesLink() {
  const { t } = useTranslation('calendar');
  const count = useRecords('planTemplate').length;
  return (
    <ListRow
      {...TEMPLATE_APPEARANCE}
      title={t('templates.title')}
      subtitle={count > 0 ? t('templates.count', { count }) : t('templates.emptyTitle')}
      onPress={() => router.push('/templates')}
    />
  );
}
