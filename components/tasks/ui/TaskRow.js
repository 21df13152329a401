import { getDoneFraction } from '@zafral/domain/tasks/taskStatus.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { Badge, Column, ListRow, ProgressBar, Row, Text } from '../../ui/index.js';
import { ForecastNote } from '../../weather/ui/ForecastNote.js';
import { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from '../appearance.js';

/** A ListRow that describes `task` and opens it. Put it in a ListGroup or an unpadded Card; `rowProps` override. */
export function TaskRow({ task, showsField = true, showsCrew = true, children, ...rowProps }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatDayMonth, formatHectares, formatPercent } = useFormat();
  const field = useRecord('field', task.fieldId);
  const plot = useRecord('plot', field?.plotId);
  const crew = useRecord('crew', task.crewId);
  const today = useToday(field?.timeZone);
  const formatDueDate = task.dueDate.slice(0, 4) === today.slice(0, 4) ? formatDayMonth : formatDate;
  const areaText = formatHectares(task.status === 'done' ? task.doneHa : task.plannedHa);
  const donePct = getDoneFraction(task) * 100;

  return (
    <ListRow
      {...TASK_TYPE_APPEARANCE[task.type]}
      title={getTaskTitle(task, t)}
      subtitle={joinDetails([showsField && field?.name, showsField && plot?.name, areaText])}
      onPress={() => router.push(`/tasks/${task.id}`)}
      {...rowProps}
    >
      {showsCrew && crew && (
        <Text variant="caption" color="muted">
          {crew.name}
        </Text>
      )}
      <Row wrap style={styles.status}>
        <Badge {...getTaskBadge(task, { t, today })} />
        <Text variant="label" color="muted">
          {formatDueDate(task.dueDate)}
        </Text>
        {task.status === 'in_progress' && donePct > 0 && (
          <Row gap="xs" style={styles.progress}>
            <Column flex aria-hidden>
              <ProgressBar percent={donePct} label={t('progress.title')} height={6} />
            </Column>
            <Text variant="small" color="muted">
              {formatPercent(donePct, { maxDecimals: 0 })}
            </Text>
          </Row>
        )}
      </Row>
      <ForecastNote task={task} today={today} />
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs, rowGap: spacing.xs },
  progress: { flexGrow: 1, flexBasis: 60, maxWidth: 160 },
});
