import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useNow } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { getFieldNameParams, useFormatDistance } from '../../fieldPicker/index.js';
import { useFieldLocation } from '../../fields/hooks/useFieldLocation.js';
import { FieldSketch } from '../../fields/ui/FieldSketch.js';
import { PRIORITY_TONES } from '../../inspections/appearance.js';
import { Badge, IconButton, ListRow, Row, Text } from '../../ui/index.js';

/** Pressing the row opens `actionHref`; the button beside it opens the field. */
function FieldActionRow({ field, badge, note, actionLabel, actionHref }) {
  const { t } = useTranslation('today');
  return (
    <ListRow
      leading={<FieldSketch field={field} size={40} />}
      title={actionLabel}
      subtitle={useFieldLocation(field)}
      onPress={() => router.push(actionHref)}
      action={
        <IconButton
          icon="map-marker-outline"
          color="muted"
          label={t('openField', { name: field.name })}
          onPress={() => router.push(`/fields/${field.id}`)}
        />
      }
    >
      <Row wrap style={styles.status}>
        <Badge {...badge} />
        {note ? (
          <Text variant="label" color="muted">
            {note}
          </Text>
        ) : null}
      </Row>
    </ListRow>
  );
}

export function InspectionRow({ item: { field, overdueDays, distanceM } }) {
  const { t } = useTranslation('today');
  const { formatDayOffset } = useFormat();
  const formatDistance = useFormatDistance();
  const overdueLabel = field.lastInspectionAt ? t('daysOverdue', { count: overdueDays }) : t('fields:neverInspected');
  return (
    <FieldActionRow
      field={field}
      actionLabel={t('actions.inspection', getFieldNameParams(field))}
      actionHref={`/inspections/new?fieldId=${field.id}`}
      badge={
        overdueDays > 0
          ? { tone: 'warning', icon: 'clock-alert-outline', label: overdueLabel }
          : { icon: 'clock-outline', label: t('dueWhen', { when: formatDayOffset(-overdueDays) }) }
      }
      note={distanceM !== null && (distanceM === 0 ? t('inspections:picker.here') : formatDistance(distanceM))}
    />
  );
}

/** Leads to the open task that responds to the finding of `foundAt`, or to the form that creates one. */
function FindingRow({ item: { field, task, taskType }, badge, foundAt }) {
  const { t } = useTranslation('today');
  const { formatAge, formatDayMonth } = useFormat();
  const now = useNow();
  return (
    <FieldActionRow
      field={field}
      actionLabel={t(`actions.${taskType}`, getFieldNameParams(field))}
      actionHref={task ? `/tasks/${task.id}` : `/tasks/new?fieldId=${field.id}&type=${taskType}`}
      badge={badge}
      note={task ? t('taskDue', { date: formatDayMonth(task.dueDate) }) : formatAge(foundAt, now)}
    />
  );
}

export function PestRow({ item }) {
  const { t } = useTranslation('today');
  const { formatPercent } = useFormat();
  const { at, incidencePct } = item.field.summary.lastCandelilla;
  const label = t('incidence', { percent: formatPercent(incidencePct, { maxDecimals: 0 }) });
  return <FindingRow item={item} foundAt={at} badge={{ tone: 'danger', icon: 'bug', label }} />;
}

export function IrrigationRow({ item }) {
  const { t } = useTranslation('vocabulary');
  const { at, priority } = item.field.summary.lastWaterStress;
  const badge = { tone: PRIORITY_TONES[priority], icon: 'water', label: t(`priority.${priority}`) };
  return <FindingRow item={item} foundAt={at} badge={badge} />;
}

const styles = StyleSheet.create({ status: { marginTop: spacing.xs, rowGap: spacing.xs } });
