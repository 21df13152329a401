import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../ui/index.js';

/** What another role sees at the address of a form that only owners may submit. */
export function OwnerOnlyScreen({ title }) {
  const { t } = useTranslation('map');
  return (
    <Screen title={title} backHref="/">
      <EmptyState icon="lock-outline" tone="neutral" title={t('ownerOnly.title')} message={t('ownerOnly.message')} />
    </Screen>
  );
}
