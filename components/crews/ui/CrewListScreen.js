import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { CatalogListScreen } from '../../resources/ui/CatalogListScreen.js';
import { CatalogRow } from '../../resources/ui/CatalogRow.js';

function CrewRow({ record }) {
  const { t } = useTranslation('resources');
  const count = useRecords('worker', { crewId: record.id, active: true }).length;
  return <CatalogRow typeName="crew" record={record} details={[record.leaderName, t('worker.count', { count })]} />;
}

const renderCrew = ({ item }) => <CrewRow record={item} />;

export function CrewListScreen() {
  return <CatalogListScreen typeName="crew" renderItem={renderCrew} getSearchText={(crew) => crew.leaderName} />;
}
