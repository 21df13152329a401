import { ALERT_JOB_TIME } from '@zafral/domain/alerts/schedule.js';
import { INSPECTION_GAP_RANGE } from '@zafral/domain/records/types/organization.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite, useSession } from '../../../services/auth/hooks.js';
import { FormSheet, FormStepper } from '../../forms/index.js';
import { useOrganizationForm } from '../../settings/hooks/useOrganizationForm.js';
import { ListGroup, ListRow, Section } from '../../ui/index.js';
import { NotificationSettingRow } from './NotificationPermission.js';

function ThresholdSheet({ onClose }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'threshold' });
  const form = useOrganizationForm({ onSaved: onClose });
  const hint = t('hint', { ...INSPECTION_GAP_RANGE, time: ALERT_JOB_TIME });
  return (
    <FormSheet form={form} title={t('title')} onClose={onClose}>
      <FormStepper name="inspectionGapDays" label={t('label')} hint={hint} {...INSPECTION_GAP_RANGE} />
    </FormSheet>
  );
}

export function AlertSettingsSection() {
  const { t } = useTranslation('alerts');
  const { inspectionGapDays } = useSession().organization;
  const canEdit = useCanWrite('organization', 'update');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('title')}>
      <ListGroup>
        <ListRow
          icon="calendar-alert"
          title={t('threshold.title')}
          subtitle={t('threshold.summary', { inspectionGapDays })}
          onPress={canEdit ? () => setIsEditing(true) : undefined}
        />
        <NotificationSettingRow />
      </ListGroup>
      {isEditing && <ThresholdSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
