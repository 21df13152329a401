import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useIsDownloadRunning, useSyncStatus } from '../../../services/records/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { EmptyState, Screen, SearchField, SegmentedControl, Skeleton } from '../../ui/index.js';
import { CATALOG_APPEARANCE, getCatalogHref } from '../catalogs.js';
import { useCatalogList } from '../hooks/useCatalogList.js';

function EmptyCatalog({ typeName, query, addAction }) {
  const { t } = useTranslation('resources');
  const { isDownloading } = useSyncStatus();
  const isDownloadRunning = useIsDownloadRunning();
  if (query) {
    const title = t('catalog.noMatchesTitle', { query });
    return <EmptyState icon="magnify" tone="neutral" title={title} message={t('catalog.noMatchesMessage')} />;
  }
  if (isDownloadRunning) return <Skeleton />;
  if (isDownloading) {
    const title = t('catalog.notDownloadedTitle');
    return <EmptyState icon="cloud-off-outline" tone="neutral" title={title} message={t('catalog.notDownloaded')} />;
  }
  return (
    <EmptyState
      {...CATALOG_APPEARANCE[typeName]}
      title={t(`${typeName}.emptyTitle`)}
      message={t(addAction ? `${typeName}.emptyMessage` : 'catalog.emptyForMember')}
      action={addAction}
    />
  );
}

/** The list of one catalogue. `renderItem` must be stable; `getSearchText(record)` is searched besides the name. */
export function CatalogListScreen({ typeName, renderItem, getSearchText }) {
  const { t } = useTranslation('resources');
  const catalog = useCatalogList(typeName, getSearchText);
  const { records, activeCount, archivedCount } = catalog;
  const query = catalog.query.trim();
  const addAction = useCanWrite(typeName, 'create') && {
    label: t(`${typeName}.add`),
    icon: 'plus',
    onPress: () => router.push(getCatalogHref(typeName, 'new')),
  };

  return (
    <Screen
      title={t(`${typeName}.title`)}
      backHref="/resources"
      floatingAction={(records.length > 0 || query !== '') && addAction}
      list={{
        data: records,
        gap: spacing.sm,
        renderItem,
        recyclesRows: true,
        empty: <EmptyCatalog typeName={typeName} query={query} addAction={addAction} />,
      }}
    >
      <SyncBar />
      {(activeCount + archivedCount > 0 || query !== '') && (
        <SearchField value={catalog.query} onChange={catalog.setQuery} />
      )}
      {archivedCount > 0 && (
        <SegmentedControl
          aria-label={t('catalog.show')}
          options={[
            { value: false, label: t('catalog.activeFilter', { total: activeCount }) },
            { value: true, label: t('catalog.archivedFilter', { total: archivedCount }) },
          ]}
          value={catalog.isArchiveSelected}
          onChange={catalog.setIsArchiveSelected}
        />
      )}
    </Screen>
  );
}
