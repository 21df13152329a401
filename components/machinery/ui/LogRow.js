import { getLogHours } from '@zafral/domain/machinery/machineUse.js';
import { joinDetails } from '@zafral/domain/text.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { RecordRow } from '../../records/ui/RecordRow.js';
import { Card, Text } from '../../ui/index.js';
import { useLogTask } from '../hooks/useLogTask.js';

export function LogRow({ log }) {
  const { t } = useTranslation('resources');
  const { formatHectares, formatQuantity } = useFormat();
  const { label } = useLogTask(log.taskId);
  const { startHours, endHours, haWorked, fuelL } = log;
  return (
    <Card padded={false}>
      <RecordRow
        typeName="machineLog"
        record={log}
        title={joinDetails([
          formatQuantity(getLogHours(log), 'h'),
          haWorked !== null && formatHectares(haWorked),
          fuelL !== null && formatQuantity(fuelL, 'L'),
        ])}
        details={[t('log.readings', { startHours, endHours })]}
      >
        {label ? <Text variant="caption">{label}</Text> : null}
      </RecordRow>
    </Card>
  );
}
