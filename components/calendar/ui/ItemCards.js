import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useStoredRecord } from '../../../services/records/hooks.js';
import { useStyles } from '../../../services/theme/index.js';
import { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from '../../tasks/index.js';
import { Badge, Button, Card, ListRow, Row, Text } from '../../ui/index.js';

const getItemTitle = ({ title, taskType }, t) => getTaskTitle({ title, type: taskType }, t);

/** Each of `buttons` holds the props of a Button. They move under the text where the row is narrow. */
function ActionCard({ item, subtitle, badge, buttons, style, ...rowProps }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles(createStyles);
  const title = getItemTitle(item, t);
  return (
    <Card padded={false} style={[styles.card, style]}>
      <ListRow
        {...TASK_TYPE_APPEARANCE[item.taskType]}
        title={title}
        subtitle={subtitle}
        style={styles.row}
        {...rowProps}
      />
      <Row wrap gap="xs" justify="space-between" style={styles.actions}>
        <Badge {...badge} label={t(`vocabulary:calendarState.${item.state}`)} style={styles.badge} />
        <Row wrap gap="xs" justify="flex-end" style={styles.buttons}>
          {buttons.map((button) => (
            <Button compact key={button.label} aria-label={`${button.label}: ${title}, ${subtitle}`} {...button} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

export function SuggestedCard({ item, subtitle, decisions }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles(createStyles);
  const buttons = [
    { label: t('dismiss.action'), variant: 'ghost', onPress: () => decisions.dismissItem(item) },
    { label: t('accept.action'), variant: 'secondary', onPress: () => decisions.acceptItem(item) },
  ];
  return (
    <ActionCard item={item} subtitle={subtitle} badge={{ tone: 'info' }} buttons={buttons} style={styles.suggested} />
  );
}

export function DismissedCard({ item, subtitle, decisions }) {
  const { t } = useTranslation();
  const buttons = [
    { label: t('actions.undo'), icon: 'undo', variant: 'ghost', onPress: () => decisions.undoDismissal(item) },
  ];
  return (
    <ActionCard
      item={item}
      subtitle={subtitle}
      icon="calendar-remove-outline"
      tone="neutral"
      badge={{ tone: 'neutral' }}
      buttons={buttons}
    />
  );
}

export function AcceptedCard({ item, subtitle, today }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormat();
  const styles = useStyles(createStyles);
  const { record: task, isLoading, error } = useStoredRecord('task', item.taskId);
  const isTaskDeleted = !task && !isLoading && !error;
  const note = isTaskDeleted
    ? t('field.taskDeleted')
    : task && task.dueDate !== item.dueDate && t('field.taskMoved', { date: formatDate(task.dueDate) });
  return (
    <Card padded={false}>
      <ListRow
        {...TASK_TYPE_APPEARANCE[item.taskType]}
        title={getItemTitle(item, t)}
        subtitle={subtitle}
        onPress={isTaskDeleted ? undefined : () => router.push(`/tasks/${item.taskId}`)}
      >
        <Row wrap gap="xs" style={styles.status}>
          <Badge icon="check" tone="success" label={t('vocabulary:calendarState.accepted')} />
          {task && <Badge {...getTaskBadge(task, { t, today })} />}
        </Row>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}

const createStyles = ({ colors, spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  suggested: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  row: { flexGrow: 100, flexShrink: 1, flexBasis: 300 },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    marginTop: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  badge: { alignSelf: 'center' },
  buttons: { flexGrow: 1, flexShrink: 1 },
  status: { marginTop: spacing.xs },
});
