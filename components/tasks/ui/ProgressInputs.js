import { roundTo } from '@zafral/domain/numbers.js';
import { getRemainingHa } from '@zafral/domain/tasks/taskStatus.js';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormNumberInput, FormStepper, FormTextField } from '../../forms/index.js';
import { typography } from '../../../styles/tokens.js';
import { Card, Column, ProgressBar, Row, Text } from '../../ui/index.js';

/** `doneHa` is the task's done area as the form would leave it. */
export function ProgressInputs({ field, doneHa, plannedHa, today }) {
  const { t } = useTranslation('tasks');
  const excessHa = roundTo(doneHa - plannedHa);
  const remainingHa = getRemainingHa({ doneHa, plannedHa });
  const remainderText = remainingHa > 0 ? t('progress.remaining', { ha: remainingHa }) : t('progress.complete');
  return (
    <>
      <Card>
        <FormNumberInput
          name="ha"
          label={t('progress.ha')}
          unit="ha"
          max={field.areaHa}
          selectTextOnFocus
          inputStyle={typography.figure}
        />
        <Column gap="sm" aria-live="polite">
          <ProgressBar percent={(doneHa / plannedHa) * 100} label={t('progress.title')} />
          <Row wrap justify="space-between">
            <Text variant="label">{t('areaProgress', { doneHa, plannedHa })}</Text>
            <Text variant="caption" color={excessHa > 0 ? 'warning' : 'muted'}>
              {excessHa > 0 ? t('progress.excess', { ha: excessHa }) : remainderText}
            </Text>
          </Row>
        </Column>
      </Card>
      <Card>
        <FormStepper name="workers" label={t('progress.workers')} optional />
        <FormDateInput name="date" label={t('progress.date')} max={today} />
        <FormTextField name="note" label={t('progress.note')} multiline optional />
      </Card>
    </>
  );
}
