import { pickWritableValues } from '@zafral/domain/mutations/changes.js';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useStoredRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { LockedScreen } from '../../records/ui/LockedScreen.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useOrganizationTimeZone } from '../../resources/hooks/useOrganizationTimeZone.js';
import { LogForm } from './LogForm.js';

export function EditLogScreen({ machineLogId }) {
  const { t } = useTranslation('resources');
  const { record: log, ...logState } = useStoredRecord('machineLog', machineLogId);
  const canEdit = useCanWrite('machineLog', 'update', log);
  const today = useToday(useOrganizationTimeZone());
  if (!log) return <MissingRecordScreen typeName="machineLog" {...logState} />;

  const backHref = `/machines/${log.machineId}`;
  if (!canEdit) {
    return (
      <LockedScreen
        title={t('log.edit')}
        backHref={backHref}
        heading={t('log.lockedTitle')}
        message={t('log.lockedMessage')}
      />
    );
  }
  return (
    <LogForm
      key={log.id}
      log={log}
      draftKey={`machineLog:${log.id}`}
      today={today}
      backHref={backHref}
      defaultValues={pickWritableValues('machineLog', log)}
    />
  );
}
