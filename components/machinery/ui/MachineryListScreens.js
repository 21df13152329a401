import { useFormat } from '../../../services/i18n/index.js';
import { CatalogListScreen } from '../../resources/ui/CatalogListScreen.js';
import { CatalogRow } from '../../resources/ui/CatalogRow.js';

const getKind = (record) => record.kind;

function MachineRow({ record }) {
  const { formatQuantity } = useFormat();
  return (
    <CatalogRow typeName="machine" record={record} details={[record.kind, formatQuantity(record.hourMeter, 'h')]} />
  );
}

const renderMachine = ({ item }) => <MachineRow record={item} />;
const renderImplement = ({ item }) => <CatalogRow typeName="implement" record={item} details={[item.kind]} />;

export function MachineListScreen() {
  return <CatalogListScreen typeName="machine" renderItem={renderMachine} getSearchText={getKind} />;
}

export function ImplementListScreen() {
  return <CatalogListScreen typeName="implement" renderItem={renderImplement} getSearchText={getKind} />;
}
