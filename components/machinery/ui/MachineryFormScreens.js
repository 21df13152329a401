import { machineFormSchema } from '@zafral/domain/machinery/machineForms.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { FormNumberInput, FormTextField } from '../../forms/index.js';
import { CatalogFormScreen } from '../../resources/ui/CatalogFormScreen.js';

const implementFormSchema = RECORD_TYPES.implement.schema.omit({ isArchived: true });

export function MachineFormScreen({ machineId }) {
  const { t } = useTranslation('resources');
  const hasLogs = Boolean(useRecord('machine', machineId)?.summary.lastLog);
  return (
    <CatalogFormScreen
      opensCreatedRecord
      typeName="machine"
      recordId={machineId}
      schema={machineFormSchema}
      blankValues={{ kind: '', hourMeter: null }}
    >
      <FormTextField optional name="kind" label={t('catalog.kind')} hint={t('machine.kindHint')} />
      <FormNumberInput
        name="hourMeter"
        label={t('figures.hourMeter')}
        unit="h"
        optional={!hasLogs}
        disabled={hasLogs}
        hint={t(hasLogs ? 'errors:hour_meter_locked' : 'machine.hourMeterHint')}
      />
    </CatalogFormScreen>
  );
}

export function ImplementFormScreen({ implementId }) {
  const { t } = useTranslation('resources');
  return (
    <CatalogFormScreen
      typeName="implement"
      recordId={implementId}
      schema={implementFormSchema}
      blankValues={{ kind: '' }}
    >
      <FormTextField optional name="kind" label={t('catalog.kind')} hint={t('implement.kindHint')} />
    </CatalogFormScreen>
  );
}
