import { useTranslation } from 'react-i18next';
import { LockedScreen } from './LockedScreen.js';

/** What another role sees at the address of a form that only owners may submit. */
export function OwnerOnlyScreen({ title }) {
  const { t } = useTranslation('map');
  return <LockedScreen title={title} backHref="/" heading={t('ownerOnly.title')} message={t('ownerOnly.message')} />;
}
