import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecords } from '../../../services/records/hooks.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { TemplatesLink } from '../../templates/ui/TemplatesLink.js';
import { IconButton, ListGroup, ListRow, Screen, Section } from '../../ui/index.js';
import { CATALOG_APPEARANCE, getCatalogHref } from '../catalogs.js';

function CatalogLink({ typeName }) {
  const { t } = useTranslation('resources');
  const count = useRecords(typeName, { isArchived: false }).length;
  const canCreate = useCanWrite(typeName, 'create');
  const openForm = () => router.push(getCatalogHref(typeName, 'new'));
  return (
    <ListRow
      {...CATALOG_APPEARANCE[typeName]}
      title={t(`${typeName}.title`)}
      subtitle={t(count > 0 ? `${typeName}.count` : `${typeName}.emptyTitle`, { count })}
      action={canCreate && <IconButton variant="tonal" icon="plus" label={t(`${typeName}.add`)} onPress={openForm} />}
      onPress={() => router.push(getCatalogHref(typeName))}
    />
  );
}

export function ResourcesScreen() {
  const { t } = useTranslation('resources');
  const canPlan = useCanWrite('planTemplate', 'create');
  const hasMachines = useRecords('machine', { isArchived: false }).length > 0;
  return (
    <Screen hero title={t('title')} subtitle={t('subtitle')}>
      <SyncBar />
      <Section title={t('sections.people')}>
        <ListGroup>
          <CatalogLink typeName="crew" />
        </ListGroup>
      </Section>
      <Section title={t('sections.machinery')}>
        <ListGroup>
          <CatalogLink typeName="machine" />
          <CatalogLink typeName="implement" />
          {hasMachines && (
            <ListRow
              icon="timer-outline"
              tone="neutral"
              title={t('log.add')}
              subtitle={t('log.description')}
              onPress={() => router.push('/machine-logs/new')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('sections.agronomy')}>
        <ListGroup>
          <CatalogLink typeName="product" />
          {canPlan && <TemplatesLink />}
        </ListGroup>
      </Section>
    </Screen>
  );
}
