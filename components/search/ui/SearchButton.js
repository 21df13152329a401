import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/index.js';

/** Opens the search, narrowed to `farmId` where that is given. */
export function SearchButton({ farmId }) {
  const { t } = useTranslation('search');
  const href = farmId ? `/search?farmId=${farmId}` : '/search';
  return <IconButton icon="magnify" label={t('title')} onPress={() => router.push(href)} />;
}
