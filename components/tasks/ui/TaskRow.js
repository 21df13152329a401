import { getDoneFraction } from '@zafral/domain/tasks/taskStatus.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { Badge, ListRow, ProgressBar, Row, Text } from '../../ui/index.js';
import { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from '../appearance.js';

/** A ListRow that describes `task` and opens it. Put it in a ListGroup or an unpadded Card; `rowProps` override. */
export function TaskRow({ task, showsField = true, showsCrew = true, children, ...rowProps }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatDayMonth, formatHectares } = useFormat();
  const field = useRecord('field', task.fieldId);
  const plot = useRecord('plot', field?.plotId);
  const crew = useRecord('crew', task.crewId);
  const today = useToday(field?.timeZone);
  const formatDueDate = task.dueDate.slice(0, 4) === today.slice(0, 4) ? formatDayMonth : formatDate;
  const isInProgress = task.status === 'in_progress';
  const { doneHa, plannedHa } = task;

  return (
    <ListRow
      {...TASK_TYPE_APPEARANCE[task.type]}
      title={getTaskTitle(task, t)}
      subtitle={[showsField && field?.name, showsField && plot?.name, showsCrew && crew?.name]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => router.push(`/tasks/${task.id}`)}
      {...rowProps}
    >
      <Row wrap style={styles.line}>
        <Badge {...getTaskBadge(task, { t, today })} />
        <Text variant="caption" color="muted">
          {formatDueDate(task.dueDate)}
          {' · '}
          {isInProgress
            ? t('areaProgress', { doneHa, plannedHa })
            : formatHectares(task.status === 'done' ? doneHa : plannedHa)}
        </Text>
      </Row>
      {isInProgress && (
        <View aria-hidden style={styles.line}>
          <ProgressBar percent={getDoneFraction(task) * 100} label={t('progress.title')} height={4} />
        </View>
      )}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({ line: { marginTop: spacing.xs, rowGap: spacing.xs } });
