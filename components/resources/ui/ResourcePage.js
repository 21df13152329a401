import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { Banner, goBack, HeroStats, Screen, useIsDesktop } from '../../ui/index.js';
import { getCatalogHref } from '../catalogs.js';
import { useCatalogActions } from '../hooks/useCatalogActions.js';
import { CatalogMenu } from './CatalogMenu.js';

/**
 * The Screen of a crew, machine or implement: a hero with `stats` and the owner's menu, then `controls`, `overview`,
 * `children` and `list`. On a desktop `overview` is a second column, which `hidesPhoneOverview` does not affect.
 */
export function ResourcePage({
  typeName,
  record,
  subtitle,
  stats,
  controls,
  overview,
  hidesPhoneOverview = false,
  list,
  children,
  ...screenProps
}) {
  const { t } = useTranslation('resources');
  const canEdit = useCanWrite(typeName, 'update', record);
  const { setArchived } = useCatalogActions(typeName, record);
  const isDesktop = useIsDesktop();
  const listHref = getCatalogHref(typeName);
  return (
    <Screen
      title={record.name}
      subtitle={subtitle || t(`vocabulary:recordType.${typeName}`)}
      backHref={listHref}
      hero={<HeroStats stats={stats} />}
      actions={canEdit && <CatalogMenu typeName={typeName} record={record} onDeleted={() => goBack(listHref)} />}
      list={{ gap: spacing.sm, initialNumToRender: 4, ...list }}
      aside={overview}
      {...screenProps}
    >
      <SyncBar />
      {record.isArchived && (
        <Banner
          tone="warning"
          icon="archive-outline"
          title={t('catalog.archivedTitle')}
          message={t('catalog.archivedMessage')}
          action={canEdit && { label: t('catalog.restore'), onPress: () => setArchived(false) }}
        />
      )}
      {controls}
      {!isDesktop && !hidesPhoneOverview && overview}
      {children}
    </Screen>
  );
}
