import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { Card, ListRow } from '../../ui/index.js';
import { CATALOG_APPEARANCE, getCatalogHref } from '../catalogs.js';
import { CatalogMenu } from './CatalogMenu.js';

/** A catalogue entry that opens its page, with the owner's menu beside it. `rowProps` override the ListRow's. */
export function CatalogRow({ typeName, record, details, ...rowProps }) {
  const { t } = useTranslation('resources');
  const canEdit = useCanWrite(typeName, 'update', record);
  const menuLabel = t('catalog.actionsFor', { name: record.name });
  return (
    <Card padded={false}>
      <ListRow
        {...CATALOG_APPEARANCE[typeName]}
        title={record.name}
        subtitle={joinDetails(details)}
        action={canEdit && <CatalogMenu key={record.id} typeName={typeName} record={record} label={menuLabel} />}
        onPress={() => router.push(getCatalogHref(typeName, record.id))}
        {...rowProps}
        {...(record.isArchived && { tone: 'neutral' })}
      />
    </Card>
  );
}
