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

function ImplementRow({ record }) {
  return <CatalogRow typeName="implement" record={record} details={[record.kind]} />;
}

export function MachineListScreen() {
  return <CatalogListScreen typeName="machine" RowComponent={MachineRow} getSearchText={getKind} />;
}

export function ImplementListScreen() {
  return <CatalogListScreen typeName="implement" RowComponent={ImplementRow} getSearchText={getKind} />;
}
